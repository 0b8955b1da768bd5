import { bestRuns } from "./bestRuns";

// An end costs this share of a loose one if it runs into another stroke, or merges with one from the side.
const MEETING_SHARE = 0.5;
const MERGING_SHARE = 0.75;
// An end that carries on from a long stroke's loose end takes that end away, and is paid for it.
const CONTINUING_SHARE = -0.85;
const WORST_GAIN = -0.9;
const BEST_GAIN = 3;
// Two strokes close together are traced as one, so the later one stops. It is shy of the other up to twice as far.
const CROWDED_GAIN = -1.3;
const ELBOW_ROOM = 2;
// Curves of two kinds that run close together are mostly one feature, found twice.
const STRANGERS_ROOM = 1.5;
// A shorter stub would use up a loose end that could have been carried across a gap.
const LEAST_EXTENSION = 16;
// In pixels. Two joints that are closer than this are mostly on one stroke.
const LEAST_LINK = 16;
const LONGEST_GAP = 32;
const GAP_GAIN = 0.3;
const MERGING_POINTS = 4;

/** What a curve would gain if all its salient points were drawn, less the price of two ends that meet others. */
export function worthOf({ points, kind }, threshold) {
  let worth = -2 * MEETING_SHARE * kind.endPrice;
  for (let index = 0; index < points.length; index++) {
    const gain = points[index].salience - threshold;
    if (gain > 0) worth += gain < BEST_GAIN ? gain : BEST_GAIN;
  }
  return worth;
}

/** What each point gains by being drawn, and the inked point that crowds it, or null. */
function weigh({ points, kind }, threshold, ink) {
  const gains = [];
  const crowders = [];
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const other = ink.beside(point);
    let gain = point.salience - threshold;
    let room = ELBOW_ROOM;
    if (other) {
      const aside = (point.x - other.x) * other.dy - (point.y - other.y) * other.dx;
      room =
        (aside < 0 ? -aside : aside) / ((kind.girth + other.kind.girth) * (other.kind === kind ? 1 : STRANGERS_ROOM));
      if (room < ELBOW_ROOM) gain -= kind.shyness * (ELBOW_ROOM - room);
    }
    crowders[index] = room < 1 ? other : null;
    gains[index] = room < 1 ? CROWDED_GAIN : gain < WORST_GAIN ? WORST_GAIN : gain > BEST_GAIN ? BEST_GAIN : gain;
  }
  return { gains, crowders };
}

/** A short stretch from a long stroke's loose end to another stroke closes a gap, and is drawn however faint it is. */
function favourGaps(gains, prices, joints, crowders) {
  let from = -Infinity;
  joints.forEach((_, to) => {
    if (to - from <= LONGEST_GAP && !crowders[from] && Math.min(prices[from], prices[to]) < 0) {
      for (let index = from; index < to; index++) gains[index] = Math.max(gains[index], GAP_GAIN);
    }
    from = to;
  });
}

/** The stretches of a curve that are worth drawing beside the ink so far, each with the points that its ends join. */
export function curveStrokes(curve, threshold, ink) {
  const { points, kind } = curve;
  const count = points.length;
  const { gains, crowders } = weigh(curve, threshold, ink);
  const prices = new Array(count + 1).fill(kind.endPrice);
  const joints = [];
  function offerJoint(index, joint, share) {
    if (!joint) return;
    const tip = ink.tipAt(joint);
    joints[index] = tip ?? joint;
    prices[index] *= tip ? CONTINUING_SHARE : share;
  }

  for (let index = 1; index < count; index++) {
    if (!crowders[index] === !crowders[index - 1]) continue;
    const way = crowders[index] ? 1 : -1;
    let at = crowders[index] ? index : index - 1;
    for (let step = 0; step < MERGING_POINTS && !ink.tipAt(crowders[at]) && crowders[at + way]; step++) at += way;
    offerJoint(index, crowders[at], MERGING_SHARE);
  }
  const reach = Math.min(2 + count / 3, kind.reach);
  if (!crowders[0]) offerJoint(0, ink.meeting(points[2], points[0], reach), MEETING_SHARE);
  if (!crowders[count - 1]) offerJoint(count, ink.meeting(points[count - 3], points[count - 1], reach), MEETING_SHARE);

  favourGaps(gains, prices, joints, crowders);
  function leastPointsOf(from, to) {
    const [head, tail] = [joints[from], joints[to]];
    if (head && tail && Math.hypot(head.x - tail.x, head.y - tail.y) > LEAST_LINK) return 1 + kind.shortest / 4;
    return Math.max(kind.shortest, Math.min(prices[from], prices[to]) < 0 ? LEAST_EXTENSION : 0);
  }
  return bestRuns(gains, prices)
    .filter(([from, to]) => to - from >= leastPointsOf(from, to) && !(crowders[from] && crowders[to - 1]))
    .map(([from, to]) => ({ points: points.slice(from, to), head: joints[from] ?? null, tail: joints[to] ?? null }));
}
