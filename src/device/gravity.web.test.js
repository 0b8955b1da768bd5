import { watchGravity } from "./gravity.web";

const events = { onReading: jest.fn(), onUnavailable: jest.fn() };
const listeners = new Set();
const send = (gravity, timeStamp) =>
  listeners.forEach((on) => on({ accelerationIncludingGravity: gravity, timeStamp }));
let stop;

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  window.addEventListener = (_, listener) => listeners.add(listener);
  window.removeEventListener = (_, listener) => listeners.delete(listener);
  stop = watchGravity({ intervalMs: 50, ...events });
});

afterEach(() => {
  stop();
  expect([listeners.size, jest.getTimerCount()]).toEqual([0, 0]);
});

test("thins 60 events a second to 20 readings", () => {
  for (let frame = 0; frame < 60; frame++) send({ x: 0, y: 0, z: 9.8 }, (frame * 1000) / 60);
  jest.runAllTimers();
  expect(events.onReading).toHaveBeenCalledTimes(20);
  expect(events.onUnavailable).not.toHaveBeenCalled();
});

test.each([
  ["nulls", () => send({ x: null, y: null, z: null }, 0)],
  ["silence", () => jest.runAllTimers()],
])("takes %s for a missing sensor", (_, happen) => {
  happen();
  expect(events.onUnavailable).toHaveBeenCalledTimes(1);
  expect(events.onReading).not.toHaveBeenCalled();
});
