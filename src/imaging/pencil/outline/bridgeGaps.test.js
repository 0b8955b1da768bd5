import { range } from "../../testPictures";
import { bridgeGaps } from "./bridgeGaps";

const level = (left, y) => ({
  points: range(0, 40).map((index) => ({ x: left + 2 * index, y })),
  head: null,
  tail: null,
});

test("joins two strokes that continue each other", () => {
  const [left, right] = [level(0, 0), level(100, 2)];
  bridgeGaps([left, right]);
  expect([left.head, left.tail, right.tail]).toEqual([null, { x: 100, y: 2 }, null]);
});

test("leaves a gap between lines that end plainly, as a drawing's do", () => {
  const [left, right] = [level(0, 0), level(100, 2)];
  [...left.points, ...right.points].forEach((point) => (point.salience = 8));
  bridgeGaps([left, right]);
  expect([left.tail, right.head]).toEqual([null, null]);
});

test.each([
  ["far apart", 140, 0],
  ["side by side", 90, 20],
])("leaves strokes that are %s", (_, x, y) => {
  const [left, right] = [level(0, 0), level(x, y)];
  bridgeGaps([left, right]);
  expect([left.tail, right.head]).toEqual([null, null]);
});
