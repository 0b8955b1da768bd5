import { sample } from "../curves.mjs";
import { fill, form, hair, INK, ink, path, ribbon, soft, spanned, times } from "./pen.mjs";

const GREENS = { light: "#9dba62", dark: "#5c8040", vein: "#34502a" };

/** A veined leaf between two edges, both drawn from stalk to tip. */
export function leaf(litEdge, shadedEdge, lineWidth, outline = INK) {
  const surface = ribbon(litEdge, shadedEdge);
  const vein = (start, side) => path(sample(10, (t) => surface(0.5 + side * 0.46 * t ** 0.85, start + 0.2 * t)));
  const veins = times(6, (i) => vein(0.07 + i * 0.125, -1) + vein(0.11 + i * 0.125, 1)).join("");
  return [
    form(spanned(surface), GREENS.light, soft(1, fill(spanned(surface, 0.5, 1), GREENS.dark, 0.8))),
    hair(veins, lineWidth * 0.55, GREENS.vein),
    hair(path(sample(40, (share) => surface(0.5, share))), lineWidth * 1.2, GREENS.vein),
    ink(litEdge, lineWidth * 0.8, outline),
    ink(shadedEdge, lineWidth * 1.2, outline),
  ];
}
