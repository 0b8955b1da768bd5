import { hasControl, isHome, openTile, press, recordOneFrame, shows, startTracing, tap, tapHastily } from "./artist";
import {
  expectNoStrayFile,
  forceCloseAndReopen,
  loseFile,
  onlyDrawing,
  setAppState,
  storage,
  unfinished,
  wait,
} from "./phone";
import { double as disk, Paths } from "expo-file-system";
import { double as screenLock } from "expo-keep-awake";
import { Asset, double as library } from "expo-media-library";
import { double as sharing } from "expo-sharing";
import { Buffer } from "node:buffer";
import { double as camera } from "react-native-vision-camera";
import { double as webView } from "react-native-webview";
import { framePath } from "../../src/storage/paths";

const INTERVAL_MILLISECONDS = 5000;

const timelapse = async () => (await onlyDrawing()).timelapse;
const exportedFiles = () => Object.keys(disk.files()).filter((uri) => uri.includes("/exports/"));
const framesIn = ({ bytes }) => Number(Buffer.from(bytes).toString("latin1", 0, 32).match(/\d+/));
const showsNotice = () => shows(/could not|gallery\./);

afterEach(expectNoStrayFile);

describe("recording", () => {
  beforeEach(() => startTracing().then(() => press("Lock")));

  test("takes a frame an interval, and pauses in the background and while unlocked", async () => {
    await press("Record");
    await wait(INTERVAL_MILLISECONDS);
    expect(await timelapse()).toMatchObject({ state: "recording", frameCount: 2 });

    await setAppState("background");
    await wait(INTERVAL_MILLISECONDS);
    expect(await timelapse()).toMatchObject({ state: "paused", frameCount: 2 });
    await setAppState("active");
    await wait(INTERVAL_MILLISECONDS);
    expect(await timelapse()).toMatchObject({ state: "recording", frameCount: 3 });

    await press("Unlock", "Unlock");
    await wait(INTERVAL_MILLISECONDS);
    expect(await timelapse()).toMatchObject({ state: "paused", frameCount: 3 });
    await press("Lock", "Stop");
    expect(shows("Timelapse saved: 3 frames")).toBe(true);
    expect(await timelapse()).toMatchObject({ state: "finished", frameCount: 3 });
    expect(camera.shutterSounds).toBe(0);
  });

  test("goes on after a look at Edit or the viewer, but not once it is deleted", async () => {
    await press("Record", "Unlock", "Unlock", "Edit", "Next", "Timelapse", "Back");
    expect(shows("Recording is paused until you lock again.")).toBe(true);
    await press("Lock");
    await wait(INTERVAL_MILLISECONDS);
    expect(await timelapse()).toMatchObject({ state: "recording", frameCount: 2 });

    await press("Show controls", "Timelapse", "Delete recording", "Delete", "Lock");
    await wait(INTERVAL_MILLISECONDS);
    expect(await timelapse()).toMatchObject({ state: "idle", frameCount: 0 });
  });

  test("starts on a double tap, and stops on another", async () => {
    await tapHastily("Record");
    expect(await timelapse()).toMatchObject({ state: "recording", frameCount: 1 });
    await tapHastily("Stop");
    expect(await timelapse()).toMatchObject({ state: "finished", frameCount: 1 });
  });

  test("keeps its frames through a force-close, and waits for a new start", async () => {
    await press("Record");
    await forceCloseAndReopen();
    await openTile();
    await wait(INTERVAL_MILLISECONDS);
    expect(hasControl("Record")).toBe(true);
    expect(await timelapse()).toMatchObject({ state: "paused", frameCount: 1 });
  });

  test.each([
    ["leaves", () => press("Unlock", "Unlock", "All drawings")],
    ["goes to the background", () => setAppState("background")],
  ])("drops a still that arrives after the artist %s", async (_, leave) => {
    const capture = unfinished();
    camera.whileCapturing = () => capture;
    await press("Record");
    await leave();
    await capture.finish();
    expect(await timelapse()).toMatchObject({ state: "paused", frameCount: 0 });
    expect(showsNotice()).toBe(false);
  });

  test("counts a frame that is still being written when it stops", async () => {
    await press("Record");
    storage.ready = unfinished();
    await wait(INTERVAL_MILLISECONDS);
    await press("Stop");
    await storage.ready.finish();
    expect(shows("Timelapse saved: 2 frames")).toBe(true);
  });

  test("does not start below 200 MB of free storage", async () => {
    Paths.availableDiskSpace = 199e6;
    await press("Record");
    expect(shows("Recording needs at least 200 MB of free storage.")).toBe(true);
    expect(await timelapse()).toMatchObject({ state: "idle", frameCount: 0 });
  });

  test("stops and says why when a frame cannot be saved", async () => {
    await press("Record");
    storage.isFull = true;
    await wait(INTERVAL_MILLISECONDS);
    expect(shows(/^Recording stopped because a frame could not be saved/)).toBe(true);
    expect([hasControl("Record"), (await timelapse()).frameCount]).toEqual([true, 1]);
  });
});

