import { sample } from "../curves.mjs";
import { dice, fill, hair, ink, path, PORTRAIT, ribbon, spanned, times } from "./pen.mjs";

const LEAF = { fromBase: [0.35, 0.6], fromTip: [0.1, 0.25], count: 7 };
const UNDERSIDE = { fromBase: [0.6, 0.9], fromTip: [0.2, 0.4], count: 7 };
const PETAL = { fromBase: [0.3, 0.52], fromTip: [0.08, 0.2], count: 15 };
const INNER_PETAL = { fromBase: [1.1, 1.2], fromTip: [0, 0.04], count: 13 };
const STEM = { count: 0 };

// Back to front. Each part has its lit and its shaded edge, from base to tip.
const PARTS = [
  [UNDERSIDE, "M470 384C466 440 510 470 548 520", "M470 384C530 384 528 460 548 520"],
  [
    LEAF,
    "M302 796C310 660 336 500 404 420C426 394 450 382 476 384",
    "M302 796C396 724 440 610 446 510C449 450 452 404 476 384",
  ],
  [STEM, "M297 790C312 660 268 520 292 326", "M306 790C327 660 283 520 308 326"],
  [
    LEAF,
    "M302 796C180 740 124 630 116 520C112 460 98 410 66 366",
    "M302 796C300 690 262 590 200 510C160 458 110 420 66 366",
  ],
  [
    UNDERSIDE,
    "M302 796C180 740 124 630 116 520C112 460 98 410 66 366",
    "M302 796C236 720 186 640 156 540C136 474 106 420 66 366",
  ],
  [INNER_PETAL, "M290 300C220 230 226 120 272 66C278 60 284 56 290 54", "M310 300C370 220 356 96 290 54"],
  [INNER_PETAL, "M300 300C290 200 306 100 376 66", "M320 300C400 250 410 130 376 66"],
  [INNER_PETAL, "M280 300C206 240 196 140 222 76", "M300 300C310 200 290 110 222 76"],
  [
    PETAL,
    "M300 334C300 250 330 150 396 110C408 102 420 98 432 98",
    "M304 334C376 338 420 290 422 220C423 170 416 136 432 98",
  ],
  [
    PETAL,
    "M298 334C230 336 184 292 180 222C177 172 182 140 164 104",
    "M302 334C300 250 266 156 200 116C188 109 176 105 164 104",
  ],
  [
    PETAL,
    "M298 337C240 328 218 270 228 208C236 160 268 122 300 108C305 106 309 102 312 98",
    "M298 337C356 336 384 280 378 218C373 168 350 128 322 110C317 107 314 103 312 98",
  ],
];

function part([{ fromBase, fromTip, count }, litEdge, shadedEdge], roll) {
  const surface = ribbon(litEdge, shadedEdge);
  const stroke = (across, from, to) => path(sample(40, (t) => surface(across, from + (to - from) * t)));
  const shading = times(count, (i) => {
    const across = (i + roll(0.8, 1.2)) / (count + 1);
    const depth = 0.75 + Math.max(0, across - 0.55) * 2.2;
    const rising = stroke(across, roll(0.03, 0.1), Math.min(0.94, roll(...fromBase) * depth));
    return i % 2 ? rising + stroke(across, 0.95, 0.9 - roll(...fromTip)) : rising;
  });
  return [
    fill(spanned(surface), "#fff"),
    shading.map((lines) => hair(lines, 0.9)),
    ink(stroke(0.5, 0.1, 0.96), 1.1),
    ink(litEdge, 2.4),
    ink(shadedEdge, 3.4),
  ];
}

function draw() {
  const roll = dice(3);
  return PARTS.map((each) => part(each, roll));
}

export const tulip = { ...PORTRAIT, draw };
