import { watchGravity } from "./gravity";
import { createTiltAnchor } from "./tiltAnchor";
import { createTiltReadout } from "./tiltReadout";

const SAMPLE_MS = 50;

/** Reports the phone's tilt in whole degrees (null with no sensor) and, while anchored, that it has been moved. */
export function watchTilt({ onTilt, onMoved }) {
  const feedReadout = createTiltReadout(onTilt);
  let feedAnchor = null;

  const stop = watchGravity({
    intervalMs: SAMPLE_MS,
    onReading(reading) {
      feedReadout(reading);
      feedAnchor?.(reading);
    },
    onUnavailable: () => onTilt(null),
  });

  return {
    setAnchored(isAnchored) {
      feedAnchor = isAnchored ? (feedAnchor ?? createTiltAnchor(onMoved)) : null;
    },
    stop,
  };
}
