// The app's mark: a sheet seen at an angle with its corner handles, and a pear that a pencil has half traced.
import { fill, graded, group, inside, oval, polygon, rule, soft } from "./figures/pen.mjs";

const ACCENT = "#007AFF";
const GRAPHITE = "#1C1C1E";
const SQUARE = "M0 0L1024 0L1024 1024L0 1024Z";
const ROUNDED_SQUARE = "M230 0H794Q1024 0 1024 230V794Q1024 1024 794 1024H230Q0 1024 0 794V230Q0 0 230 0Z";

const CORNERS = [
  [276, 196],
  [748, 196],
  [836, 828],
  [188, 828],
];
const TRACED =
  "M430 730C384 714 352 680 352 626C352 552 418 510 430 462C440 420 452 378 500 378C548 378 560 420 570 462C580 502 626 538 642 590";
const UNTRACED = "M482 738C580 742 648 706 648 626";
const STALK = "M500 376C500 340 492 316 474 294";
const LEAF = "M516 334C528 284 584 270 630 284C616 334 566 352 516 334Z";

const pencil = ({ rim, body, shade, wood, lead }) =>
  group(
    'transform="translate(644 592) rotate(-52)"',
    rule("M24 0L104 -42L388 -42L388 42L104 42Z", 30, rim),
    fill("M0 0L104 -42L104 42Z", wood),
    fill("M-8 0L42 -17L42 17Z", lead),
    fill("M104 -42L376 -42Q388 -42 388 -30L388 30Q388 42 376 42L104 42Z", body),
    fill("M104 12L388 12L388 30Q388 42 376 42L104 42Z", shade),
  );

const pear = (traced, untraced) => [
  group('stroke-dasharray="0 52"', rule(UNTRACED, 30, untraced)),
  fill(LEAF, untraced),
  rule(TRACED + STALK, 32, traced),
];

const mark = () => [
  soft(18, group('transform="translate(0 16)"', fill(polygon(CORNERS), "#00337a", 0.35))),
  fill(polygon(CORNERS), "#fff"),
  CORNERS.map((corner) => fill(oval(...corner, 54), "#fff") + fill(oval(...corner, 32), ACCENT)),
  pear(GRAPHITE, ACCENT),
  pencil({ rim: "#fff", body: "#FFB340", shade: "#FF9500", wood: "#F3D5A8", lead: GRAPHITE }),
];

// Android tints this one, so only its opacity counts.
const silhouette = () => [
  '<mask id="mark">',
  rule(polygon(CORNERS), 30, "#fff"),
  CORNERS.map((corner) => fill(oval(...corner, 50), "#fff")),
  pear("#fff", "#fff"),
  pencil({ rim: "#000", body: "#fff", shade: "#fff", wood: "#fff", lead: "#fff" }),
  "</mask>",
  group('mask="url(#mark)"', fill(SQUARE, "#000")),
];

const tile = () => [
  graded(
    SQUARE,
    [0, 0],
    [0, 1024],
    [
      [0, "#2E95FF"],
      [1, "#006BEB"],
    ],
  ),
  mark(),
];

// Launchers may crop an adaptive icon to a circle of 61 % of its width.
const inSafeZone = (content) => group('transform="translate(512 500) scale(0.6) translate(-512 -512)"', content);

const square = (draw) => ({ width: 1024, height: 1024, draw });

export const ICONS = {
  icon: square(tile),
  badge: square(() => inside(ROUNDED_SQUARE, tile())),
  adaptive: square(() => inSafeZone(mark())),
  monochrome: square(() => inSafeZone(silhouette())),
};
