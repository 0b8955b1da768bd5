import {
  control,
  drag,
  dragOnStage,
  hasControl,
  isHome,
  openTile,
  press,
  shows,
  slideToEnd,
  startTracing,
  tap,
  tapHastily,
} from "./artist";
import { forceCloseAndReopen, launch, onlyDrawing, SCREEN, setAppState, storage, wait } from "./phone";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { double as screenLock } from "expo-keep-awake";
import { openSettings } from "expo-linking";
import { double as sensor } from "expo-sensors";
import { DeviceEventEmitter, Platform } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { double as camera } from "react-native-vision-camera";
import { Path } from "react-native-svg";

const PAPER = [
  { x: 90, y: 200 },
  { x: 310, y: 210 },
  { x: 360, y: 640 },
  { x: 30, y: 620 },
];
const CAMERA_PAGE = "The camera shows your paper";

const alignment = async () => (await onlyDrawing()).alignment;
const holds = () => ({ camera: camera.isLocked, screen: screenLock.isAwake });
const near = ({ x, y }) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

function handle(index) {
  const [{ translateX: x }, { translateY: y }] = getAnimatedStyle(screen.getByTestId(`corner-${index}`)).transform;
  return { x, y };
}
const handles = () => [0, 1, 2, 3].map(handle);

/** The lower ones go first, so that no two handles cross on the way. */
async function fitCorners() {
  await press("Corners");
  for (const index of [3, 2, 1, 0]) await dragOnStage(handle(index), PAPER[index]);
}

describe("corners", () => {
  beforeEach(() => startTracing().then(fitCorners));

  test("are stored where they are dropped, and a crossing one snaps back", async () => {
    const fitted = await alignment();
    expect(fitted.corners).toEqual(PAPER.map(({ x, y }) => near({ x: x / SCREEN.width, y: y / SCREEN.height })));

    await dragOnStage(PAPER[0], { x: 380, y: 300 });
    expect(shows("Corners must form a shape without crossings")).toBe(true);
    expect(handles()).toEqual(PAPER.map(near));
    expect(await alignment()).toEqual(fitted);
  });

  test("snap back, with an error, when they cannot be saved", async () => {
    storage.isFull = true;
    await dragOnStage(PAPER[0], { x: 50, y: 170 });
    expect(shows(/could not be saved/)).toBe(true);
    expect(handles()).toEqual(PAPER.map(near));
  });

  test("are not cleared or undone by the second tap of a double tap on Corners", async () => {
    const fitted = await alignment();
    await press("Move");
    ["Corners", "Clear", "Undo"].forEach(tap);
    await wait();
    expect(await alignment()).toEqual(fitted);
    await press("Clear");
    expect((await alignment()).corners).toBe(null);
  });

  test("are undone no further back than the last lock", async () => {
    await press("Lock", "Unlock", "Unlock");
    const drawnOn = await alignment();
    await dragOnStage({ x: 200, y: 400 }, { x: 230, y: 380 });
    await press("Undo", "Undo");
    expect(await alignment()).toEqual(drawnOn);
  });

  test.each([[["Reset"]], [["Paper", "Letter"]]])("keep the first lock's sheet shape until %j", async (taps) => {
    await press("Lock", "Unlock", "Unlock", "Corners");
    const { sheetAspect } = await alignment();
    await dragOnStage(PAPER[2], { x: 300, y: 500 });
    await press("Lock", "Unlock", "Unlock");
    expect((await alignment()).sheetAspect).toBe(sheetAspect);
    await press(...taps, "Lock");
    expect((await alignment()).sheetAspect).not.toBeCloseTo(sheetAspect, 1);
  });

  test("offer the whole frame when a ring reaches the screen's edge", async () => {
    const question = "Is the paper’s corner out of view?";
    expect(shows(question)).toBe(false);
    await dragOnStage(PAPER[3], { x: 2, y: 620 });
    fireEvent.press(screen.getByText("Whole frame"));
    await wait();
    expect([(await alignment()).wholeFrame, shows(question)]).toEqual([true, false]);
  });

  test("outlast a force-close, with the position, opacity, grid and lock", async () => {
    await press("Move");
    await dragOnStage({ x: 200, y: 400 }, { x: 230, y: 380 });
    await slideToEnd("Opacity", "max");
    await press("Grid", "Lock");
    const saved = await alignment();
    expect(saved).toMatchObject({ opacity: 100, gridOn: true, locked: true });
    expect(saved.tx).toBeGreaterThan(0);

    await forceCloseAndReopen();
    await openTile();
    expect(holds()).toEqual({ camera: true, screen: true });
    expect(control("Opacity")).toHaveAccessibilityValue({ now: 100 });
    await press("Unlock", "Unlock");
    expect(control("Grid")).toBeSelected();
    await press("Corners");
    expect(handles()).toEqual(PAPER.map(near));
    await press("Lock");
    expect(await alignment()).toEqual(saved);
  });
});

