// Sheet space is the paper seen head-on: its origin is the sheet's centre, and the sheet is 1 high.
// A fit is the geometric part of a stored alignment.
import { chain, invert, mapPoints } from "./matrix";
import { unitToQuad } from "./quad";
import { centredRect, cornersOf, unitToRect } from "./rect";
import { fullScreenRect } from "./view";

/** In frame units. Phones' main cameras are within a few per cent of this. */
export const FOCAL_LENGTH = 0.75;

/** Short side / long side. */
export const PAPER_SHAPES = { a: Math.SQRT1_2, letter: 8.5 / 11, square: 1 };

function storedToFrame(fit) {
  "worklet";
  return unitToRect(fullScreenRect(fit.screenAspect, fit.frameAspect));
}

/** The sheet's corners in the frame. Without corners, the sheet is the full-screen view. */
export function sheetQuad(fit) {
  "worklet";
  if (!fit.corners) return cornersOf(fullScreenRect(fit.screenAspect, fit.frameAspect));
  return mapPoints(storedToFrame(fit), fit.corners);
}

export function withSheetQuad(fit, quad) {
  "worklet";
  return { ...fit, corners: mapPoints(invert(storedToFrame(fit)), quad) };
}

/** Width / height of the rectangle that a camera sees as this quad: |K⁻¹h₁| / |K⁻¹h₂|. */
function estimateAspect(quad, focalLength) {
  "worklet";
  const h = unitToQuad(quad);
  return Math.hypot(h[0], h[3], h[6] * focalLength) / Math.hypot(h[1], h[4], h[7] * focalLength);
}

function measuredAspect(fit) {
  "worklet";
  return fit.sheetAspect ?? estimateAspect(sheetQuad(fit), FOCAL_LENGTH);
}

export function paperAspect(paper, isWide) {
  "worklet";
  return isWide ? 1 / PAPER_SHAPES[paper] : PAPER_SHAPES[paper];
}

export function sheetAspectOf(fit) {
  "worklet";
  if (!fit.corners) return fit.screenAspect;
  const measured = measuredAspect(fit);
  return fit.paper ? paperAspect(fit.paper, measured > 1) : measured;
}

/** Fixes the sheet's shape, so that refitting the corners later moves no line on the paper. */
export function withSettledShape(fit) {
  return fit.corners ? { ...fit, sheetAspect: measuredAspect(fit) } : fit;
}

export function sheetRect(fit) {
  "worklet";
  return centredRect(sheetAspectOf(fit), 1);
}

export function sheetToFrame(fit) {
  "worklet";
  return chain(invert(unitToRect(sheetRect(fit))), unitToQuad(sheetQuad(fit)));
}
