import { chain, scaling, translation } from "./matrix";
import { clamp } from "./point";

export const UNIT_RECT = { x: 0, y: 0, w: 1, h: 1 };

/** Clockwise from the top left. */
export function cornersOf({ x, y, w, h }) {
  "worklet";
  return [
    { x, y },
    { x: x + w, y },
    { x: x + w, y: y + h },
    { x, y: y + h },
  ];
}

export function boundsOf(points) {
  "worklet";
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, w: Math.max(...xs) - x, h: Math.max(...ys) - y };
}

export function centredRect(w, h) {
  "worklet";
  return { x: -w / 2, y: -h / 2, w, h };
}

/** The largest rectangle of the given width / height in the middle of another. */
export function fitInside(aspect, outer) {
  "worklet";
  const w = Math.min(outer.w, outer.h * aspect);
  const h = w / aspect;
  return { x: outer.x + (outer.w - w) / 2, y: outer.y + (outer.h - h) / 2, w, h };
}

export function nearestIn(rect, point) {
  "worklet";
  return { x: clamp(point.x, rect.x, rect.x + rect.w), y: clamp(point.y, rect.y, rect.y + rect.h) };
}

export function rectContains(rect, point) {
  "worklet";
  const nearest = nearestIn(rect, point);
  return nearest.x === point.x && nearest.y === point.y;
}

export function unitToRect({ x, y, w, h }) {
  "worklet";
  return chain(scaling(w, h), translation(x, y));
}
