import { fitWithin, shrinkSteps } from "./sizes";

test.each([
  [1, 1, 1, 1],
  [4096, 3072, 4096, 3072],
  [12000, 1000, 4096, 341],
  [6000, 8000, 3072, 4096],
  [20000, 1, 4096, 1],
])("%i × %i fits as %i × %i", (width, height, fittedWidth, fittedHeight) => {
  expect(fitWithin({ width, height }, 4096)).toEqual({ width: fittedWidth, height: fittedHeight });
});

test("a shrink goes down by halves", () => {
  const widthsFrom = (width) => shrinkSteps({ width, height: 100 }, 480).map((step) => step.width);
  expect(widthsFrom(4096)).toEqual([3840, 1920, 960, 480]);
  expect(widthsFrom(960)).toEqual([480]);
  expect(widthsFrom(200)).toEqual([200]);
});
