import { blend, degreesBetween, tiltDegrees } from "./gravityVector";

// Two averages of the readings: the quick one notices a move, and the steady one, which lengthens while the phone
// rests and shortens while it moves, is shown.
const QUICK_READINGS = 10;
const STEADY_READINGS = 100;
const MOVE_DEGREES = 0.45;
const FORGETTING = 0.85;
const HYSTERESIS_DEGREES = 0.3;
const PAUSE_SECONDS = 0.25;

/** Returns a function that smooths each reading, and calls `onTilt` when the whole degrees to show have changed. */
export function createTiltReadout(onTilt) {
  let quick, steady;
  let count = 0;
  let shown = { degrees: Infinity, seconds: -Infinity };

  return (reading) => {
    count = Math.min(count + 1, STEADY_READINGS);
    quick = blend(quick ?? reading, reading, 1 / Math.min(count, QUICK_READINGS));
    steady = blend(steady ?? reading, reading, 1 / count);
    if (degreesBetween(quick, steady) > MOVE_DEGREES) count = Math.max(1, count * FORGETTING);

    const tilt = tiltDegrees(steady);
    const hasChanged = Math.abs(tilt - shown.degrees) > 0.5 + HYSTERESIS_DEGREES;
    if (hasChanged && reading.seconds - shown.seconds >= PAUSE_SECONDS) {
      shown = { degrees: Math.round(tilt), seconds: reading.seconds };
      onTilt(shown.degrees);
    }
    return steady;
  };
}
