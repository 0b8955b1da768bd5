import { Accelerometer } from "expo-sensors";

/** Reports `{ x, y, z, seconds }` in any unit and sign, until the returned function is called. */
export function watchGravity({ intervalMs, onReading, onUnavailable }) {
  Accelerometer.setUpdateInterval(intervalMs);
  const subscription = Accelerometer.addListener(({ x, y, z, timestamp }) =>
    onReading({ x, y, z, seconds: timestamp }),
  );
  let isWatching = true;
  Accelerometer.isAvailableAsync().then((isAvailable) => isWatching && !isAvailable && onUnavailable());

  return () => {
    isWatching = false;
    subscription.remove();
  };
}
