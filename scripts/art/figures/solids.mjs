import { arc, mix } from "../curves.mjs";
import { fill, form, graded, ink, inside, LANDSCAPE, oval, path, polygon, rule, soft, times } from "./pen.mjs";

const EDGE = "#3b3b3d";
const SHADOW = "#2e2e33";

// From the lit edge through the highlight and the core shadow to the light that the table reflects.
const ROUND_TONES = [
  [0, 222],
  [0.2, 252],
  [0.42, 226],
  [0.62, 160],
  [0.79, 92],
  [0.9, 104],
  [1, 138],
];
const grey = (level) => `rgb(${level} ${level} ${level + 2})`;

function toneAt(share) {
  const next = ROUND_TONES.findIndex(([at]) => at > share);
  const [from, to] = ROUND_TONES.slice(next - 1, next + 1);
  return grey(Math.round(mix(from, to, (share - from[0]) / (to[0] - from[0]))[1]));
}

const castShadow = (shape, from, to) =>
  soft(
    3.5,
    graded(shape, from, to, [
      [0, `${SHADOW}c8`],
      [0.55, `${SHADOW}70`],
      [1, `${SHADOW}22`],
    ]),
  );

function cone() {
  const tip = [520, 58];
  const rim = arc(120, 186, -6, (cos, sin) => [520 + 108 * cos, 368 + 36 * sin]);
  const wedges = times(120, (i) => fill(polygon([tip, rim[i], rim[Math.min(120, i + 3)]]), toneAt(i / 120)));
  return [
    castShadow("M520 334L806 300L596 394L520 400Z", [590, 370], [806, 300]),
    soft(2.5, rule(path(rim.slice(20)), 5, SHADOW, 0.7)),
    wedges,
    ink(path([tip, rim[0]]), 1.5, EDGE),
    ink(path([tip, rim.at(-1)]) + path(rim), 2.2, EDGE),
  ];
}

function cube() {
  const [front, left, back, right] = [
    [236, 272],
    [72, 228],
    [208, 188],
    [362, 222],
  ];
  const [foot, leftFoot, rightFoot] = [
    [236, 474],
    [76, 414],
    [359, 405],
  ];
  return [
    castShadow("M236 474L428 448L506 402L359 380Z", [300, 440], [506, 402]),
    soft(2.5, rule(path([leftFoot, foot, rightFoot]), 5, SHADOW, 0.6)),
    graded(polygon([front, left, back, right]), front, back, [
      [0, grey(253)],
      [1, grey(236)],
    ]),
    graded(polygon([front, left, leftFoot, foot]), front, leftFoot, [
      [0, grey(220)],
      [1, grey(190)],
    ]),
    graded(polygon([front, right, rightFoot, foot]), front, rightFoot, [
      [0, grey(88)],
      [1, grey(146)],
    ]),
    rule(path([leftFoot, left, back, right, front, left]), 1.3, EDGE),
    rule(path([leftFoot, foot, rightFoot, right]) + path([front, foot]), 1.9, EDGE),
  ];
}

function sphere() {
  const ball = oval(556, 436, 98);
  const outerShadow = oval(556, 436, 150) + path(arc(90, 360, 0, (cos, sin) => [524 + 102 * cos, 402 + 102 * sin]));
  return [
    castShadow(oval(648, 510, 138, 33, -5), [560, 520], [790, 495]),
    soft(4, fill(oval(570, 526, 44, 9, -4), SHADOW, 0.9)),
    form(
      ball,
      grey(208),
      soft(20, fill(oval(520, 398, 54), "#fff")),
      soft(13, fill(outerShadow, grey(80))),
      soft(8, ink(path(arc(40, -25, 115, (cos, sin) => [556 + 99 * cos, 436 + 99 * sin])), 24, grey(160))),
    ),
    inside(ball, soft(5, fill(oval(516, 392, 14, 11, -40), "#fff"))),
    rule(ball, 1.3, EDGE),
    ink(path(arc(60, -45, 150, (cos, sin) => [556 + 98 * cos, 436 + 98 * sin])), 2.4, EDGE),
  ];
}

export const solids = { ...LANDSCAPE, draw: () => [cone(), cube(), sphere()] };
