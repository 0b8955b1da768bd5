import { LESSONS } from "../../assets/lessons";
import { HEAD_ASPECT, projectHead } from "./headGuide";

const { man, woman } = LESSONS;

const project = (lesson, step, yaw = 0, pitch = 0) => projectHead(lesson, { step, yaw, pitch });
const pointsOf = ({ near, far }) => [...near, ...far].flat();
const rounded = (value) => Number(value.toFixed(3));

function bounds(points) {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)].map(rounded);
  return { left, right, top, bottom };
}

/** The lesson with the lines of its last step cut down to those of one name. */
function only(lesson, name) {
  const last = lesson.steps[5];
  const guide = { block: last.guide.block, lines: last.guide.lines.filter((line) => line.name === name) };
  return { ...lesson, steps: [...lesson.steps.slice(0, 5), { ...last, guide }] };
}

test("a lesson has six steps, whose last two instructions are its own", () => {
  expect(woman.steps.map(({ step, title, instruction }) => [step, title, instruction])).toEqual([
    [1, "lessonSteps.1.title", "lessonSteps.1.instruction"],
    [2, "lessonSteps.2.title", "lessonSteps.2.instruction"],
    [3, "lessonSteps.3.title", "lessonSteps.3.instruction"],
    [4, "lessonSteps.4.title", "lessonSteps.4.instruction"],
    [5, "lessonSteps.5.title", "lessonSteps.5.woman"],
    [6, "lessonSteps.6.title", "lessonSteps.6.woman"],
  ]);
});

test.each([
  [0, 0],
  [37, 25],
  [200, -60],
])("the first step is a whole, round ball at yaw %d and pitch %d", (yaw, pitch) => {
  const { current, earlier } = project(man, 1, yaw, pitch);
  const [start, opposite] = current.near.map((half) => half[0]);
  const centre = { x: (start.x + opposite.x) / 2, y: (start.y + opposite.y) / 2 };
  const radii = current.near.flat().map(({ x, y }) => rounded(Math.hypot(x - centre.x, (y - centre.y) / HEAD_ASPECT)));

  expect(new Set(radii)).toEqual(new Set([0.333]));
  expect(current.near[0].at(-1).x).toBeCloseTo(opposite.x);
  expect([current.far, earlier.near, earlier.far]).toEqual([[], [], []]);
});

test("the side cuts trim the ball's outline from the front, and leave it whole in profile", () => {
  expect(bounds(pointsOf(project(man, 2).earlier))).toMatchObject({ left: 0.252, right: 0.748 });
  expect(bounds(pointsOf(project(man, 2, 90).earlier))).toMatchObject({ left: 0.189, right: 0.856 });
});

test("hairline, nose and chin lie one, minus one and minus two thirds from the brow", () => {
  const heights = pointsOf(project(man, 4).current).map(({ y }) => rounded(y));
  expect(new Set(heights)).toEqual(new Set([0.236, 0.55, 0.707]));
});

test("a step's lines stay where they are in the next step", () => {
  const positions = (lines) => pointsOf(lines).map(({ x, y }) => `${rounded(x)} ${rounded(y)}`);
  const later = positions(project(woman, 5, 0, 20).earlier);
  const centreLine = positions(project(woman, 4, 0, 20).current).filter((position) => position.startsWith("0.5 "));

  expect(centreLine).toHaveLength(6);
  expect(later).toEqual(expect.arrayContaining(centreLine));
});

test("yaw turns the nose to the right, and wraps", () => {
  const nose = (yaw) => bounds(pointsOf(project(only(man, "nose ridge"), 6, yaw).current));

  expect(nose(90).right).toBe(0.94);
  expect(nose(270).left).toBe(0.06);
  expect(nose(370)).toEqual(nose(10));
  expect(nose(-10)).toEqual(nose(350));
});

test.each([0, 90, 180])("positive pitch lifts the nose at yaw %d", (yaw) => {
  const lowest = (pitch) => bounds(pointsOf(project(only(man, "nose ridge"), 6, yaw, pitch).current)).bottom;
  expect([lowest(-30), lowest(0), lowest(30)]).toEqual([0.679, 0.527, 0.368]);
});

test.each([
  ["upper lid", 0, 2, 0],
  ["upper lid", 90, 1, 1],
  ["upper lid", 135, 0, 2],
  ["upper lid", 180, 0, 2],
  ["ear", 90, 1, 1],
  ["ear", 180, 2, 0],
])("of the pair named %s at yaw %d, %d are near and %d far", (name, yaw, near, far) => {
  const { current } = project(only(woman, name), 6, yaw);
  expect([current.near.length, current.far.length]).toEqual([near, far]);
});

test("the brow line passes to the far side on the ball's outline", () => {
  const { current } = project(man, 3, 80);
  const onBrow = current.near.flat().filter(({ y }) => rounded(y) === 0.393);
  expect(bounds(onBrow).right).toBeCloseTo(0.855, 2);
  expect(current.far.flat().some(({ y }) => rounded(y) === 0.393)).toBe(true);
});

test("the man has the wider jaw and the thicker neck", () => {
  const halfWidthBelow = (lesson, step, height) =>
    rounded(bounds(pointsOf(project(lesson, step).current).filter(({ y }) => y > height)).right - 0.5);

  expect([halfWidthBelow(man, 5, 0.7), halfWidthBelow(woman, 5, 0.7)]).toEqual([0.084, 0.053]);
  expect([halfWidthBelow(man, 6, 0.72), halfWidthBelow(woman, 6, 0.72)]).toEqual([0.187, 0.14]);
});

test.each([man, woman])("the $lessonId stays in the picture and within 650 points at any angle", (lesson) => {
  for (let yaw = 0; yaw < 360; yaw += 15) {
    for (let pitch = -60; pitch <= 60; pitch += 15) {
      const { current, earlier } = project(lesson, 6, yaw, pitch);
      const points = [...pointsOf(current), ...pointsOf(earlier)];
      expect(points.filter(({ x, y }) => !(x > 0 && x < 1 && y > 0 && y < 1))).toEqual([]);
      expect(points.length).toBeLessThan(650);
    }
  }
});
