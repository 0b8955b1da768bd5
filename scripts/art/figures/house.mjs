import { arc, mix } from "../curves.mjs";
import { clump, grass, pebble } from "./foliage.mjs";
import { dice, fill, hatch, ink, inside, LANDSCAPE, oval, path, polygon, rule, times } from "./pen.mjs";

// In metres from the nearest corner: x along the front, y up, z along the gable wall.
const [LENGTH, DEPTH, EAVES, RIDGE] = [8, 5, 3, 6];

/** Two-point perspective from a standing eye. */
function view([x, y, z]) {
  const [across, away] = [0.85 * x - 0.53 * z, 20 + 0.53 * x + 0.85 * z];
  return [322 + (1130 * across) / away, 384 - (1130 * (y - 1.7)) / away];
}

// Each surface maps its own two coordinates to the page.
const front = (u, v) => view([u, v, 0]);
const gable = (u, v) => view([0, v, u]);
const roof = (u, v) => view([u, ...mix([EAVES - 0.2, -0.4], [RIDGE + 0.2, DEPTH / 2], v)]);
const fenceLine = (u, v) => view([u, v, -3.6]);

const line = (surface, ...points) => path(points.map((point) => surface(...point)));
const shape = (surface, ...points) => `${line(surface, ...points)}Z`;
const box = (surface, u, v, width, height) =>
  shape(surface, [u, v], [u + width, v], [u + width, v + height], [u, v + height]);
const panel = (outline, width) => fill(outline, "#fff") + rule(outline, width);

function casement(wall, u, v, width, height) {
  const [paneWidth, paneHeight] = [width / 2, height / 3];
  const panes = times(6, (i) =>
    box(
      wall,
      u + (i % 2) * paneWidth + 0.05,
      v + Math.floor(i / 2) * paneHeight + 0.04,
      paneWidth - 0.1,
      paneHeight - 0.08,
    ),
  );
  const shutter = (left) => [
    panel(box(wall, left, v, 0.4, height), 1.3),
    times(8, (i) =>
      rule(line(wall, [left + 0.08, v + (height * (i + 1)) / 9], [left + 0.32, v + (height * (i + 1)) / 9]), 0.7),
    ),
  ];
  return [
    panel(box(wall, u, v, width, height), 1.6),
    hatch(panes.join(""), -55, 2.2, 0.9),
    rule(panes.join(""), 0.8),
    [u - 0.44, u + width + 0.04].map(shutter),
    panel(box(wall, u - 0.12, v - 0.14, width + 0.24, 0.14), 1.5),
  ];
}

function stonework(wall, count, length, height, roll) {
  return times(count, () => [roll(0.1, length - 0.9), Math.floor(roll(0, height) / 0.24) * 0.24]).map(([u, v]) =>
    panel(box(wall, u, v + 0.03, roll(0.35, 0.55), 0.19) + box(wall, u + 0.25, v + 0.27, roll(0.35, 0.5), 0.19), 0.7),
  );
}

function door() {
  const arch = (radius) =>
    shape(front, [4 + radius, 0], ...arc(20, 0, 180, (cos, sin) => [4 + radius * cos, 1.65 + radius * sin]), [
      4 - radius,
      0,
    ]);
  const joints = arc(7, 0, 180, (cos, sin) =>
    line(front, [4 + 0.56 * cos, 1.65 + 0.56 * sin], [4 + 0.78 * cos, 1.65 + 0.78 * sin]),
  );
  return [
    panel(arch(0.78), 1.2),
    rule(joints.join(""), 0.9),
    panel(arch(0.56), 2),
    inside(
      arch(0.56),
      times(4, (i) => rule(line(front, [3.66 + i * 0.225, 0], [3.66 + i * 0.225, 2.3]), 0.7)),
    ),
    rule(line(front, [3.46, 0.45], [3.95, 0.45]) + line(front, [3.46, 1.55], [3.95, 1.55]), 2.4),
    rule(oval(...front(4.38, 1.05), 2.6), 1.5),
  ];
}

function tiledRoof(roll) {
  const outline = box(roof, -0.4, 0, LENGTH + 0.8, 1);
  const tile = (row, column) => {
    const u = -0.4 + (column + (row % 2) / 2) * 0.44;
    const isBleached = roll(0, 1) < 0.9 - 2.2 * Math.hypot((u - 4.4) / 9, (row - 5.5) / 13);
    return isBleached
      ? ""
      : ink(line(roof, ...arc(8, 180, 360, (cos, sin) => [u + 0.22 * cos, (row + 1 + sin * 0.8) / 11])), 1.2);
  };
  const verge = (drop) =>
    [
      [-0.4, EAVES - 0.2],
      [DEPTH / 2, RIDGE + 0.2],
      [DEPTH + 0.4, EAVES - 0.2],
    ].map(([z, y]) => view([-0.4, y - drop, z]));
  return [
    panel(outline, 2.4),
    inside(
      outline,
      times(11, (row) => times(21, (column) => tile(row, column))),
    ),
    panel(
      box((u, v) => view([u, v, -0.4]), -0.4, EAVES - 0.36, LENGTH + 0.8, 0.16),
      1.6,
    ),
    panel(polygon([...verge(0), ...verge(0.3).reverse()]), 2),
  ];
}

