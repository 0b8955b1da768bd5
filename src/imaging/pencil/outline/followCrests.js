// Phones interpret this code, so its inner loops avoid calls, callbacks and short-lived objects.
const STEP = 2;

const SEED_SPACING = 10;
const GOLDEN_RATIO = 1.618034;
// A curve does not run on to a much lower crest, which is a neighbour rather than its continuation.
const STEEPEST_DROP = 0.6;
const LEAST_AGREEMENT = 0.7;
// In steps. A curve earns the right to jump a gap by its length, so small features are not joined up by guesswork.
const LONGEST_JUMP = 5;
const STEPS_PER_JUMP = 10;
const FAN = [0, -0.4, 0.4];
const LEAST_POINTS = 4;

const ANGLES = Array.from({ length: 256 }, (_, byte) => (byte * Math.PI) / 255);
const NORMAL_X = ANGLES.map(Math.cos);
const NORMAL_Y = ANGLES.map(Math.sin);

/** Pixels of a sparse lattice from which a curve may start, highest first. */
function findSeeds({ bytes, width, height }, leastSeed) {
  const byHeight = Array.from({ length: 256 }, () => []);
  for (let y = 0; y < height; y++) {
    // Rows start at offsets that never repeat in step, so no straight line can slip between the seeds.
    const first = y * width + (Math.floor(y * GOLDEN_RATIO * SEED_SPACING) % SEED_SPACING);
    for (let at = 4 * first + 2, end = 4 * (y + 1) * width, stride = 4 * SEED_SPACING; at < end; at += stride) {
      if (bytes[at] >= leastSeed) byHeight[bytes[at]].push(at >> 2);
    }
  }
  return [].concat(...byHeight.reverse());
}

/**
 * Walks along the crests in a map from `markCrests`, highest first. Each curve is a list of points about STEP preview
 * pixels apart, with the crest's `height` and the direction `(dx, dy)`, which may point either way along it.
 */
export function followCrests(map, kind, isPromising = () => true) {
  const { bytes, width, height } = map;
  const { factor, leastSeed, leastHeight } = kind;
  const stride = STEP / factor;
  // The step at which each pixel was walked over, or 0.
  const walkedAt = new Int32Array(width * height);
  let steps = 0;

  /** The point of the crest across from (x, y), or null at the map's border. */
  function crestAt(x, y) {
    const column = x | 0;
    const row = y | 0;
    const at = 4 * (row * width + column);
    const nx = NORMAL_X[bytes[at]];
    const ny = NORMAL_Y[bytes[at]];
    const offset = (bytes[at + 1] - 127.5) / (32 * factor) - (x - column - 0.5) * nx - (y - row - 0.5) * ny;
    x += offset * nx;
    y += offset * ny;
    if (x < 0 || y < 0 || x >= width || y >= height) return null;
    return {
      x: x * factor,
      y: y * factor,
      dx: -ny,
      dy: nx,
      height: bytes[at + 2],
      salience: 0,
      width: 0,
      slack: 0,
      kind,
    };
  }

  /** Marks the pixels around a point, and returns the step at which its own was marked before, or 0. */
  function tread(point) {
    const pixel = ((point.y / factor) | 0) * width + ((point.x / factor) | 0);
    const earlier = walkedAt[pixel];
    const step = ++steps;
    for (let at = pixel - width; at <= pixel + width; at += width) {
      walkedAt[at - 1] ||= step;
      walkedAt[at] ||= step;
      walkedAt[at + 1] ||= step;
    }
    return earlier;
  }

  /** The point `jump` steps ahead that best continues a crest, or null. */
  function lookAhead(from, dx, dy, jump) {
    const reach = jump * stride;
    let bestX = -1;
    let bestY = -1;
    let bestMerit = 0;
    for (let ray = jump > 1 ? FAN.length - 1 : 0; ray >= 0; ray--) {
      const x = from.x / factor + reach * (dx - FAN[ray] * dy);
      const y = from.y / factor + reach * (dy + FAN[ray] * dx);
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      const at = 4 * ((y | 0) * width + (x | 0));
      const crest = bytes[at + 2];
      if (crest < leastHeight || crest < STEEPEST_DROP * from.height) continue;
      const turn = dy * NORMAL_X[bytes[at]] - dx * NORMAL_Y[bytes[at]];
      const agreement = turn < 0 ? -turn : turn;
      const merit = crest * agreement * (ray === 0 ? 1 : 0.8);
      if (agreement < LEAST_AGREEMENT || merit <= bestMerit) continue;
      bestX = x;
      bestY = y;
      bestMerit = merit;
    }
    return bestMerit > 0 ? crestAt(bestX, bestY) : null;
  }

  function walk(start, way, firstStep) {
    const points = [];
    let from = start;
    let dx = way * start.dx;
    let dy = way * start.dy;
    for (let jump = 1; jump <= LONGEST_JUMP && jump <= 2 + (steps - firstStep) / STEPS_PER_JUMP; jump++) {
      const to = lookAhead(from, dx, dy, jump);
      if (!to) continue;
      for (let part = 1; part < jump; part++) {
        const x = from.x + ((to.x - from.x) * part) / jump;
        const y = from.y + ((to.y - from.y) * part) / jump;
        points.push({ x, y, dx, dy, height: leastHeight, salience: 0, width: 0, slack: 0, kind });
      }
      points.push(to);
      const earlier = tread(to);
      const isOwnTrail = earlier >= steps - 1 - 2 * factor || (points.length <= factor && earlier >= firstStep);
      if (earlier && !isOwnTrail) break;
      const onward = dx * to.dx + dy * to.dy < 0 ? -1 : 1;
      dx = onward * to.dx;
      dy = onward * to.dy;
      from = to;
      jump = 0;
    }
    return points;
  }

  const curves = [];
  const seeds = findSeeds(map, leastSeed);
  for (let index = 0; index < seeds.length; index++) {
    const seed = seeds[index];
    if (walkedAt[seed]) continue;
    const x = (seed % width) + 0.5;
    const y = ((seed / width) | 0) + 0.5;
    const start = isPromising(x * factor, y * factor) && crestAt(x, y);
    if (!start || tread(start)) continue;
    const firstStep = steps;
    const onward = walk(start, 1, firstStep);
    const curve = walk(start, -1, firstStep).reverse().concat(start, onward);
    if (curve.length >= LEAST_POINTS) curves.push(curve);
  }
  return curves;
}
