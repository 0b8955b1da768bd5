export const STEP = 2;

const SEED_SPACING = 8;
const GOLDEN_RATIO = 1.618034;
const LEAST_SEED_HEIGHT = 25;
const LEAST_HEIGHT = 11;
// A curve does not run on to a much lower crest, which is a neighbour rather than its continuation.
const STEEPEST_DROP = 0.6;
const LEAST_AGREEMENT = 0.7;
// In steps. A curve earns the right to jump a gap by its length, so small features are not joined up by guesswork.
const LONGEST_JUMP = 5;
const STEPS_PER_JUMP = 10;
const FAN = [0, -0.8, 0.8];
const LEAST_POINTS = 5;

const ANGLES = Array.from({ length: 256 }, (_, byte) => (byte * Math.PI) / 255);
const NORMAL_X = ANGLES.map(Math.cos);
const NORMAL_Y = ANGLES.map(Math.sin);

const pointAt = (x, y) => ({ x, y, salience: 0, crispness: 0, depth: 0 });

/** Pixels of a sparse lattice that lie on a crest, highest first. */
function findSeeds(bytes, { width, height }) {
  const byHeight = Array.from({ length: 256 }, () => []);
  for (let y = 0; y < height; y++) {
    // Rows start at offsets that never repeat in step, so no straight line can slip between the seeds.
    const first = y * width + (Math.floor(y * GOLDEN_RATIO * SEED_SPACING) % SEED_SPACING);
    for (let pixel = first, end = (y + 1) * width; pixel < end; pixel += SEED_SPACING) {
      if (bytes[4 * pixel + 2] >= LEAST_SEED_HEIGHT) byHeight[bytes[4 * pixel + 2]].push(pixel);
    }
  }
  return byHeight.reverse().flat();
}

/**
 * Walks along the crests in a map from `findCrests`, strongest first, and returns each as points about STEP apart.
 * It reads only the lattice and the pixels on its way, since a loop over every pixel is slow on a phone.
 */
export function followCrests(bytes, size) {
  const { width, height } = size;
  // The step at which each pixel was walked over, or 0.
  const walkedAt = new Int32Array(width * height);
  let steps = 0;

  const pixelOf = ({ x, y }) => (y | 0) * width + (x | 0);

  function crestNear(pixel) {
    const angle = bytes[4 * pixel];
    const offset = 4 * (bytes[4 * pixel + 1] / 255 - 0.5);
    const x = (pixel % width) + 0.5 + offset * NORMAL_X[angle];
    const y = Math.floor(pixel / width) + 0.5 + offset * NORMAL_Y[angle];
    return pointAt(Math.min(Math.max(x, 0), width - 0.01), Math.min(Math.max(y, 0), height - 0.01));
  }

  function markWalked({ x, y }) {
    steps++;
    const left = Math.max((x | 0) - 1, 0);
    const right = Math.min((x | 0) + 1, width - 1);
    const bottom = Math.min((y | 0) + 1, height - 1);
    for (let row = Math.max((y | 0) - 1, 0); row <= bottom; row++) {
      for (let pixel = row * width + left; pixel <= row * width + right; pixel++) walkedAt[pixel] ||= steps;
    }
  }

  /** The pixel `jump` steps ahead that best continues a crest, or -1. */
  function lookAhead(from, dx, dy, jump, leastHeight) {
    let best = -1;
    let bestMerit = 0;
    for (let ray = 0; ray < (jump > 1 ? FAN.length : 1); ray++) {
      const x = from.x + jump * (STEP * dx - FAN[ray] * dy);
      const y = from.y + jump * (STEP * dy + FAN[ray] * dx);
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      const pixel = (y | 0) * width + (x | 0);
      if (bytes[4 * pixel + 2] < leastHeight) continue;
      const agreement = Math.abs(dy * NORMAL_X[bytes[4 * pixel]] - dx * NORMAL_Y[bytes[4 * pixel]]);
      const merit = bytes[4 * pixel + 2] * agreement * (ray === 0 ? 1 : 0.8);
      if (agreement < LEAST_AGREEMENT || merit <= bestMerit) continue;
      best = pixel;
      bestMerit = merit;
    }
    return best;
  }

  function walk(seed, way, firstStep) {
    const points = [];
    let pixel = seed;
    let from = crestNear(seed);
    let dx = -way * NORMAL_Y[bytes[4 * seed]];
    let dy = way * NORMAL_X[bytes[4 * seed]];
    for (let jump = 1; jump <= Math.min(2 + (steps - firstStep) / STEPS_PER_JUMP, LONGEST_JUMP); jump++) {
      const next = lookAhead(from, dx, dy, jump, Math.max(LEAST_HEIGHT, STEEPEST_DROP * bytes[4 * pixel + 2]));
      if (next < 0) continue;
      const to = crestNear(next);
      for (let part = 1; part < jump; part++) {
        points.push(pointAt(from.x + ((to.x - from.x) * part) / jump, from.y + ((to.y - from.y) * part) / jump));
      }
      points.push(to);
      const earlier = walkedAt[pixelOf(to)];
      const isOwnTrail = earlier >= steps - 2 || (points.length === 1 && earlier >= firstStep);
      if (earlier && !isOwnTrail) break;
      markWalked(to);
      const angle = bytes[4 * next];
      const onward = Math.sign(dy * NORMAL_X[angle] - dx * NORMAL_Y[angle]);
      dx = -onward * NORMAL_Y[angle];
      dy = onward * NORMAL_X[angle];
      pixel = next;
      from = to;
      jump = 0;
    }
    return points;
  }

  const curves = [];
  for (const seed of findSeeds(bytes, size)) {
    if (walkedAt[seed]) continue;
    const start = crestNear(seed);
    if (walkedAt[pixelOf(start)]) continue;
    markWalked(start);
    const firstStep = steps;
    const onward = walk(seed, 1, firstStep);
    const curve = walk(seed, -1, firstStep).reverse().concat(start, onward);
    if (curve.length >= LEAST_POINTS) curves.push(curve);
  }
  return curves;
}
