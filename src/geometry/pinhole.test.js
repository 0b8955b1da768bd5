// The maths against a simulated camera, which shares no code with it.
import { slopeOf } from "../device/gravityVector";
import { withCorners } from "./corners";
import { recordedArea, recordingSize, stillToRecording } from "./headOn";
import { invert, mapPoints } from "./matrix";
import { HOME_PLACEMENT, pictureToFrame } from "./placement";
import { FOCAL_LENGTH } from "./sheet";

const STILL = { width: 1440, height: 1920 };
const FRAME_ASPECT = STILL.width / STILL.height;
const UNFITTED = { ...HOME_PLACEMENT, corners: null, screenAspect: 390 / 844, frameAspect: FRAME_ASPECT };
const SQUARE_PICTURE = { sourceAspect: 1, crop: { x: 0, y: 0, w: 1, h: 1 }, rotation: 0, mirrored: false };
const LENS_TO_DESK_MM = 500;
const PAPERS_MM = { a: [210, 297], letter: [279.4, 215.9], square: [200, 200] };
const WRONG_LENSES = [0.92, 1.08];

const posesAt = (...tilts) =>
  tilts.flatMap((tilt) =>
    [0, 30, 90, 135, 180, 250].flatMap((towards) => [0, 20].map((twist) => ({ tilt, towards, twist }))),
  );

function turn(a, b, degrees) {
  const [cos, sin] = [Math.cos, Math.sin].map((part) => part((degrees * Math.PI) / 180));
  return [a * cos - b * sin, a * sin + b * cos];
}

/** The camera's axes are right, down and forward. Its own axis meets the desk at the desk's origin. */
function simulateCamera({ tilt, towards, twist }, lens = 1) {
  const focal = FOCAL_LENGTH * lens;
  function fromDesk(x, y, z) {
    [x, y] = turn(x, y, twist - towards);
    [y, z] = turn(y, z, tilt);
    [x, y] = turn(x, y, towards);
    return { x, y, z };
  }
  const [alongX, alongY, down] = [fromDesk(1, 0, 0), fromDesk(0, 1, 0), fromDesk(0, 0, 1)];
  const dot = (a, b) => a.x * b.x + a.y * b.y + a.z * b.z;

  return {
    /** The sensor's axes are right, up and out of the screen. */
    gravity: { x: down.x, y: -down.y, z: -down.z },
    project(onDesk) {
      const { x, y, z } = fromDesk(onDesk.x, onDesk.y, 0);
      return { x: (focal * x) / (z + LENS_TO_DESK_MM), y: (focal * y) / (z + LENS_TO_DESK_MM) };
    },
    castOnDesk({ x, y }) {
      const reach = (LENS_TO_DESK_MM * down.z) / dot({ x, y, z: focal }, down);
      const hit = { x: x * reach, y: y * reach, z: focal * reach - LENS_TO_DESK_MM };
      return { x: dot(hit, alongX), y: dot(hit, alongY) };
    },
  };
}

const rectangle = (width, height) =>
  [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([x, y]) => ({ x: (x * width) / 2, y: (y * height) / 2 }));

/** Its centre, then its rim. */
const circle = (x, y, radius) => [
  { x, y },
  ...Array.from({ length: 72 }, (_, step) => turn(radius, 0, step * 5)).map(([dx, dy]) => ({ x: x + dx, y: y + dy })),
];

/** By how much the longest radius exceeds the shortest. */
function outOfRound([centre, ...rim]) {
  const radii = rim.map(({ x, y }) => Math.hypot(x - centre.x, y - centre.y));
  return Math.max(...radii) / Math.min(...radii) - 1;
}

const toPixel = ({ x, y }) => ({ x: STILL.width / 2 + x * STILL.height, y: STILL.height / 2 + y * STILL.height });
const worst = (poses, measure) => Math.max(...poses.map(measure));

describe.each(WRONG_LENSES)("with a focal length of %f times the assumed one", (lens) => {
  function tracedCircle(pose, sheetMm, paper) {
    const camera = simulateCamera(pose, lens);
    const corners = rectangle(...sheetMm).map(camera.project);
    const fit = withCorners({ ...UNFITTED, paper, keepProportions: true }, corners);
    return mapPoints(pictureToFrame(fit, SQUARE_PICTURE), circle(0.5, 0.5, 0.5)).map(camera.castOnDesk);
  }

  test.each(Object.entries(PAPERS_MM))("a circle traced on named %s paper is round", (paper, sheetMm) => {
    expect(worst(posesAt(0, 20, 40, 55), (pose) => outOfRound(tracedCircle(pose, sheetMm, paper)))).toBeLessThan(1e-4);
  });

  test("one on unnamed paper is 2 to 4 per cent out at a tilt of 40°", () => {
    const error = worst(posesAt(40), (pose) => outOfRound(tracedCircle(pose, PAPERS_MM.a, null)));
    expect(error).toBeGreaterThan(0.02);
    expect(error).toBeLessThan(0.04);
  });
});

describe("a timelapse frame without corners", () => {
  const size = recordingSize(FRAME_ASPECT);
  const toRecording = (gravity) =>
    stillToRecording(recordedArea(UNFITTED, slopeOf(gravity), FRAME_ASPECT), STILL, size).matrix;

  function recorded(pose, onDesk, lens) {
    const camera = simulateCamera(pose, lens);
    return mapPoints(toRecording(camera.gravity), onDesk.map(camera.project).map(toPixel));
  }

  /** In pixels of the still. */
  function shownPart(gravity) {
    const corners = rectangle(size.width, size.height).map(({ x, y }) => ({
      x: x + size.width / 2,
      y: y + size.height / 2,
    }));
    return mapPoints(invert(toRecording(gravity)), corners);
  }

  test("shows the desk head-on, neither turned nor mirrored", () => {
    const sheet = rectangle(...PAPERS_MM.a);
    for (const pose of posesAt(0, 10, 25, 40, 55).filter(({ twist }) => twist === 0)) {
      const seen = recorded(pose, sheet);
      const pixelsPerMm = (seen[1].x - seen[0].x) / PAPERS_MM.a[0];
      expect(pixelsPerMm).toBeGreaterThan(1);
      expect(seen).toEqual(
        sheet.map(({ x, y }) => ({
          x: expect.closeTo(size.width / 2 + x * pixelsPerMm),
          y: expect.closeTo(size.height / 2 + y * pixelsPerMm),
        })),
      );
    }
  });

  test.each(WRONG_LENSES)("keeps a circle within 3 per cent of round at 40° with a lens of %f", (lens) => {
    expect(worst(posesAt(40), (pose) => outOfRound(recorded(pose, circle(0, 0, 80), lens)))).toBeLessThan(0.03);
  });

  test("is the same for either sign of the sensor", () => {
    const { gravity } = simulateCamera({ tilt: 30, towards: 70, twist: 0 });
    expect(toRecording({ x: -gravity.x, y: -gravity.y, z: -gravity.z })).toEqual(toRecording(gravity));
  });

  test("is as large as the still allows, at any tilt up to an upright phone", () => {
    const gravities = [
      ...posesAt(0, 20, 40, 60, 80).map((pose) => simulateCamera(pose).gravity),
      { x: 0, y: -1, z: 0 },
    ];
    for (const corners of gravities.map(shownPart)) {
      const toEdge = corners.flatMap(({ x, y }) => [x, STILL.width - x, y, STILL.height - y]);
      expect(Math.min(...toEdge)).toBeGreaterThan(-1e-6);
      expect(Math.min(...toEdge)).toBeLessThan(0.02 * STILL.height);
    }
  });
});
