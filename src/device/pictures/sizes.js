/** The size with its long side at most `longSide`. It is never enlarged. */
export function fitWithin({ width, height }, longSide) {
  const scale = Math.min(1, longSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Sizes down to the fitted one, none less than half the last: Android's filter skips pixels in a larger step. */
export function shrinkSteps(size, longSide) {
  const steps = [fitWithin(size, longSide)];
  for (let side = 2 * longSide; side < Math.max(size.width, size.height); side *= 2) {
    steps.unshift(fitWithin(size, side));
  }
  return steps;
}
