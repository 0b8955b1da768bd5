// Gives each point its `salience` (worth drawing above 0), its `width`, and the `slack` by which it may be steadied.
import { SCORE_RANGE } from "./salience";

const THINNEST = 1.5;
const THICKEST = 3.3;
const LONGEST_REWARDED = 140;

const byByte = (valueOf) => Array.from({ length: 256 }, (_, byte) => valueOf(byte / 255));
const SCORES = byByte((level) => (level - 0.5) * SCORE_RANGE);
// A deep, sharp line may move a third of a pixel, and a vague one up to three.
const SLACKS = byByte((level) => Math.min(0.3 + 0.09 / (level * level + 0.001), 3));
const HEIGHT_SCORES = byByte((level) => 3 * Math.log((level + 0.02) / (1.02 - level)));

const texelAt = ({ width }, x, y) => 4 * ((y >> 1) * width + (x >> 1));
const lengthBonusOf = (points, kind) =>
  kind.lengthWeight * Math.log(Math.min(points.length, LONGEST_REWARDED) / kind.usual);

export const salienceAt = (map, x, y) => SCORES[map.bytes[texelAt(map, x, y)]];

/** Rates a contour from the map that `mapSalience` makes. */
export function rateByMap({ points, kind }, map) {
  const { bytes } = map;
  const lengthBonus = lengthBonusOf(points, kind);
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const at = texelAt(map, point.x, point.y);
    point.salience = SCORES[bytes[at]] + lengthBonus;
    const width = 1.95 + 0.2 * point.salience + 0.45 * SCORES[bytes[at + 1]];
    point.width = width < THINNEST ? THINNEST : width > THICKEST ? THICKEST : width;
    point.slack = SLACKS[bytes[at + 2]];
  }
}

/** Rates a curve whose crest is half the greatest height where it is just worth drawing. */
export function rateByHeight({ points, kind }) {
  const lengthBonus = lengthBonusOf(points, kind);
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    point.salience = HEIGHT_SCORES[point.height] + lengthBonus;
    point.width = kind.width + (point.salience > 0 ? 0.1 * point.salience : 0);
    point.slack = kind.slack;
  }
}
