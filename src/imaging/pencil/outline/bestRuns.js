/**
 * The stretches `[from, to)` of a curve whose gains add up to the most, when an end at `index` costs `prices[index]`.
 * So a faint part between strong ones is drawn, and a short dash must be strong to be worth its two ends. This is
 * Viterbi's algorithm with the pen up or down.
 */
export function bestRuns(gains, prices) {
  // Each state keeps its best total and the runs that make it, as a list from the last run back.
  let up = 0;
  let upRuns = null;
  let down = -Infinity;
  let downRuns = null;
  let from = 0;
  for (let index = 0; index <= gains.length; index++) {
    const price = prices[index];
    if (down - price > up) {
      up = down - price;
      upRuns = { from, to: index, earlier: downRuns };
    } else if (up - price > down) {
      down = up - price;
      downRuns = upRuns;
      from = index;
    }
    down += gains[index];
  }

  const runs = [];
  for (let run = upRuns; run; run = run.earlier) runs.unshift([run.from, run.to]);
  return runs;
}