function chimney() {
  const face = (u, v) => view([u, v, 1.9]);
  const side = shape((u, v) => view([5.9, v, u]), [1.9, 5.5], [2.5, 6.2], [2.8, 6.1], [2.8, 7], [1.9, 7]);
  const bricks = times(
    6,
    (i) =>
      line(face, [5.9, 5.5 + i / 4], [6.9, 5.5 + i / 4]) +
      line(face, [6.23 + (i % 2) / 3, 5.5 + i / 4], [6.23 + (i % 2) / 3, 5.75 + i / 4]),
  );
  return [
    panel(box(face, 6.05, 7.1, 0.4, 0.45), 1.6),
    panel(side, 1.8),
    hatch(side, 65, 3),
    panel(box(face, 5.9, 5.5, 1, 1.5), 1.8),
    rule(bricks.join(""), 0.7),
    panel(box(face, 5.25, 7, 1.75, 0.18), 1.8),
    ink("M512 112C504 90 528 80 548 78C574 76 572 54 600 52M520 112C524 96 552 96 574 90C600 82 600 66 640 64", 1.4),
  ];
}

function fence(from, count) {
  const picket = (u) =>
    panel(shape(fenceLine, [u, 0], [u, 0.8], [u + 0.09, 0.95], [u + 0.18, 0.8], [u + 0.18, 0]), 1.3);
  return [
    [0.2, 0.6].map((v) => panel(box(fenceLine, from, v, count * 0.34 - 0.16, 0.09), 1.1)),
    times(count, (i) => picket(from + i * 0.34)),
  ];
}

function tree(roll) {
  const trunk = "M84 452C102 430 102 380 96 310L124 310C120 380 120 430 140 452";
  const crown = [
    [130, 130, 58, 44],
    [190, 176, 52, 44],
    [82, 190, 50, 44],
    [138, 214, 60, 46],
    [74, 268, 44, 38],
    [142, 288, 56, 40],
  ];
  return [
    ink(trunk, 2.6),
    ink("M112 336C110 370 112 410 120 446M117 334C115 360 116 380 117 400M105 390C105 410 104 430 98 448", 1),
    crown.map(([x, y, rx, ry]) => clump([x, y], rx, ry, roll)),
  ];
}

function draw() {
  const roll = dice(21);
  const gableWall = shape(gable, [0, 0], [0, EAVES], [DEPTH / 2, RIDGE], [DEPTH, EAVES], [DEPTH, 0]);
  const loft = (radius) => shape(gable, ...arc(32, 0, 360, (cos, sin) => [2.5 + radius * cos, 4 + radius * sin]));
  return [
    ink("M640 350C690 322 750 318 812 344M700 384C740 366 780 366 816 374", 1.3),
    tree(roll),
    panel(gableWall, 2.2),
    hatch(gableWall, 90, 5, 0.5),
    stonework(gable, 6, DEPTH, 2.6, roll),
    casement(gable, 1.9, 1, 1.2, 1.3),
    [
      panel(loft(0.55), 1.5),
      hatch(loft(0.42), -55, 2.2, 0.9),
      rule(loft(0.42) + line(gable, [2.08, 4], [2.92, 4]) + line(gable, [2.5, 3.58], [2.5, 4.42]), 1.5),
    ],
    panel(box(front, 0, 0, LENGTH, EAVES), 2.2),
    hatch(box(front, 0, 2.45, LENGTH, 0.5), 60, 3),
    stonework(front, 9, LENGTH, 0.5, roll),
    [1.1, 5.8].map((u) => casement(front, u, 1, 1.1, 1.25)),
    door(),
    tiledRoof(roll),
    chimney(),
    [
      [[652, 428], 38, 36],
      [[196, 452], 34, 24],
      [[322, 468], 38, 24],
      [[368, 472], 24, 16],
    ].map((bush) => clump(...bush, roll)),
    fence(3.9, 13),
    [
      [[506, 484], 20],
      [[492, 502], 24],
      [[510, 524], 29],
      [[470, 552], 35],
    ].map((stone) => pebble(...stone)),
    ink("M40 456L84 452M140 452L162 456M226 472L280 482M396 480L440 474", 1.4),
    [
      [60, 478],
      [150, 500],
      [250, 516],
      [340, 534],
      [400, 508],
      [590, 540],
      [690, 520],
      [770, 498],
      [200, 548],
    ].map((at) => grass(at, roll)),
  ];
}

export const house = { ...LANDSCAPE, draw };
