const SILENCE_MS = 1000;
// Events come about every 17 ms, and one that is a hair early must not be passed over.
const JITTER_MS = 5;

/** Reports `{ x, y, z, seconds }` in any unit and sign, until the returned function is called. */
export function watchGravity({ intervalMs, onReading, onUnavailable }) {
  // Without a sensor, some browsers send one event of nulls and others nothing.
  const silence = setTimeout(onUnavailable, SILENCE_MS);
  let dueAt = 0;

  function onMotion({ accelerationIncludingGravity: gravity, timeStamp }) {
    clearTimeout(silence);
    if (typeof gravity?.z !== "number") return onUnavailable();
    if (timeStamp < dueAt) return;
    dueAt = timeStamp + intervalMs - JITTER_MS;
    onReading({ x: gravity.x, y: gravity.y, z: gravity.z, seconds: timeStamp / 1000 });
  }

  window.addEventListener("devicemotion", onMotion);
  return () => {
    clearTimeout(silence);
    window.removeEventListener("devicemotion", onMotion);
  };
}
