// A matrix is nine numbers in row-major order, as Skia takes them.

export function translation(x, y) {
  "worklet";
  return [1, 0, x, 0, 1, y, 0, 0, 1];
}

export function scaling(x, y) {
  "worklet";
  return [x, 0, 0, 0, y, 0, 0, 0, 1];
}

/** Clockwise on a screen. */
export function rotation(degrees) {
  "worklet";
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return [cos, -sin, 0, sin, cos, 0, 0, 0, 1];
}

function multiply(a, b) {
  "worklet";
  const product = [];
  for (let row = 0; row < 9; row += 3) {
    for (let column = 0; column < 3; column++) {
      product.push(a[row] * b[column] + a[row + 1] * b[column + 3] + a[row + 2] * b[column + 6]);
    }
  }
  return product;
}

/** One matrix that applies the steps in the order given. */
export function chain(...steps) {
  "worklet";
  return steps.reduce((earlier, step) => multiply(step, earlier));
}

export function invert([a, b, c, d, e, f, g, h, i]) {
  "worklet";
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  // prettier-ignore
  return [
    e * i - f * h, c * h - b * i, b * f - c * e,
    f * g - d * i, a * i - c * g, c * d - a * f,
    d * h - e * g, b * g - a * h, a * e - b * d,
  ].map((value) => value / determinant);
}

/** The homogeneous w of a mapped point: zero on the horizon, and negative beyond it. */
export function depthAt(matrix, { x, y }) {
  "worklet";
  return matrix[6] * x + matrix[7] * y + matrix[8];
}

export function mapPoint(matrix, point) {
  "worklet";
  const w = depthAt(matrix, point);
  return {
    x: (matrix[0] * point.x + matrix[1] * point.y + matrix[2]) / w,
    y: (matrix[3] * point.x + matrix[4] * point.y + matrix[5]) / w,
  };
}

export function mapPoints(matrix, points) {
  "worklet";
  return points.map((point) => mapPoint(matrix, point));
}
