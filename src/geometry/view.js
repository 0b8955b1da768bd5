// Frame space has its origin at the centre of the camera's frame, whose long side is 1.
// A stage is `{ width, height, frameAspect }`. A view is `{ zoom, x, y }`: at zoom 1 the frame just fills the stage.
import { chain, scaling, translation } from "./matrix";
import { centreOf, clamp, spreadOf } from "./point";
import { centredRect, fitInside } from "./rect";

const MOST_MAGNIFICATION = 4;

export function frameRect(frameAspect) {
  "worklet";
  return fitInside(frameAspect, centredRect(1, 1));
}

/** The part of the frame that a full-screen preview shows. */
export function fullScreenRect(screenAspect, frameAspect) {
  "worklet";
  return fitInside(screenAspect, frameRect(frameAspect));
}

export function pointsPerFrameUnit(stage) {
  "worklet";
  return stage.width / fullScreenRect(stage.width / stage.height, stage.frameAspect).w;
}

export function restingView(stage, showsWholeFrame) {
  "worklet";
  const mismatch = stage.width / stage.height / stage.frameAspect;
  return { zoom: showsWholeFrame ? Math.min(mismatch, 1 / mismatch) : 1, x: 0, y: 0 };
}

export function frameToScreen(stage, view) {
  "worklet";
  const scale = pointsPerFrameUnit(stage) * view.zoom;
  return chain(scaling(scale, scale), translation(stage.width / 2 + view.x, stage.height / 2 + view.y));
}

/** The view at another zoom, in which what was at the screen point `from` is at `to`. */
export function zoomAround(stage, view, zoom, from, to) {
  "worklet";
  const growth = zoom / view.zoom;
  return {
    zoom,
    x: to.x - stage.width / 2 - (from.x - stage.width / 2 - view.x) * growth,
    y: to.y - stage.height / 2 - (from.y - stage.height / 2 - view.y) * growth,
  };
}

/** The magnifier: follows one or two touches, within what the resting view shows. */
export function magnify(stage, resting, view, from, to) {
  "worklet";
  const zoom = clamp(view.zoom * spreadOf(from, to), resting.zoom, resting.zoom * MOST_MAGNIFICATION);
  const moved = zoomAround(stage, view, zoom, centreOf(from), centreOf(to));
  const frame = frameRect(stage.frameAspect);
  const hold = (offset, frameSide, stageSide) => {
    const shownAtRest = Math.min(stageSide, frameSide * pointsPerFrameUnit(stage) * resting.zoom);
    const slack = (shownAtRest * (zoom / resting.zoom - 1)) / 2;
    return clamp(offset, -slack, slack);
  };
  return { zoom, x: hold(moved.x, frame.w, stage.width), y: hold(moved.y, frame.h, stage.height) };
}
