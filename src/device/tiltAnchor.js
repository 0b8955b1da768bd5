import { blend, degreesBetween, mapAxes } from "./gravityVector";

const MOVED_DEGREES = 0.5;
const MOVED_SECONDS = 1;
// The finger that tapped Lock is still rocking the stand.
const SETTLE_SECONDS = 1;
// A median, unlike a mean, keeps no trace of a knock once it has passed.
const MEDIAN_READINGS = 31;
// The resting place goes on being averaged for this many readings, so that its own noise raises no alarm later.
const ANCHOR_READINGS = 600;

const median = (values) => values.sort((a, b) => a - b)[values.length >> 1];

/** Returns a function that takes each reading, and calls `onMoved` once if the phone comes to rest somewhere else. */
export function createTiltAnchor(onMoved) {
  const recent = [];
  let anchor, startedAt, lastInPlaceAt;
  let anchorCount = MEDIAN_READINGS;
  let hasMoved = false;

  return (reading) => {
    startedAt ??= reading.seconds;
    if (hasMoved || reading.seconds - startedAt < SETTLE_SECONDS) return;
    if (recent.push(reading) < MEDIAN_READINGS) return;
    const smoothed = mapAxes((axis) => median(recent.map((each) => each[axis])));
    recent.shift();
    anchor ??= smoothed;

    if (degreesBetween(smoothed, anchor) <= MOVED_DEGREES) {
      lastInPlaceAt = reading.seconds;
      if (anchorCount < ANCHOR_READINGS) anchor = blend(anchor, smoothed, 1 / ++anchorCount);
    } else if (reading.seconds - lastInPlaceAt > MOVED_SECONDS) {
      hasMoved = true;
      onMoved();
    }
  };
}
