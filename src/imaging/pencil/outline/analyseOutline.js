import { readTexture } from "../../gpu";
import { withScope } from "../../scope";
import { findAccents } from "./accents";
import { findCrests } from "./crests";
import { findFlow } from "./flow";
import { followCrests } from "./followCrests";
import { perceive } from "./perceive";
import { mapSalience, rateCurve } from "./salience";

/** The share of fine texture that the analysis sees. It moves in steps, so most changes of detail reuse the curves. */
export function textureFor(detail) {
  if (detail <= 60) return 0.2;
  return detail <= 80 ? 0.6 : 1;
}

/** Every curve that might be drawn, rated point by point, and the map of accents. */
export function analyseOutline(passes, photo, texture) {
  return withScope((temporary) => {
    const scoped = passes.within(temporary);
    const maps = perceive(scoped, photo);
    Object.assign(maps, findFlow(scoped, maps, texture));
    Object.assign(maps, findCrests(scoped, maps));
    const salience = readTexture(mapSalience(scoped, maps));
    const curves = followCrests(readTexture(maps.crests), passes.size);
    curves.forEach((points) => rateCurve(points, salience, passes.size));
    return { curves, accents: findAccents(passes, maps, temporary) };
  });
}
