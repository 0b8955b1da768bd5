import { mix, sample } from "../curves.mjs";
import {
  along,
  dice,
  fill,
  flick,
  form,
  graded,
  group,
  hair,
  INK,
  ink,
  inside,
  oval,
  path,
  PORTRAIT,
  ribbon,
  rule,
  soft,
  spanned,
  times,
} from "./pen.mjs";

const COAT = "#e6e0d8";
const SHADE = "#6a6058";
const STRIPE = "#453c36";

const CHEST = "M170 270C148 330 140 390 156 460C166 510 186 560 192 620C196 660 196 700 192 730";
const BACK = "M346 256C362 320 392 360 432 420C482 494 512 580 502 660C496 716 470 752 420 760";
const BODY = `${CHEST}L300 756L420 760C470 752 496 716 502 660C512 580 482 494 432 420C392 360 362 320 346 256Z`;
const TAIL = [
  "M494 660C500 724 440 750 370 758C310 764 250 762 206 758C186 756 174 768 178 780",
  "M501 630C566 716 500 794 380 805C310 811 250 806 204 798C188 794 180 790 178 780",
];

// The head is drawn as its right half, about the bridge of the nose, and mirrored.
const SKULL = "M0 -88C30 -88 62 -80 84 -56C100 -36 106 -10 110 16C114 44 92 70 62 84C42 94 22 104 0 104";
const EAR = "M30 -84C48 -112 76 -142 102 -152C114 -124 114 -76 98 -34";
const EAR_HOLLOW = "M48 -76C62 -100 80 -122 97 -134C103 -110 102 -76 92 -44L60 -50Z";
const UPPER_LID = "M22 12C22 -8 36 -20 52 -19C62 -18 70 -14 76 -12";
const EYE = `${UPPER_LID}C72 4 60 14 44 14C36 14 28 11 22 12Z`;

/** A band of short hairs that lie at one angle. */
function stripe(spine, width, lie, roll) {
  const at = along(spine);
  const hairs = times(Math.round(width * 5), () => {
    const share = roll(0, 1);
    const spread = width * 0.45 * Math.sin(Math.PI * share);
    return hair(
      flick(
        at(share).map((value) => value + roll(-spread, spread)),
        lie + roll(-14, 14),
        roll(5, 12),
        10,
      ),
      1.2,
      STRIPE,
      0.8,
    );
  });
  return [soft(1.8, ink(spine, width, STRIPE, 0.6)), hairs];
}

