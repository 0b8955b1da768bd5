import { withScope } from "../../../utils/scope";
import { readTexture } from "../../gpu";
import { findAccents } from "./accents";
import { findCreases } from "./creases";
import { findContours } from "./contours";
import { findCurves } from "./findCurves";
import { findFlow } from "./flow";
import { findFringes } from "./fringes";
import { perceive } from "./perceive";
import { mapSalience } from "./salience";
import { thresholdFor } from "./selectStrokes";
import { findSetting } from "./setting";

// Each step serves every detail up to its own, and sees that share of the fine texture.
const STEPS = [
  { detail: 60, texture: 0.2 },
  { detail: 80, texture: 0.6 },
  { detail: 100, texture: 1 },
];

/** The analysis moves in steps, so most changes of detail reuse its curves. */
export const stepFor = (detail) => STEPS.find((step) => detail <= step.detail);

const readMap = (image) => ({ bytes: readTexture(image), width: image.width(), height: image.height() });

/** Reads back the images that `find` names and frees all that it drew, so the next search reuses those textures. */
const readMaps = (passes, find) =>
  withScope((temporary) =>
    Object.fromEntries(Object.entries(find(passes.within(temporary))).map(([name, image]) => [name, readMap(image)])),
  );

/** Every curve that might be drawn, rated point by point, and the map of accents. */
export function analyseOutline(passes, photo, { detail, texture }, enlargement) {
  return withScope((temporary) => {
    const scoped = passes.within(temporary);
    const maps = { photo, ...perceive(scoped, photo) };
    Object.assign(maps, findFlow(scoped, maps, texture));
    Object.assign(maps, findSetting(scoped, maps, enlargement));
    const read = {
      ...readMaps(passes, (brief) => {
        const found = findContours(brief, maps);
        return { contours: found.contours, salience: mapSalience(brief, { ...maps, ...found }) };
      }),
      ...readMaps(passes, (brief) => findCreases(brief, maps)),
      ...readMaps(passes, (brief) => ({ fringes: findFringes(brief, maps) })),
    };
    const curves = findCurves(read, thresholdFor(detail));
    return { curves, accents: findAccents(passes, maps, temporary) };
  });
}
