const minus = (a, b) => a.map((value, axis) => value - b[axis]);
const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const cross = (a, b) => [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
const TOLERANCE = 1e-6;

/** The planes [nx, ny, nz, offset] on the +x side of the convex hull of the corners and their mirror images. */
export function hullPlanes(corners) {
  const points = corners.flatMap(([x, y, z]) => [
    [x, y, z],
    [-x, y, z],
  ]);
  const triples = points.flatMap((a) => points.flatMap((b) => points.map((c) => [a, b, c])));
  const planes = [];
  for (const [a, b, c] of triples) {
    const across = cross(minus(b, a), minus(c, a));
    const length = Math.hypot(...across);
    if (length < TOLERANCE || across[0] < -TOLERANCE) continue;
    const normal = across.map((value) => value / length);
    const offset = dot(normal, a);
    const isNew = planes.every((plane) => dot(plane, normal) < 1 - TOLERANCE);
    if (isNew && points.every((point) => dot(normal, point) < offset + TOLERANCE)) planes.push([...normal, offset]);
  }
  return planes;
}
