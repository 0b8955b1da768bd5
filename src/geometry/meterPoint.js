import { invert, mapPoint, mapPoints } from "./matrix";
import { pictureToFrame } from "./placement";
import { between } from "./point";
import { cornersOf, nearestIn, UNIT_RECT, unitToRect } from "./rect";
import { sheetQuad } from "./sheet";
import { frameRect } from "./view";

const WELL_INSIDE = { x: 0.1, y: 0.1, w: 0.8, h: 0.8 };

/**
 * Where to focus, in fractions of the frame: the middle of the paper's most central edge, since blank paper gives
 * nothing to focus on. Before corners are set, the picture's edge is the best guess at it.
 */
export function meterPoint(fit, picture, frameAspect) {
  const quad = fit.corners ? sheetQuad(fit) : mapPoints(pictureToFrame(fit, picture), cornersOf(UNIT_RECT));
  const [nearest] = quad
    .map((corner, index) => between(corner, quad[(index + 1) % 4], 0.5))
    .sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y));
  return nearestIn(WELL_INSIDE, mapPoint(invert(unitToRect(frameRect(frameAspect))), nearest));
}