describe("the viewer", () => {
  beforeEach(() => recordOneFrame().then(() => press("Timelapse")));

  test("exports one video on a double tap, and shares one on another", async () => {
    expect([shows("1 frame · 0.1 s"), camera.isRunning]).toEqual([true, false]);
    const saving = unfinished();
    const { create } = Asset;
    jest.spyOn(Asset, "create").mockImplementation((uri) => saving.then(() => create(uri)));
    await tapHastily("Export to gallery");
    await saving.finish();
    expect(shows("The video is in your gallery.")).toBe(true);
    expect(library.gallery.map((video) => [video.name, video.isVideo, framesIn(video)])).toEqual([
      ["Drawing 1.mp4", true, 1],
    ]);

    sharing.sheetClosed = unfinished();
    await tapHastily("Share");
    await sharing.sheetClosed.finish();
    expect(sharing.shared).toMatchObject([{ name: "Drawing 1.mp4", mimeType: "video/mp4" }]);
  });

  test("explains a refused gallery, and makes no video", async () => {
    library.access = "none";
    await press("Export to gallery");
    expect([shows(/^To save the video, allow/), hasControl("Open settings")]).toEqual([true, true]);
    expect([library.gallery, exportedFiles()]).toEqual([[], []]);
  });

  test.each(["Cancel", "Back"])("drops an export on %s, and says nothing", async (exit) => {
    webView.isSilent = true;
    await press("Export to gallery");
    expect([shows("Making the video…"), exportedFiles().length]).toEqual([true, 1]);
    await press(exit);
    expect([library.gallery, exportedFiles()]).toEqual([[], []]);
    expect([shows("Making the video…"), showsNotice(), screenLock.isAwake]).toEqual([false, false, false]);
  });

  test("starts no export once it has been left with the permission unanswered", async () => {
    tap("Export to gallery");
    await press("Back");
    expect([library.gallery, exportedFiles(), screenLock.isAwake]).toEqual([[], [], false]);
  });

  test("deletes the recording and its video on a double tap, and goes back one screen", async () => {
    await press("Share", "Delete recording");
    await tapHastily("Delete");
    expect([hasControl("Lock"), hasControl("Timelapse"), isHome()]).toEqual([true, false, false]);
    expect(await timelapse()).toMatchObject({ state: "idle", frameCount: 0 });
    expect(exportedFiles()).toEqual([]);
  });

  test("left while it deletes goes no further back", async () => {
    storage.ready = unfinished();
    await press("Delete recording", "Delete", "Back");
    await storage.ready.finish();
    expect([hasControl("Lock"), hasControl("Timelapse")]).toEqual([true, false]);
  });

  test("keeps a recording that cannot be deleted, and says so", async () => {
    storage.isFull = true;
    await press("Delete recording", "Delete");
    expect([shows(/could not be saved/), hasControl("Share")]).toEqual([true, true]);
    expect((await timelapse()).frameCount).toBe(1);
  });
});

test("a recording that has lost a frame is exported without it", async () => {
  await startTracing();
  await press("Lock", "Record");
  await wait(INTERVAL_MILLISECONDS);
  await press("Stop", "Unlock", "Unlock", "All drawings");
  await loseFile(framePath((await timelapse()).frameDir, 0));
  await press("Timelapse", "Share");
  expect(sharing.shared.map(framesIn)).toEqual([1]);
  await press("Delete recording", "Delete");
});
