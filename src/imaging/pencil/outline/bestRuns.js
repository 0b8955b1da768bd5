/**
 * The stretches `[from, to)` of a curve whose gains add up to the most, when each end of a stretch has a price: `first`
 * and `last` at the curve's own ends, and `inner` elsewhere. So a faint part between strong ones is drawn, and a short
 * dash must be strong to be worth its two ends. This is Viterbi's algorithm with the pen up or down.
 */
export function bestRuns(gains, { first, inner, last }) {
  const staysDown = new Uint8Array(gains.length);
  const liftsHere = new Uint8Array(gains.length);
  let down = -first;
  let up = 0;
  for (let index = 0; index < gains.length; index++) {
    staysDown[index] = down >= up - inner;
    liftsHere[index] = down - inner > up;
    const lifted = Math.max(up, down - inner);
    down = Math.max(down, up - inner) + gains[index];
    up = lifted;
  }

  const runs = [];
  let to = down - last > up ? gains.length : null;
  for (let index = gains.length - 1; index >= 0; index--) {
    if (to === null) {
      if (liftsHere[index]) to = index;
    } else if (!staysDown[index] || index === 0) {
      runs.unshift([index, to]);
      to = null;
    }
  }
  return runs;
}
