import { cross, distance, subtract } from "./point";

// In frame units: about 25 pt on a phone.
const SHORTEST_SIDE = 0.03;
const SINE_OF_FLATTEST_CORNER = Math.sin((8 * Math.PI) / 180);

/** Convex, clockwise, and neither tiny nor flat. Crossed and inside-out quads turn the wrong way somewhere. */
export function isValidQuad(quad) {
  "worklet";
  return quad.every((corner, index) => {
    const next = quad[(index + 1) % 4];
    const afterNext = quad[(index + 2) % 4];
    const side = distance(corner, next);
    const turn = cross(subtract(next, corner), subtract(afterNext, next));
    return side >= SHORTEST_SIDE && turn >= SINE_OF_FLATTEST_CORNER * side * distance(next, afterNext);
  });
}

export function quadContains(quad, point) {
  "worklet";
  return quad.every((corner, index) => cross(subtract(quad[(index + 1) % 4], corner), subtract(point, corner)) >= 0);
}

/** The homography that takes the unit square's corners to the quad's, clockwise from the top left. */
export function unitToQuad([a, b, c, d]) {
  "worklet";
  const right = subtract(b, c);
  const bottom = subtract(d, c);
  const skew = { x: a.x - b.x + c.x - d.x, y: a.y - b.y + c.y - d.y };
  const g = cross(skew, bottom) / cross(right, bottom);
  const h = cross(right, skew) / cross(right, bottom);
  // prettier-ignore
  return [
    b.x * (1 + g) - a.x, d.x * (1 + h) - a.x, a.x,
    b.y * (1 + g) - a.y, d.y * (1 + h) - a.y, a.y,
    g, h, 1,
  ];
}
