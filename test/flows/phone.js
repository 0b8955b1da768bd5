// The phone around the app. Its clock moves only in `wait`, so a slow machine changes no outcome.
import AsyncStorage from "@react-native-async-storage/async-storage";
import "@testing-library/react-native/dont-cleanup-after-each";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { double as assets } from "expo-asset";
import { double as disk } from "expo-file-system";
import { double as manipulator } from "expo-image-manipulator";
import { double as picker } from "expo-image-picker";
import { double as screenLock } from "expo-keep-awake";
import { double as library } from "expo-media-library";
import { double as sensor } from "expo-sensors";
import { double as sharing } from "expo-sharing";
import { format } from "node:util";
import { AppState, View } from "react-native";
import "react-native-gesture-handler/jestSetup";
import { double as camera } from "react-native-vision-camera";
import { double as webView } from "react-native-webview";
import { App } from "../../App";
import { FIGURES } from "../../assets/figures";
import { useDrawings } from "../../src/state/drawingsStore";
import { useNotices } from "../../src/state/notices";
import { useSettings } from "../../src/state/settings";
import { repository } from "../../src/storage/repository";
import { paintPicture } from "../doubles/shared/nativeImage";
import { filesOf } from "../filesOf";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("expo-crypto", () => ({ getRandomValues: (bytes) => require("node:crypto").randomFillSync(bytes) }));

export const SCREEN = { width: 390, height: 844 };
const STEP_MILLISECONDS = 50;
const MOMENT_MILLISECONDS = 600;

/** A striped strip, since CanvasKit's CPU takes long over a whole picture. */
export const stripPicture = (format) =>
  paintPicture({ width: 256, height: 4, format }, (x) => (x % 32 < 16 ? [200, 60, 40, 255] : [240, 235, 225, 255]));

// Metro numbers its assets, where Jest's stand-ins are objects.
FIGURES.forEach((figure, index) => (figure.assetPath = index + 1));

const appStateListeners = new Set();
const laidOut = new WeakSet();
let complaints;

export const storage = {
  /** While true, every write of a row or a file throws. */
  isFull: false,
  /** Rows are written once this resolves. */
  ready: null,
};

function requireRoom() {
  if (storage.isFull) throw new Error("No space left on device");
}

for (const name of ["setItem", "removeItem"]) {
  const write = AsyncStorage[name];
  AsyncStorage[name] = async (...args) => {
    await storage.ready;
    requireRoom();
    return write(...args);
  };
}

AppState.addEventListener = (type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

/** Jest has no layout, so every view that asks is given the screen's size. */
function layOut() {
  const isNew = (node) => typeof node.type === "string" && node.props.onLayout && !laidOut.has(node);
  for (const node of screen.UNSAFE_root.findAll(isNew)) {
    laidOut.add(node);
    fireEvent(node, "layout", { nativeEvent: { layout: { x: 0, y: 0, ...SCREEN } }, persist() {} });
  }
}

/** Lets time pass: by default, as much as lies between two deliberate taps. */
export async function wait(milliseconds = MOMENT_MILLISECONDS) {
  for (let left = milliseconds; left > 0; left -= STEP_MILLISECONDS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(left, STEP_MILLISECONDS)));
    await act(async () => layOut());
  }
}

/** A promise that keeps a native call waiting until its `finish()`. */
export function unfinished() {
  let resolve;
  const promise = new Promise((resolver) => (resolve = resolver));
  async function finish() {
    await act(async () => resolve());
    await wait();
  }
  return Object.assign(promise, { finish });
}

export async function setAppState(state) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await wait();
}

export async function launch() {
  [useDrawings, useNotices, useSettings].forEach((store) => store.setState(store.getInitialState(), true));
  render(<App />, { wrapper: View });
  await wait();
}

/** Ends the app as a kill does: nothing that it writes on its way out is stored. */
async function kill() {
  storage.isFull = true;
  screen.update(null);
  await wait();
  storage.isFull = false;
}

export async function forceCloseAndReopen() {
  await kill();
  await launch();
}

export const storedDrawings = async () => (await repository.listDrawings()).records;

export async function onlyDrawing() {
  const records = await storedDrawings();
  expect(records).toHaveLength(1);
  return records[0];
}

export const loseFile = (path) => repository.files.remove(path);

/** The disk holds every file that a drawing names, and no other but the bundled pictures and an exported video. */
export async function expectNoStrayFile() {
  const records = await storedDrawings();
  const onDisk = Object.keys(disk.files()).filter((uri) => !/\/bundle\/|\/ExponentAsset-|\/exports\//.test(uri));
  expect(onDisk.map((uri) => uri.replace(/^.*\/documents\//, "")).sort()).toEqual(records.flatMap(filesOf).sort());
  expect((await repository.listFolders()).sort()).toEqual(records.map(({ drawing }) => drawing.id).sort());
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  [assets, camera, disk, library, manipulator, picker, screenLock, sensor, sharing, webView].forEach((double) =>
    double.reset(),
  );
  Object.assign(storage, { isFull: false, ready: null });
  await AsyncStorage.clear();
  disk.beforeWrite = ({ operation }) => operation === "delete" || requireRoom();
  picker.choice = stripPicture("jpeg");
  FIGURES.forEach(({ assetPath }) => assets.bundled.set(assetPath, picker.choice));
  AppState.currentState = "active";

  complaints = [];
  for (const level of ["error", "warn"]) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
  }
});

// Jest itself fails a test on an unhandled rejection.
afterEach(async () => {
  await kill();
  expect(complaints).toEqual([]);
  expect({
    cameraIsRunning: camera.isRunning,
    screenIsAwake: screenLock.isAwake,
    sensorListeners: sensor.listenerCount,
    nativeImages: camera.undisposed + manipulator.liveObjectCount(),
    openFiles: disk.openHandleCount(),
  }).toEqual({ cameraIsRunning: false, screenIsAwake: false, sensorListeners: 0, nativeImages: 0, openFiles: 0 });
});
