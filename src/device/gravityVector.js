const toDegrees = (radians) => (radians * 180) / Math.PI;

export const blend = (from, to, share) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
  z: from.z + (to.z - from.z) * share,
});

export function degreesBetween(a, b) {
  const cross = Math.hypot(a.y * b.z - a.z * b.y, a.z * b.x - a.x * b.z, a.x * b.y - a.y * b.x);
  return toDegrees(Math.atan2(cross, a.x * b.x + a.y * b.y + a.z * b.z));
}

/** The angle between the screen's normal and the vertical. The sign of z differs by platform. */
export const tiltDegrees = ({ x, y, z }) => toDegrees(Math.atan2(Math.hypot(x, y), Math.abs(z)));

/** Where straight down lies in the back camera's frame, in focal lengths from its centre, with y down. */
export function slopeOf({ x, y, z }) {
  // For a phone that stands exactly upright, that is very far away rather than nowhere.
  const depth = z || Number.EPSILON;
  return { x: -x / depth, y: y / depth };
}
