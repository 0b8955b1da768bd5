import { percentile } from "./histogram";

const ROUNDS = 12;
const LEAST_STEP = 0.06;
// The lightest border leans toward the paper, so that a pale face keeps some modelling.
const LEAN = [0.6, 0.5, 0.5];

function meanBetween(histogram, from, to) {
  let [sum, count] = [0, 0];
  for (let byte = Math.max(Math.ceil(from * 255), 0); byte <= Math.min(to * 255, 255); byte++) {
    sum += byte * histogram[byte];
    count += histogram[byte];
  }
  return count > 0 ? sum / count / 255 : (from + to) / 2;
}

/**
 * The three lightnesses that part a picture into four tones, lightest first. They settle between the tones'
 * means (Lloyd's method), and so tend to fall between the histogram's peaks instead of through a plain area.
 */
export function toneBorders(histogram) {
  const lightest = percentile(histogram, 0.97);
  let borders = [0.72, 0.47, 0.22].map((share) => percentile(histogram, share));
  for (let round = 0; round < ROUNDS; round++) {
    const limits = [1, ...borders, 0];
    const means = limits.slice(1).map((from, tone) => meanBetween(histogram, from, limits[tone]));
    let above = lightest + LEAST_STEP / 2;
    borders = LEAN.map((lean, tone) => {
      above = Math.min(lean * means[tone] + (1 - lean) * means[tone + 1], above - LEAST_STEP);
      return above;
    });
  }
  return borders;
}
