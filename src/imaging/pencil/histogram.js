export const emptyHistogram = () => new Float64Array(256);

/** The value, from 0 to 1, below which `share` of a histogram of bytes lies. It is 0 for an empty histogram. */
export function percentile(histogram, share) {
  let remaining = share * histogram.reduce((sum, count) => sum + count, 0);
  return histogram.findIndex((count) => (remaining -= count) <= 0) / 255;
}
