import { depthAt, mapPoint } from "./matrix";
import { between, clamp, distance } from "./point";

const MOST_ROWS = 48;
const SHALLOWEST_DEPTH = 0.01;

/** The grid in picture space, border included. Its cells are as near to square as whole rows allow. */
export function gridLines(columns, aspect) {
  const rows = clamp(Math.round(columns / aspect), 1, MOST_ROWS);
  const shares = (count) => Array.from({ length: count + 1 }, (_, index) => index / count);
  return [
    ...shares(columns).map((x) => [0, 1].map((y) => ({ x, y }))),
    ...shares(rows).map((y) => [0, 1].map((x) => ({ x, y }))),
  ];
}

/** Maps polylines, and cuts them short of the horizon, past which they would fold back over the screen. */
export function mapLines(matrix, lines) {
  "worklet";
  return lines.map((line) => {
    const kept = [];
    let lastMargin = 0;
    line.forEach((point, index) => {
      const margin = depthAt(matrix, point) - SHALLOWEST_DEPTH;
      if (margin * lastMargin < 0) kept.push(between(line[index - 1], point, lastMargin / (lastMargin - margin)));
      if (margin >= 0) kept.push(point);
      lastMargin = margin;
    });
    return kept.map((point) => mapPoint(matrix, point));
  });
}

export function closed(polygon) {
  "worklet";
  return [...polygon, polygon[0]];
}

/** An L of the given arm length in each corner of a quad. */
export function cornerTicks(quad, length) {
  "worklet";
  return quad.map((corner, index) => {
    const towards = (other) => between(corner, other, Math.min(length / distance(corner, other), 0.5));
    return [towards(quad[(index + 3) % 4]), corner, towards(quad[(index + 1) % 4])];
  });
}

/** A quad's sides, each stopping `gap` short of its corners. */
export function openSides(quad, gap) {
  "worklet";
  const ticks = cornerTicks(quad, gap);
  return ticks.map((tick, index) => [tick[2], ticks[(index + 1) % 4][0]]);
}

export function svgPath(lines) {
  "worklet";
  const round = (value) => Math.round(value * 100) / 100;
  const drawn = lines.filter((line) => line.length > 1);
  // An empty path would leave the last one on screen.
  return drawn.map((line) => "M" + line.map(({ x, y }) => round(x) + " " + round(y)).join("L")).join("") || "M0 0";
}