describe("the lock", () => {
  beforeEach(() => startTracing().then(() => press("Torch", "Lock")));

  test("holds camera and screen, and no gesture moves the picture, until two taps unlock it", async () => {
    const locked = await alignment();
    await dragOnStage({ x: 200, y: 400 }, { x: 100, y: 300 });
    await dragOnStage([PAPER[0], { x: 150, y: 300 }], [PAPER[0], PAPER[2]]);
    await press("Unlock");
    expect(await alignment()).toEqual(locked);
    expect(holds()).toEqual({ camera: true, screen: true });

    await press("Unlock");
    expect(await alignment()).toEqual({ ...locked, locked: false });
    expect(holds()).toEqual({ camera: false, screen: false });
  });

  test("lets go in the background, and on return refocuses once and lights the torch again", async () => {
    await setAppState("background");
    expect([camera.isRunning, camera.torch, sensor.listenerCount]).toEqual([false, "off", 0]);
    expect(holds()).toEqual({ camera: false, screen: false });
    expect((await alignment()).locked).toBe(true);

    camera.meteredPoints = [];
    await setAppState("active");
    expect(holds()).toEqual({ camera: true, screen: true });
    expect([camera.meteredPoints.length, camera.torch]).toEqual([1, "on"]);
  });

  if (Platform.OS === "android") {
    test("keeps the system's Back from leaving", async () => {
      async function goBack() {
        act(() => DeviceEventEmitter.emit("hardwareBackPress"));
        await wait();
      }
      await goBack();
      expect([shows("Unlock the drawing to leave."), isHome()]).toEqual([true, false]);
      await press("Unlock", "Unlock");
      await goBack();
      expect(isHome()).toBe(true);
    });
  }

  test("stays, with an error, when unlocking cannot be saved", async () => {
    storage.isFull = true;
    await press("Unlock", "Unlock");
    expect(shows(/could not be saved/)).toBe(true);
    expect(holds()).toEqual({ camera: true, screen: true });
  });
});

test("the overlay hides, cannot be moved unseen, and returns at its opacity", async () => {
  const opacity = () => getAnimatedStyle(screen.getByTestId("overlay", { includeHiddenElements: true })).opacity;
  await startTracing();
  await press("Hide overlay");
  expect(opacity()).toBe(0);
  await dragOnStage({ x: 200, y: 400 }, { x: 100, y: 300 });
  expect(await alignment()).toMatchObject({ tx: 0, ty: 0 });
  await press("Show overlay");
  expect(opacity()).toBe(0.5);
});

test("the tilt is read, and a phone with no sensor and no torch offers neither", async () => {
  await startTracing();
  act(() => sensor.rest(25, 3));
  expect([hasControl("Tilt 25°"), hasControl("Torch")]).toEqual([true, true]);

  camera.hasTorch = false;
  sensor.isAvailable = false;
  await press("All drawings");
  await openTile();
  expect([hasControl("Tilt unavailable"), hasControl("Torch")]).toEqual([true, false]);
});

describe("without camera permission", () => {
  test("Grant asks again", async () => {
    Object.assign(camera, { permission: "not-determined", answer: "not-determined" });
    await startTracing();
    expect([shows(CAMERA_PAGE), camera.prompts]).toEqual([true, 1]);
    camera.answer = "authorized";
    await press("Grant");
    expect([shows(CAMERA_PAGE), camera.isRunning]).toEqual([false, true]);
  });

  test("a refusal leads to the settings, and the camera starts on return from them", async () => {
    Object.assign(camera, { permission: "not-determined", answer: "denied" });
    await startTracing();
    await press("Open settings");
    expect(openSettings).toHaveBeenCalledTimes(1);
    await setAppState("background");
    camera.permission = "authorized";
    await setAppState("active");
    expect([shows(CAMERA_PAGE), camera.isRunning]).toEqual([false, true]);
  });

  test("Back leads home", async () => {
    camera.permission = "denied";
    await startTracing();
    await press("Back");
    expect(isHome()).toBe(true);
  });
});

test("a lesson keeps its angle through six steps and a force-close, and its yaw wraps", async () => {
  const guide = () => {
    const paths = screen.getByTestId("head-guide", { includeHiddenElements: true }).findAllByType(Path);
    return paths.map(({ props }) => props.jestAnimatedProps.value.d).join();
  };
  function turnDial(degrees) {
    // From far outside, so that the dial's size does not matter.
    const at = (radians) => ({ x: 1e6 * Math.cos(radians), y: 1e6 * Math.sin(radians) });
    return drag(control("Yaw"), at(0), at((degrees * Math.PI) / 180));
  }

  await launch();
  await press("Lessons");
  await tapHastily("Woman’s head");
  await press("Next", "Next", "Next");
  await turnDial(-40);
  expect(control("Yaw")).toHaveAccessibilityValue({ now: 350 });
  const before = guide();
  await turnDial(20);
  expect(control("Yaw")).toHaveAccessibilityValue({ now: 10 });
  expect(guide()).not.toBe(before);

  await slideToEnd("Pitch", "min");
  await press("Back", "Next", "Next", "Next");
  await forceCloseAndReopen();
  await openTile();
  expect([shows("Finished"), hasControl("Next")]).toEqual([true, false]);
  expect(await onlyDrawing()).toMatchObject({
    drawing: { source: "lesson", lessonId: "woman", imagePath: null },
    lesson: { step: 6, yaw: 10, pitch: -60 },
  });
});
