// Curves as lists of points. A point is an array of any length, so these serve the flat figures and the 3-D heads.

export const mix = (from, to, share) => from.map((value, axis) => value + (to[axis] - value) * share);

export const distance = (from, to) => Math.hypot(...from.map((value, axis) => value - to[axis]));

export const sample = (segments, pointAt) => Array.from({ length: segments + 1 }, (_, i) => pointAt(i / segments));

export const arc = (segments, fromDegrees, toDegrees, pointAt) =>
  sample(segments, (share) => {
    const angle = ((fromDegrees + (toDegrees - fromDegrees) * share) * Math.PI) / 180;
    return pointAt(Math.cos(angle), Math.sin(angle));
  });

/** Straight lines through the points, cut into pieces no longer than `longest`. */
export const straight = (points, longest) => [
  points[0],
  ...points.slice(1).flatMap((to, i) => {
    const pieces = Math.ceil(distance(points[i], to) / longest);
    return sample(pieces, (share) => mix(points[i], to, share)).slice(1);
  }),
];

/** A Catmull-Rom spline through the points, with `pieces` segments between neighbours. */
export function smooth(points, pieces) {
  const padded = [mix(points[1], points[0], 2), ...points, mix(points.at(-2), points.at(-1), 2)];
  const spans = points.slice(1).flatMap((_, i) => {
    const [a, b, c, d] = padded.slice(i, i + 4);
    const pointAt = (t) =>
      b.map(
        (_, k) =>
          b[k] +
          (t / 2) * (c[k] - a[k] + t * (2 * a[k] - 5 * b[k] + 4 * c[k] - d[k] + t * (3 * (b[k] - c[k]) + d[k] - a[k]))),
      );
    return sample(pieces, pointAt).slice(1);
  });
  return [points[0], ...spans];
}
