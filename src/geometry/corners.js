import { chain, invert, mapPoint, mapPoints } from "./matrix";
import { HOME_PLACEMENT, keepOnSheet, pictureToFrame, SCALE_RANGE } from "./placement";
import { add, centreOf, clamp, cross, distance, heading, subtract } from "./point";
import { isValidQuad } from "./quad";
import { boundsOf, cornersOf, fitInside, nearestIn, UNIT_RECT, unitToRect } from "./rect";
import { PAPER_SHAPES, sheetQuad, withSheetQuad } from "./sheet";
import { fullScreenRect } from "./view";

/** Shrinks and shifts a quad no more than it takes to lie within `reach`. */
function pullIntoReach(quad, reach) {
  "worklet";
  const bounds = boundsOf(quad);
  const shrink = Math.min(1, reach.w / bounds.w, reach.h / bounds.h);
  const w = bounds.w * shrink;
  const h = bounds.h * shrink;
  const centred = { x: bounds.x + (bounds.w - w) / 2, y: bounds.y + (bounds.h - h) / 2 };
  const origin = nearestIn({ ...reach, w: reach.w - w, h: reach.h - h }, centred);
  return mapPoints(chain(invert(unitToRect(bounds)), unitToRect({ ...origin, w, h })), quad);
}

/** Where the handles are in the frame: on the sheet's corners, or before those are set, on the picture's outline. */
export function handleQuad(fit, picture, reach) {
  "worklet";
  if (fit.corners) return sheetQuad(fit);
  const outline = pullIntoReach(mapPoints(pictureToFrame(fit, picture), cornersOf(UNIT_RECT)), reach);
  return isValidQuad(outline) ? outline : cornersOf(fitInside(PAPER_SHAPES.a, reach));
}

/** The first corners reset the placement, so that the picture fills them. */
export function withCorners(fit, quad) {
  "worklet";
  return withSheetQuad(fit.corners ? fit : { ...fit, ...HOME_PLACEMENT }, quad);
}

/** Moves one corner, or with `index` null all four. The corner, or the quad's centre, stays within `limits`. */
export function shiftCorners(quad, index, shift, limits) {
  "worklet";
  const held = index === null ? centreOf(quad) : quad[index];
  const room = boundsOf([...cornersOf(limits), held]);
  const allowed = subtract(nearestIn(room, add(held, shift)), held);
  return quad.map((corner, at) => (index === null || at === index ? add(corner, allowed) : corner));
}

/** The index of the corner nearest to a point and within `radius` of it, or null. */
export function cornerNear(quad, point, radius) {
  "worklet";
  const distances = quad.map((corner) => distance(corner, point));
  const nearest = Math.min(...distances);
  return nearest <= radius ? distances.indexOf(nearest) : null;
}

/** The picture's centre in the frame, with its size and angle there. */
function poseOf(fit, picture) {
  const toFrame = pictureToFrame(fit, picture);
  const step = 0.01;
  const [centre, right, below] = [
    { x: 0.5, y: 0.5 },
    { x: 0.5 + step, y: 0.5 },
    { x: 0.5, y: 0.5 + step },
  ].map((point) => mapPoint(toFrame, point));
  const size = Math.sqrt(Math.abs(cross(subtract(right, centre), subtract(below, centre))));
  return { centre, size, angle: heading(centre, right) };
}

/** Drops the perspective, and keeps the picture's centre, size and angle. */
export function withoutCorners(fit, picture) {
  const { centre, size, angle } = poseOf(fit, picture);
  const flat = { ...fit, ...HOME_PLACEMENT, corners: null, sheetAspect: null };
  const view = fullScreenRect(fit.screenAspect, fit.frameAspect);
  const scale = clamp(size / poseOf(flat, picture).size, SCALE_RANGE.min, SCALE_RANGE.max);
  return keepOnSheet({ ...flat, tx: centre.x / view.w, ty: centre.y / view.h, scale, angle }, picture);
}
