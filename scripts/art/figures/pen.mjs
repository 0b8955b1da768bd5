// Drawing tools that return SVG markup. Shapes are path strings of absolute M, L, C and Z commands.
import { distance, mix, sample, straight } from "../curves.mjs";

export const INK = "#26221f";
export const PORTRAIT = { width: 600, height: 848.5 };
export const LANDSCAPE = { width: 848.5, height: 600 };

let idCount = 0;
const newId = () => `id${(idCount += 1)}`;

export const times = (count, draw) => Array.from({ length: count }, (_, i) => draw(i, i / (count - 1)));

/** Repeatable random numbers between two bounds, so that regenerating a figure does not change it. */
export function dice(seed) {
  let state = seed;
  return (low, high) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return low + ((high - low) * state) / 2 ** 32;
  };
}

export const path = (points) => `M${points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join("L")}`;
export const polygon = (points) => `${path(points)}Z`;

/** The point at `length` from another, with 0° to the right and 90° down. */
export function step([x, y], degrees, length) {
  const angle = (degrees * Math.PI) / 180;
  return [x + length * Math.cos(angle), y + length * Math.sin(angle)];
}

export const oval = (x, y, rx, ry = rx, turn = 0) =>
  polygon(
    times(96, (i) => step([0, 0], i * 3.75, 1)).map(([cos, sin]) =>
      step(step([x, y], turn, rx * cos), turn + 90, ry * sin),
    ),
  );

function bezier(controls, t) {
  const reduced = controls.slice(1).map((control, i) => mix(controls[i], control, t));
  return reduced.length === 1 ? reduced[0] : bezier(reduced, t);
}

/** Closely and evenly spaced points along one subpath. */
function trace(shape) {
  const points = [];
  for (const [, command, numbers] of shape.matchAll(/([MLCZ])([^MLCZ]*)/g)) {
    const pairs = [...numbers.matchAll(/(-?[\d.]+) +(-?[\d.]+)/g)].map(([, x, y]) => [Number(x), Number(y)]);
    const controls = [points.at(-1), ...pairs];
    if (command === "C") points.push(...sample(24, (t) => bezier(controls, t)).slice(1));
    else points.push(pairs[0] ?? points[0]);
  }
  const fine = straight(points, 0.25);
  let travelled = 0;
  const even = fine.filter((point, i) => {
    const before = Math.floor(travelled);
    travelled += i && distance(fine[i - 1], point);
    return Math.floor(travelled) > before;
  });
  return [fine[0], ...even.slice(0, -1), fine.at(-1)];
}

/** A function from 0..1 to the point that far along the shape. */
export function along(shape) {
  const points = trace(shape);
  return (share) => {
    const position = Math.max(0, Math.min(1, share)) * (points.length - 1);
    return mix(points[Math.floor(position)], points[Math.ceil(position)], position % 1);
  };
}

/** The surface spanned by two curves, as a function of how far across and how far along. */
export function ribbon(left, right) {
  const edges = [along(left), along(right)];
  return (across, share) => mix(edges[0](share), edges[1](share), across);
}

/** The outline of a ribbon, or of a strip along it. */
export const spanned = (surface, from = 0, to = 1) =>
  polygon([...sample(80, (share) => surface(from, share)), ...sample(80, (share) => surface(to, 1 - share))]);

/** A short curved line from a point, bending by `bend` degrees on its way. */
export function flick(from, degrees, length, bend = 0) {
  const points = [from];
  times(8, (_, share) => points.push(step(points.at(-1), degrees + bend * share, length / 8)));
  return path(points);
}

export const fill = (shape, colour, opacity = 1) => `<path d="${shape}" fill="${colour}" opacity="${opacity}"/>`;

export const rule = (shape, width, colour = INK, opacity = 1) =>
  `<path d="${shape}" fill="none" stroke="${colour}" stroke-width="${width}" opacity="${opacity}"
    stroke-linecap="round" stroke-linejoin="round"/>`;

function nib(shape, widthAt) {
  const points = trace(shape);
  const edge = (turn) =>
    points.map((point, i) => {
      const [from, to] = [points[Math.max(0, i - 2)], points[Math.min(points.length - 1, i + 2)]];
      const heading = (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
      return step(point, heading + turn, widthAt(i / (points.length - 1)) / 2);
    });
  return polygon([...edge(90), ...edge(-90).reverse()]);
}

const strokes =
  (pressure) =>
  (shape, width, colour = INK, opacity = 1) =>
    shape
      .split(/(?=M)/)
      .map((part) =>
        fill(
          nib(part, (share) => width * pressure(share)),
          colour,
          opacity,
        ),
      )
      .join("");

/** Pen lines that swell in the middle. */
export const ink = strokes((share) => 0.3 + 0.7 * Math.sin(Math.PI * share) ** 0.8);

/** Pen lines that start full and lift off to a point. */
export const hair = strokes((share) => Math.min(1, 0.6 + share * 4) * (1 - share ** 1.6));

export const group = (attributes, ...content) => `<g ${attributes}>${content.flat(Infinity).join("")}</g>`;

export function inside(shape, ...content) {
  const id = newId();
  return `<clipPath id="${id}"><path d="${shape}"/></clipPath>${group(`clip-path="url(#${id})"`, content)}`;
}

function filtered(primitives, content) {
  const id = newId();
  const region = `filterUnits="userSpaceOnUse" x="-200" y="-200" width="1300" height="1300"`;
  const filter = `<filter id="${id}" ${region} color-interpolation-filters="sRGB">${primitives}</filter>`;
  return filter + group(`filter="url(#${id})"`, content);
}

export const soft = (blur, ...content) => filtered(`<feGaussianBlur stdDeviation="${blur}"/>`, content);

/** A shape in one colour, with light and shade laid over it and kept within its edge. */
export const form = (shape, colour, ...shading) => fill(shape, colour) + inside(shape, shading);

/** A shape filled with colours that change from one point to another. `stops` pairs 0..1 with a colour. */
export function graded(shape, [x1, y1], [x2, y2], stops) {
  const id = newId();
  const colours = stops.map(([offset, colour]) => `<stop offset="${offset}" stop-color="${colour}"/>`).join("");
  const ends = `gradientUnits="userSpaceOnUse" x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}"`;
  return `<linearGradient id="${id}" ${ends}>${colours}</linearGradient>${fill(shape, `url(#${id})`)}`;
}

/** Parallel pen lines across a shape. */
export function hatch(shape, degrees, spacing, width = 0.6) {
  const lines = times(Math.round(2000 / spacing), (i) => step([0, 0], degrees + 90, i * spacing - 1000)).map((middle) =>
    path([step(middle, degrees, -1100), step(middle, degrees, 1100)]),
  );
  return inside(shape, rule(lines.join(""), width));
}
