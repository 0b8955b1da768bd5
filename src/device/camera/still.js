const LONG_SIDE = 1920;

export const STILL_QUALITY_PERCENT = 90;

/** The size at which a frame is handed over as a still: under 3 MP, and never enlarged. */
export function stillSize(width, height) {
  const scale = Math.min(1, LONG_SIDE / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
