import { bestRuns } from "./bestRuns";

const runsOf = (gains) => bestRuns(gains, Array(gains.length + 1).fill(2));

test("carries a stroke through a faint part that costs less than two ends", () => {
  expect(runsOf([3, 3, -1, -1, 3, 3])).toEqual([[0, 6]]);
});

test("lifts the pen over a long faint part and trims faint ends", () => {
  expect(runsOf([-1, 3, 3, -3, -3, 3, 3, -1])).toEqual([
    [1, 3],
    [5, 7],
  ]);
});

test("drops a short dash, unless its ends are cheap", () => {
  expect(runsOf([1, 1, 1])).toEqual([]);
  expect(bestRuns([1, 1, 1], [1, 2, 2, 1])).toEqual([[0, 3]]);
});
