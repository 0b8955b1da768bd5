import { double } from "../../test/doubles/expo-sensors";
import { watchTilt } from "./tiltWatcher";

const events = { onTilt: jest.fn(), onMoved: jest.fn() };

beforeEach(() => {
  double.reset();
  jest.clearAllMocks();
});

test("reads the tilt every 50 ms until stopped, and reports it once", () => {
  const watcher = watchTilt(events);
  double.rest(20, 10);
  expect(double.intervalMs).toBe(50);
  expect(events.onTilt.mock.calls).toEqual([[20]]);
  watcher.stop();
  expect(double.listenerCount).toBe(0);
});

test("reports a missing sensor, unless stopped first", async () => {
  double.isAvailable = false;
  watchTilt(events);
  watchTilt(events).stop();
  await null;
  expect(events.onTilt.mock.calls).toEqual([[null]]);
});

test("reports one move for each anchoring, and none without", () => {
  const watcher = watchTilt(events);
  const movesAfterResting = (...tilts) => {
    tilts.forEach((tilt) => double.rest(tilt, 4));
    return events.onMoved.mock.calls.length;
  };
  expect(movesAfterResting(10, 20)).toBe(0);
  watcher.setAnchored(true);
  expect(movesAfterResting(20, 21, 25)).toBe(1);
  watcher.setAnchored(true);
  expect(movesAfterResting(25, 30)).toBe(1);
  watcher.setAnchored(false);
  watcher.setAnchored(true);
  expect(movesAfterResting(30, 31)).toBe(2);
});

test("the slope is level at first, and puts straight down low in the frame once the phone's top is raised", () => {
  const watcher = watchTilt(events);
  expect(watcher.slope()).toEqual({ x: expect.closeTo(0), y: expect.closeTo(0) });
  double.rest(45, 1);
  expect(watcher.slope()).toEqual({ x: expect.closeTo(0), y: expect.closeTo(1) });
});
