// Vectors in the head's own space, in facial thirds from the ball's centre: x sideways, y up, z forwards.

export function dot(a, b) {
  "worklet";
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function scaled({ x, y, z }, factor) {
  "worklet";
  return { x: x * factor, y: y * factor, z: z * factor };
}

/** The weighted sum `a * aWeight + b * bWeight`. */
export function blend(a, aWeight, b, bWeight) {
  "worklet";
  return { x: a.x * aWeight + b.x * bWeight, y: a.y * aWeight + b.y * bWeight, z: a.z * aWeight + b.z * bWeight };
}

/** The picture's axes in head space. The head nods about its own ear-to-ear axis, then turns about the vertical. */
export function viewAxes(yaw, pitch) {
  "worklet";
  const turn = (yaw * Math.PI) / 180;
  const nod = (pitch * Math.PI) / 180;
  const sideways = { x: 1, y: 0, z: 0 };
  const level = { x: 0, y: -Math.sin(nod), z: Math.cos(nod) };
  return {
    right: blend(sideways, Math.cos(turn), level, Math.sin(turn)),
    up: { x: 0, y: Math.cos(nod), z: Math.sin(nod) },
    toViewer: blend(sideways, -Math.sin(turn), level, Math.cos(turn)),
  };
}

/** The neck's top, its length and the unit vector down its middle. */
export function neckAxis(neck) {
  "worklet";
  const top = { x: 0, y: neck.top[0], z: neck.top[1] };
  const base = { x: 0, y: neck.base[0], z: neck.base[1] };
  const length = Math.hypot(base.y - top.y, base.z - top.z);
  return { top, length, down: blend(base, 1 / length, top, -1 / length) };
}
