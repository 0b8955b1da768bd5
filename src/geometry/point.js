export function clamp(value, low, high) {
  "worklet";
  return Math.min(Math.max(value, low), high);
}

export function add(a, b) {
  "worklet";
  return { x: a.x + b.x, y: a.y + b.y };
}

export function subtract(a, b) {
  "worklet";
  return { x: a.x - b.x, y: a.y - b.y };
}

export function distance(a, b) {
  "worklet";
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function cross(a, b) {
  "worklet";
  return a.x * b.y - a.y * b.x;
}

export function between(a, b, share) {
  "worklet";
  return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share };
}

export function centreOf(points) {
  "worklet";
  const sum = points.reduce((total, point) => add(total, point));
  return { x: sum.x / points.length, y: sum.y / points.length };
}

/** Degrees, clockwise on a screen, of the direction from one point to another. */
export function heading(from, to) {
  "worklet";
  return (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
}

/** The same direction within 0 (included) to 360. */
export function wrapDegrees(degrees) {
  "worklet";
  return ((degrees % 360) + 360) % 360;
}

/** How far two touches spread between `from` and `to`. One touch spreads nothing. */
export function spreadOf(from, to) {
  "worklet";
  const start = from.length > 1 ? distance(from[0], from[1]) : 0;
  return start > 0 ? distance(to[0], to[1]) / start : 1;
}
