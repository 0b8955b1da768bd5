import { bestRuns } from "./bestRuns";

const prices = { first: 2, inner: 2, last: 2 };

test("carries a stroke through a faint part that costs less than two ends", () => {
  expect(bestRuns([3, 3, -1, -1, 3, 3], prices)).toEqual([[0, 6]]);
});

test("lifts the pen over a long faint part and trims faint ends", () => {
  expect(bestRuns([-1, 3, 3, -3, -3, 3, 3, -1], prices)).toEqual([
    [1, 3],
    [5, 7],
  ]);
});

test("drops a short dash, unless its ends are cheap", () => {
  expect(bestRuns([1, 1, 1], prices)).toEqual([]);
  expect(bestRuns([1, 1, 1], { ...prices, first: 1, last: 1 })).toEqual([[0, 3]]);
});