/** An outline broken into tufts that stand slightly off it. */
function furry(outline, count, lift, roll) {
  const at = along(outline);
  const tuft = (share) => {
    const [from, to] = [at(share), at(share + 0.02)];
    const heading = (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
    return hair(flick(from, heading + lift * roll(0, 1), roll(12, 24), lift * 0.7), roll(1.2, 2.1));
  };
  return [ink(outline, 1.5), times(count, (i) => tuft((0.95 * (i + roll(0, 1))) / count))];
}

function halfHead(roll) {
  const faceHairs = times(150, () => {
    const [angle, reach] = [roll(-1.55, 1.2), roll(36, 100)];
    return hair(
      flick([reach * Math.cos(angle), 22 + reach * Math.sin(angle)], angle * 57 + 12, roll(7, 14), 12),
      0.8,
      SHADE,
      0.6,
    );
  });
  return [
    form(
      `${EAR}L70 -40Z`,
      "#c4bab0",
      soft(2, fill(EAR_HOLLOW, "#c2968e")),
      soft(6, fill(oval(80, -74, 14, 22), SHADE, 0.9)),
    ),
    times(12, (_, t) =>
      hair(
        flick(mix([54, -72], [76, -112], t * 0.8), -4 - 30 * t + roll(-10, 10), roll(22, 38) - 10 * t, -22),
        1.5,
        "#fff",
      ),
    ),
    ink(EAR, 2.6),
    form(
      `${SKULL}L-1 104L-1 -88Z`,
      COAT,
      soft(12, rule(SKULL, 34, SHADE, 0.42), fill(oval(0, -56, 40, 40), SHADE, 0.3)),
      soft(5, ink("M20 4C16 18 16 30 20 44", 12, SHADE, 0.55), fill(oval(0, 26, 10, 18), "#c7a98c", 0.7)),
      faceHairs,
      soft(4, fill(oval(20, 66, 27, 19) + oval(0, 90, 24, 13), "#fff"), rule(EYE, 14, "#fff")),
      stripe("M4 -88C3 -66 3 -46 2 -26", 6, -90, roll),
      stripe("M26 -86C24 -64 16 -48 16 -26", 8, -80, roll),
      stripe("M52 -76C46 -60 36 -50 34 -36", 7, -60, roll),
      stripe("M74 -11C88 -8 100 0 110 12", 9, 20, roll),
      stripe("M52 32C72 36 90 34 108 40", 7, 20, roll),
    ),
    rule("M0 -88C12 -88 24 -87 33 -85", 1.6),
    times(14, (_, t) => hair(flick(along(SKULL)(0.13 + 0.25 * t), -70 + 50 * t, roll(7, 13), 10), 2.4, "#b9b0a7")),
    furry("M96 -40C104 -20 108 -2 110 16C114 44 92 70 62 84C52 89 44 93 34 97", 20, -24, roll),
    form(
      EYE,
      "#b7bd62",
      soft(3, rule(UPPER_LID, 13, "#39401c", 0.8), fill(oval(50, 10, 14, 4), "#eeeaa4")),
      fill(oval(46, -3, 8.5, 14), "#111"),
    ),
    rule(EYE, 1.8),
    ink(`${UPPER_LID}M25 6C22 12 19 18 17 24`, 4.2),
    form("M-0.5 41C6 41 12 40 15 43C15 49 6 53 3 58L-0.5 59Z", "#cf918a", fill(oval(10, 49, 4.5, 2.6, -35), INK)),
    ink("M0 41C6 41 12 40 15 43C15 49 6 53 0 59", 1.6),
    rule("M0 58L0 68", 1.6),
    hair("M0 67C6 77 22 80 36 73", 2.2),
    rule("M0 103C12 103 24 101 36 96", 1.2),
    times(9, (i) => fill(oval(18 + (i % 3) * 8, 58 + Math.floor(i / 3) * 5.5 - (i % 3), 0.9), SHADE)),
    times(5, (i) => hair(flick([34, 55 + i * 3.6], -14 + i * 8, roll(112, 140), 24), 1.2)),
    times(2, (i) => hair(flick([36 + i * 6, -32], -66 + i * 14, 54, 28), 0.8)),
  ];
}

const head = (roll) =>
  group(
    'transform="translate(254 208) rotate(-7) scale(1.06)"',
    halfHead(roll),
    group('transform="scale(-1 1)"', halfHead(roll)),
    [-52, 41].map((x) => fill(oval(x, -8, 3.8, 3.2), "#fff")),
  );

function torso(roll) {
  const surface = ribbon(CHEST, BACK);
  const coat = times(1100, () => [roll(0, 1), roll(0.05, 0.97)]).map(([across, share]) =>
    hair(
      path(sample(4, (t) => surface(across + t * (across - 0.3) * 0.02, share + t * 0.032))),
      0.8,
      SHADE,
      roll(0.2, 0.65),
    ),
  );
  const stripes = [
    "M366 318C350 336 330 346 306 352",
    "M396 366C378 392 354 408 324 416",
    "M428 412C408 440 380 460 346 470",
    "M456 458C440 480 420 494 396 504",
    "M484 516C460 520 430 540 414 572",
    "M500 570C474 572 446 594 436 630",
    "M506 626C484 630 464 650 458 686",
    "M150 372C170 390 190 398 208 400",
    "M152 428C168 444 182 450 198 452",
  ];
  return form(
    BODY,
    COAT,
    soft(22, rule(BACK, 90, SHADE, 0.6)),
    soft(16, fill(oval(236, 420, 52, 110), "#fff"), fill(oval(420, 600, 34, 56), "#f4f0ea", 0.8)),
    soft(
      10,
      ink("M160 290C220 340 300 334 356 270", 36, SHADE, 0.6),
      ink("M410 510C350 550 330 640 340 750", 34, SHADE, 0.8),
    ),
    soft(4, fill("M254 540L236 750L280 750Z", STRIPE, 0.9)),
    coat,
    stripes.map((spine) => stripe(spine, 13, 70, roll)),
  );
}

function paw(x, y) {
  const outline = `M${x - 22} ${y - 44}C${x - 26} ${y - 28} ${x - 40} ${y - 22} ${x - 36} ${y - 8}C${x - 32} ${y + 4} ${x + 22} ${y + 4} ${x + 28} ${y - 10}C${x + 31} ${y - 20} ${x + 28} ${y - 32} ${x + 28} ${y - 44}`;
  return [
    graded(
      outline,
      [x, y - 44],
      [x, y - 24],
      [
        [0, "#f6f3ee00"],
        [1, "#f6f3ee"],
      ],
    ),
    inside(outline, soft(5, ink(outline, 10, SHADE, 0.4))),
    ink(outline, 2.4),
    [-18, 2].map((toe) => hair(flick([x + toe, y], -104, 19, 40), 2)),
  ];
}

function foreleg(left, right, roll) {
  const leg = ribbon(left, right);
  const outline = spanned(leg);
  const rings = times(4, (i) => 0.12 + i * 0.19 + roll(-0.04, 0.04)).map((height, i) =>
    path(sample(8, (t) => leg((i % 2) * 0.25 + t * 0.75, height + 0.04 * Math.sin(Math.PI * t)))),
  );
  return [
    soft(
      3,
      form(
        outline,
        COAT,
        soft(6, rule(right, 22, SHADE, 0.5)),
        soft(8, ink(path(sample(8, (t) => leg(0.4, t))), 20, "#f6f3ee")),
      ),
    ),
    rings.map((ring) => stripe(ring, 7, 88, roll)),
    furry(left, 9, 12, roll),
    furry(right, 11, -12, roll),
  ];
}

function tail(roll) {
  const surface = ribbon(...TAIL);
  const outline = spanned(surface);
  const rings = times(8, (i) => path(sample(6, (t) => surface(t, 0.17 + i * 0.105 + 0.015 * Math.sin(Math.PI * t)))));
  return [
    form(
      outline,
      "#d4ccc2",
      soft(8, rule(TAIL[1], 24, SHADE, 0.7)),
      rings.map((ring, i) => stripe(ring, 17, 130 + i * 9, roll)),
    ),
    furry(TAIL[0], 22, 14, roll),
    furry(TAIL[1], 36, -16, roll),
  ];
}

function draw() {
  const roll = dice(9);
  return [
    soft(11, fill(oval(350, 772, 200, 32), SHADE, 0.55)),
    torso(roll),
    furry("M170 270C148 330 140 390 156 460C160 482 168 504 174 526", 26, 18, roll),
    furry(BACK, 48, -14, roll),
    furry("M424 512C374 534 352 590 356 650C358 682 370 708 390 726", 18, 16, roll),
    paw(380, 756),
    foreleg("M170 510C182 560 194 620 194 706", "M248 530C248 590 244 650 244 706", roll),
    foreleg("M260 530C262 590 270 650 270 712", "M346 490C338 570 322 640 320 712", roll),
    paw(216, 748),
    paw(292, 754),
    times(16, (_, t) =>
      hair(flick([206 + t * 90, 486 + 34 * Math.sin(Math.PI * t) + roll(-8, 8)], 62 + 56 * t, roll(16, 28), 8), 1.2),
    ),
    tail(roll),
    head(roll),
  ];
}

export const cat = { ...PORTRAIT, draw };
