import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { double as picker } from "expo-image-picker";
import { double as screenLock } from "expo-keep-awake";
import { openSettings } from "expo-linking";
import "react-native-gesture-handler/jestSetup";
import { double as camera } from "react-native-vision-camera";
import { App } from "../App";
import { repository } from "../src/storage/repository";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));

jest.mock("expo-crypto", () => ({ getRandomValues: (bytes) => require("node:crypto").randomFillSync(bytes) }));

const SOON = { timeout: 30_000 };
const SCREEN = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } };

async function press(...names) {
  for (const name of names) fireEvent.press(await screen.findByRole("button", { name }, SOON));
}

/** Jest has no layout, so every view that asks is given the screen's size. */
function layOut() {
  const asking = screen.UNSAFE_root.findAll((node) => typeof node.type === "string" && node.props.onLayout);
  asking.forEach((node) => fireEvent(node, "layout", { ...SCREEN, persist() {} }));
}

const stored = async () => (await repository.listDrawings()).records[0];

beforeEach(() => picker.reset());

test("check 2: gallery denied", async () => {
  picker.access = "none";
  render(<App />);
  await press("New from gallery", "Open settings");
  expect(openSettings).toHaveBeenCalled();
  expect((await repository.listDrawings()).records).toEqual([]);
  expect(await repository.listFolders()).toEqual([]);
});

test("a picked photo is traced, locked, recorded and unlocked through the phone's files", async () => {
  render(<App />);
  await press("New from gallery", "Next");
  await waitFor(() => {
    layOut();
    expect(camera.isRunning).toBe(true);
  }, SOON);
  layOut();

  await press("Torch", "Lock");
  await waitFor(() => expect([camera.isLocked, screenLock.isAwake]).toEqual([true, true]), SOON);
  await press("Record");
  await waitFor(async () => expect((await stored()).timelapse.frameCount).toBeGreaterThan(0), SOON);
  await press("Stop", "Unlock", "Unlock");
  await waitFor(() => expect([camera.isLocked, screenLock.isAwake]).toEqual([false, false]), SOON);
  expect(await stored()).toMatchObject({ alignment: { locked: false }, timelapse: { state: "finished" } });
});
