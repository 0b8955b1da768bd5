import { chain, depthAt, invert, mapPoint, mapPoints, rotation, scaling, translation } from "./matrix";
import { pictureToCrop, shownAspect } from "./picture";
import { add, centreOf, clamp, heading, spreadOf, subtract, wrapDegrees } from "./point";
import { centredRect, cornersOf, fitInside, nearestIn, UNIT_RECT, unitToRect } from "./rect";
import { sheetAspectOf, sheetRect, sheetToFrame } from "./sheet";

export const SCALE_RANGE = { min: 0.1, max: 10 };
export const HOME_PLACEMENT = { tx: 0, ty: 0, scale: 1, angle: 0, anchorCrop: null };

const SHEET_CENTRE = { x: 0, y: 0 };
// Some of the picture always stays within this share of the sheet.
const KEPT_ON_SHEET = 0.8;
// As a share of the depth at the sheet's centre.
const NEAREST_TO_HORIZON = 0.05;

/** The crop that the placement positions. It stays when a half-drawn picture is cropped anew. */
function placedCrop(fit, picture) {
  "worklet";
  return fit.anchorCrop ?? picture.crop;
}

function pictureToSheet(fit, picture) {
  "worklet";
  const sheet = sheetRect(fit);
  const crop = placedCrop(fit, picture);
  const fillsSheet = fit.corners && !fit.keepProportions;
  return chain(
    pictureToCrop(picture, crop),
    unitToRect(fillsSheet ? sheet : fitInside(shownAspect(picture, crop), sheet)),
    scaling(fit.scale, fit.scale),
    rotation(fit.angle),
    translation(fit.tx * sheet.w, fit.ty),
  );
}

export function pictureToFrame(fit, picture) {
  "worklet";
  return chain(pictureToSheet(fit, picture), sheetToFrame(fit));
}

/** By what share filling the sheet distorts the picture. */
export function stretchOf(fit, picture) {
  if (!fit.corners || fit.keepProportions) return 0;
  const ratio = sheetAspectOf(fit) / shownAspect(picture, placedCrop(fit, picture));
  return Math.max(ratio, 1 / ratio) - 1;
}

function withCentre(fit, centre) {
  "worklet";
  return { ...fit, tx: centre.x / sheetAspectOf(fit), ty: centre.y };
}

function centreOnSheet(fit) {
  "worklet";
  return { x: fit.tx * sheetAspectOf(fit), y: fit.ty };
}

export function keepOnSheet(fit, picture) {
  "worklet";
  const toSheet = pictureToSheet(fit, picture);
  const innermost = mapPoint(toSheet, nearestIn(UNIT_RECT, mapPoint(invert(toSheet), SHEET_CENTRE)));
  const allowed = centredRect(sheetAspectOf(fit) * KEPT_ON_SHEET, KEPT_ON_SHEET);
  return withCentre(fit, add(centreOnSheet(fit), subtract(nearestIn(allowed, innermost), innermost)));
}

function clearanceFromHorizon(fit, picture) {
  "worklet";
  const toFrame = pictureToFrame(fit, picture);
  const depths = cornersOf(UNIT_RECT).map((corner) => depthAt(toFrame, corner));
  return Math.min(...depths) / depthAt(sheetToFrame(fit), SHEET_CENTRE);
}

/**
 * Moves the picture in the sheet's plane so that it stays under one or two touches, given in the frame.
 * Null where a touch or the picture would cross that plane's horizon.
 */
export function followTouches(fit, picture, fromFrame, toFrame) {
  "worklet";
  const frameToSheet = invert(sheetToFrame(fit));
  if ([...fromFrame, ...toFrame].some((touch) => depthAt(frameToSheet, touch) <= 0)) return null;
  const from = mapPoints(frameToSheet, fromFrame);
  const to = mapPoints(frameToSheet, toFrame);

  const scale = clamp(fit.scale * spreadOf(from, to), SCALE_RANGE.min, SCALE_RANGE.max);
  const turn = from.length > 1 ? heading(to[0], to[1]) - heading(from[0], from[1]) : 0;
  const swing = chain(scaling(scale / fit.scale, scale / fit.scale), rotation(turn));
  const centre = add(centreOf(to), mapPoint(swing, subtract(centreOnSheet(fit), centreOf(from))));
  const angle = wrapDegrees(fit.angle + turn + 180) - 180;
  const moved = keepOnSheet(withCentre({ ...fit, scale, angle }, centre), picture);

  // A picture that new corners left beyond the limit may still come back.
  const limit = Math.min(NEAREST_TO_HORIZON, clearanceFromHorizon(fit, picture));
  return clearanceFromHorizon(moved, picture) >= limit ? moved : null;
}
