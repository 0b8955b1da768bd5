import { watchGravity } from "./gravity";
import { slopeOf } from "./gravityVector";
import { createTiltAnchor } from "./tiltAnchor";
import { createTiltReadout } from "./tiltReadout";

const SAMPLE_MS = 50;
const LEVEL = { x: 0, y: 0, z: 1 };

/** Reports the phone's tilt in whole degrees (null with no sensor) and, while anchored, that it has been moved. */
export function watchTilt({ onTilt, onMoved }) {
  const feedReadout = createTiltReadout(onTilt);
  let feedAnchor = null;
  let gravity = LEVEL;

  const stop = watchGravity({
    intervalMs: SAMPLE_MS,
    onReading(reading) {
      gravity = feedReadout(reading);
      feedAnchor?.(reading);
    },
    onUnavailable: () => onTilt(null),
  });

  return {
    setAnchored(isAnchored) {
      feedAnchor = isAnchored ? (feedAnchor ?? createTiltAnchor(onMoved)) : null;
    },
    slope: () => slopeOf(gravity),
    stop,
  };
}
