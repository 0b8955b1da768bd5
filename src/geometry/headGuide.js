import { ballOutline, neckOutline } from "./headOutline";
import { headSolids, isHidden } from "./headSolids";
import { blend, dot, scaled, viewAxes } from "./headSpace";

/** The shape of A4, so that a guide which fills such a sheet is not stretched. */
export const HEAD_ASPECT = 210 / 297;

// The head turns about this point, and at any angle it stays within the picture's width. Both are in head space.
const PIVOT = { x: 0, y: -0.68, z: -0.1 };
const PICTURE_WIDTH = 4.5;
const EDGE_HALVINGS = 5;

/** A bundled line and, unless it lies on the centre plane, its mirror image. */
function bothSides({ points, seenAtRadius }) {
  "worklet";
  const half = [];
  for (let index = 0; index < points.length; index += 3) {
    half.push({ x: points[index], y: points[index + 1], z: points[index + 2] });
  }
  const halves = half.every(({ x }) => x === 0) ? [half] : [half, half.map(({ x, y, z }) => ({ x: -x, y, z }))];
  return halves.map((path) => ({ path, seenAtRadius }));
}

function linesOf(guide, cut, view) {
  "worklet";
  const outlines = [
    ...(guide.ball ? ballOutline(guide.ball, cut, view) : []),
    ...(guide.neck ? neckOutline(guide.neck, view) : []),
  ];
  return [...outlines.map((path) => ({ path })), ...guide.lines.flatMap(bothSides)];
}

/** An eye lies in its socket, inside the ball, and is seen whenever the surface over it is. */
function sideOf(solids, point, seenAtRadius) {
  "worklet";
  const tested = seenAtRadius ? scaled(point, seenAtRadius / Math.sqrt(dot(point, point))) : point;
  return isHidden(solids, tested) ? "far" : "near";
}

/** Where the segment that starts on `side` passes to the other side. */
function crossing(solids, from, to, side, seenAtRadius) {
  "worklet";
  let share = 0.5;
  for (let halving = 2; halving <= EDGE_HALVINGS; halving += 1) {
    share += (sideOf(solids, blend(from, 1 - share, to, share), seenAtRadius) === side ? 1 : -1) / 2 ** halving;
  }
  return blend(from, 1 - share, to, share);
}

function headToPicture(point, view) {
  "worklet";
  const offset = blend(point, 1 / PICTURE_WIDTH, PIVOT, -1 / PICTURE_WIDTH);
  return { x: 0.5 + dot(offset, view.right), y: 0.5 - dot(offset, view.up) * HEAD_ASPECT };
}

function projectLines(lines, solids, view) {
  "worklet";
  const polylines = { near: [], far: [] };
  for (const { path, seenAtRadius } of lines) {
    let side = sideOf(solids, path[0], seenAtRadius);
    let run = [headToPicture(path[0], view)];
    for (let index = 1; index < path.length; index += 1) {
      const nextSide = sideOf(solids, path[index], seenAtRadius);
      if (nextSide !== side) {
        const edge = headToPicture(crossing(solids, path[index - 1], path[index], side, seenAtRadius), view);
        polylines[side].push([...run, edge]);
        run = [edge];
        side = nextSide;
      }
      run.push(headToPicture(path[index], view));
    }
    polylines[side].push(run);
  }
  return polylines;
}

/**
 * The lines of one step and of the steps before it, as polylines within 0..1 of the guide's picture, each split into
 * its near and its far (hidden) side. Yaw turns the face to the picture's right and pitch lifts it, in degrees.
 */
export function projectHead(lesson, { step, yaw, pitch }) {
  "worklet";
  const view = viewAxes(yaw, pitch);
  const guides = lesson.steps.slice(0, step).map(({ guide }) => guide);
  const cut = Math.min(...guides.map((guide) => guide.cut ?? Infinity));
  const solids = headSolids(guides, cut, view.toViewer);
  const lines = guides.map((guide) => linesOf(guide, cut, view));
  return {
    current: projectLines(lines[step - 1], solids, view),
    earlier: projectLines(lines.slice(0, -1).flat(), solids, view),
  };
}
