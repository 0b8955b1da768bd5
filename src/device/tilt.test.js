import { slopeOf } from "./gravityVector";
import { createTiltAnchor } from "./tiltAnchor";
import { createTiltReadout } from "./tiltReadout";

const SEEDS = Array.from({ length: 10 }, (_, index) => index + 1);
const NOISE_G = 0.01;

function gaussianSource(seed) {
  let state = seed * 7919;
  const uniform = () => (state = (state * 48271) % 2147483647) / 2147483647;
  return () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
}

/** Feeds noisy readings of a phone that moves as `pose(seconds)` says, and returns each `{ value, seconds }` reported. */
function simulate(create, pose, duration, seed, interval = 0.05) {
  const gaussian = gaussianSource(seed);
  const reports = [];
  let seconds;
  const feed = create((value) => reports.push({ value, seconds }));
  for (seconds = 0; seconds < duration; seconds += interval) {
    const { pitch = 20, roll = 0, shake = 0 } = pose(seconds);
    const [p, r] = [pitch, roll].map((degrees) => (degrees * Math.PI) / 180);
    const exact = [Math.sin(r) + shake, Math.cos(r) * Math.sin(p) + shake, Math.cos(r) * Math.cos(p)];
    const [x, y, z] = exact.map((g) => g + NOISE_G * gaussian());
    feed({ x, y, z, seconds });
  }
  return reports;
}

const forEachSeed = (create, pose, duration, interval) =>
  SEEDS.map((seed) => simulate(create, pose, duration, seed, interval));

describe("the readout", () => {
  test.each([0, 10, 11, 45, 90])("settles on %d degrees", (pitch) => {
    for (const reports of forEachSeed(createTiltReadout, () => ({ pitch }), 10)) {
      expect(reports.at(-1).value).toBe(pitch);
    }
  });

  test.each([10.5, 10.25, 10.8])("does not flicker in five minutes at %d degrees", (pitch) => {
    for (const reports of forEachSeed(createTiltReadout, () => ({ pitch }), 300)) {
      expect(reports.filter(({ seconds }) => seconds > 3).length).toBeLessThanOrEqual(1);
    }
  });

  test("follows a move within three seconds, at most four times a second", () => {
    for (const reports of forEachSeed(createTiltReadout, (seconds) => ({ pitch: seconds < 20 ? 5 : 35 }), 23)) {
      expect(Math.abs(reports.at(-1).value - 35)).toBeLessThanOrEqual(1);
      const pauses = reports.slice(1).map(({ seconds }, index) => seconds - reports[index].seconds);
      expect(Math.min(...pauses)).toBeGreaterThanOrEqual(0.25);
    }
  });

  test("shows a change of a single degree", () => {
    for (const reports of forEachSeed(createTiltReadout, (seconds) => ({ pitch: seconds < 20 ? 11 : 10 }), 28)) {
      expect(reports.at(-1).value).toBe(10);
    }
  });
});

describe("the anchor", () => {
  const during = (from, to, pose) => (seconds) => (seconds >= from && seconds < to ? pose(seconds) : {});

  test.each([
    ["ten minutes of noise", () => ({}), 600],
    ["the tap on Lock", during(0, 0.9, (seconds) => ({ pitch: 23, shake: 0.2 * Math.sin(40 * seconds) })), 60],
    ["a knock on the table", during(30, 30.1, () => ({ shake: 1.5 })), 60],
    ["three seconds of rubbing out", during(30, 33, (seconds) => ({ shake: 0.05 * Math.sin(28 * seconds) })), 60],
    ["a touch that tips the stand for half a second", during(30, 30.5, () => ({ pitch: 24 })), 60],
    ["a shift of 0.1 degrees", during(30, Infinity, () => ({ pitch: 20.1 })), 60],
  ])("is not set off by %s", (_, pose, duration) => {
    expect(forEachSeed(createTiltAnchor, pose, duration).flat()).toEqual([]);
  });

  test.each([
    ["1 degree forwards", 30, { pitch: 21 }],
    ["1 degree sideways, which leaves the tilt as it was", 30, { roll: 1 }],
    ["1 degree soon after Lock", 3, { pitch: 19 }],
    ["a fall", 30, { pitch: 90 }],
  ])("is set off once by %s, after one to four seconds", (_, at, pose) => {
    for (const reports of forEachSeed(
      createTiltAnchor,
      during(at, Infinity, () => pose),
      60,
    )) {
      expect(reports).toHaveLength(1);
      expect(reports[0].seconds - at).toBeGreaterThan(0.9);
      expect(reports[0].seconds - at).toBeLessThan(4);
    }
  });

  test("notices a stand that sags by 1 degree in ten minutes", () => {
    const sag = (seconds) => ({ pitch: 20 + seconds / 600 });
    expect(forEachSeed(createTiltAnchor, sag, 600).flat()).toHaveLength(SEEDS.length);
  });

  test("tells a bump from noise on a sensor that reports only five times a second", () => {
    for (const reports of forEachSeed(
      createTiltAnchor,
      during(600, Infinity, () => ({ pitch: 21 })),
      615,
      0.2,
    )) {
      expect(reports[0].seconds).toBeGreaterThan(600);
    }
  });
});

test("straight down lies to the left when the phone's right edge is raised, and stays finite when it is upright", () => {
  expect(slopeOf({ x: 1, y: 0, z: 2 }).x).toBe(-0.5);
  expect(slopeOf({ x: -1, y: 0, z: -2 }).x).toBe(-0.5);
  expect(Object.values(slopeOf({ x: 0, y: 1, z: 0 })).every(Number.isFinite)).toBe(true);
});
