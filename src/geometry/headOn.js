// What a timelapse frame shows: a rectangle of the desk, seen head-on.
import { chain, invert, mapPoints, scaling } from "./matrix";
import { unitToQuad } from "./quad";
import { centredRect, cornersOf, fitInside, rectContains, unitToRect } from "./rect";
import { FOCAL_LENGTH, sheetAspectOf, sheetQuad } from "./sheet";
import { frameRect } from "./view";

const VIDEO_BLOCK = 16;
const LONG_SIDES = [1280, 1264, 1248, 1232, 1216, 1200, 1184, 1168, 1152];
// Within this share of the recording's shape, the sheet fills the frame rather than leave thin bars.
const SAME_SHAPE = 0.02;
// Beyond this, the phone is not looking at a desk.
const STEEPEST_SLOPE = Math.tan((60 * Math.PI) / 180);

/** The largest frame-shaped rectangle of a level desk that the camera sees whole. */
function keystoneQuad(slope, frameAspect) {
  const ease = Math.min(1, STEEPEST_SLOPE / Math.hypot(slope.x, slope.y));
  const length = Math.hypot(slope.x * ease, slope.y * ease, 1);
  const [x, y, z] = [slope.x * ease, slope.y * ease, 1].map((part) => part / length);
  // The first two columns of the shortest rotation from the camera's axis to the desk's normal.
  const k = 1 / (1 + z);
  // prettier-ignore
  const deskToFrame = [
    1 - x * x * k, -x * y * k, 0,
    -x * y * k, 1 - y * y * k, 0,
    -x / FOCAL_LENGTH, -y / FOCAL_LENGTH, 1,
  ];
  const frame = frameRect(frameAspect);
  for (let size = 1; ; size *= 0.99) {
    const quad = mapPoints(deskToFrame, cornersOf(centredRect(frame.w * size, frame.h * size)));
    if (quad.every((corner) => rectContains(frame, corner))) return quad;
  }
}

/**
 * The sheet where corners are set, and otherwise the desk under a keystone correction.
 * `slope` is where straight down lies in the frame, in focal lengths from its centre.
 */
export function recordedArea(fit, slope, frameAspect) {
  if (fit.corners) return { quad: sheetQuad(fit), aspect: sheetAspectOf(fit) };
  return { quad: keystoneQuad(slope, frameAspect), aspect: frameAspect };
}

/** Whole video blocks, as near to the given shape as they come. */
export function recordingSize(aspect) {
  const shape = Math.min(aspect, 1 / aspect);
  const sizes = LONG_SIDES.map((long) => {
    const short = Math.max(Math.round((long * shape) / VIDEO_BLOCK), 4) * VIDEO_BLOCK;
    return { long, short, error: Math.abs(short / long - shape) };
  });
  const { long, short } = sizes.reduce((best, size) => (size.error < best.error ? size : best));
  return aspect > 1 ? { width: long, height: short } : { width: short, height: long };
}

/** Where the area goes in a recorded frame, and the matrix that takes a still's pixels there. */
export function stillToRecording(area, still, size) {
  const whole = { x: 0, y: 0, w: size.width, h: size.height };
  const hasSameShape = Math.abs(area.aspect / (whole.w / whole.h) - 1) < SAME_SHAPE;
  const rect = hasSameShape ? whole : fitInside(area.aspect, whole);
  const matrix = chain(
    scaling(1 / still.width, 1 / still.height),
    unitToRect(frameRect(still.width / still.height)),
    invert(unitToQuad(area.quad)),
    unitToRect(rect),
  );
  return { rect, matrix };
}
