import {
  control,
  dragOnStage,
  startTracing,
  hasControl,
  isHome,
  openTile,
  press,
  recordOneFrame,
  shows,
  slideToEnd,
  tapHastily,
  tiles,
} from "./artist";
import {
  expectNoStrayFile,
  forceCloseAndReopen,
  launch,
  onlyDrawing,
  storage,
  storedDrawings,
  unfinished,
  wait,
} from "./phone";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { double as sharing } from "expo-sharing";
import ja from "../../src/i18n/locales/ja.json";

async function rename(title) {
  fireEvent(tiles()[0], "longPress");
  await press("Rename");
  fireEvent.changeText(control("Title"), title);
  await press("Save");
}

async function startWithOneDrawing() {
  await launch();
  await press("New from gallery", "Back");
}

test("the drawing that was edited last comes first, and a double tap opens it once", async () => {
  const titles = () => tiles().map((tile) => tile.props.accessibilityLabel.split(",")[0]);
  await startWithOneDrawing();
  await press("Practice figures", "Tulip", "Back");
  expect(titles()).toEqual(["Tulip", "Drawing 1"]);

  await tapHastily(/^Drawing 1,/);
  await press("Grid", "All drawings");
  expect(isHome()).toBe(true);
  expect(titles()).toEqual(["Drawing 1", "Tulip"]);
});

test("a tap on a second tile while the first opens leaves each its own alignment", async () => {
  await startTracing();
  await dragOnStage({ x: 200, y: 400 }, { x: 260, y: 400 });
  await press("All drawings", "Practice figures", "Tulip", "Next");
  await dragOnStage({ x: 200, y: 400 }, { x: 140, y: 400 });
  await press("All drawings");
  const shifts = async () => (await storedDrawings()).map(({ alignment }) => alignment.tx);
  const before = await shifts();

  const [first, second] = tiles();
  fireEvent.press(first);
  await wait(100);
  fireEvent.press(second);
  await wait();
  await press("Lock");
  expect(await shifts()).toEqual(before);
});

test("a damaged row and an unknown language hide nothing else", async () => {
  await startWithOneDrawing();
  await AsyncStorage.setItem("drawing:broken", '{"version":1,"draw');
  await AsyncStorage.setItem("settings", '{"version":1,"language":"no such language","gridCells":7}');
  await forceCloseAndReopen();
  expect([tiles().length, shows("Damaged")]).toEqual([1, true]);
  await press("Settings");
  expect(control("Follow the system")).toBeChecked();
  expect(control("Grid size")).toHaveAccessibilityValue({ now: 7 });
});

describe("a title", () => {
  test("stays text in the list, in the question before deleting and in the video's name", async () => {
    await recordOneFrame();
    await press("All drawings");
    for (const title of ["../x", "<b>", "{{a}}", "{{title}} $t(common.back) $&"]) {
      await rename(title);
      expect(shows(title)).toBe(true);
      await press("Drawing options", "Delete");
      expect(shows(`Delete “${title}”?`)).toBe(true);
      await press("Cancel", "Timelapse", "Share", "Back");
      expect((await onlyDrawing()).drawing.title).toBe(title);
    }
    expect(sharing.shared.map(({ name }) => name)).toEqual(["x.mp4", "b.mp4", "a.mp4", "title t(common.back).mp4"]);
    await expectNoStrayFile();
  });

  test("has 1 to 60 characters, and an emoji is one", async () => {
    await startWithOneDrawing();
    for (const title of ["  ", "x".repeat(61)]) {
      await rename(title);
      expect(shows("A title needs 1 to 60 characters.")).toBe(true);
      await press("Cancel");
    }
    await rename("🎨".repeat(60));
    expect((await onlyDrawing()).drawing.title).toBe("🎨".repeat(60));
  });

  test("that cannot be saved stays in its field, beside the error", async () => {
    await startWithOneDrawing();
    storage.isFull = true;
    await rename("Grandma");
    expect(shows(/could not be saved/)).toBe(true);
    expect(control("Title")).toHaveDisplayValue("Grandma");
    expect((await onlyDrawing()).drawing.title).toBe("Drawing 1");
  });
});

describe("deleting", () => {
  afterEach(expectNoStrayFile);

  test("asks first and then takes one drawing with its frames, even on double taps", async () => {
    await recordOneFrame();
    await press("All drawings", "Practice figures", "Tulip", "Back");
    fireEvent(tiles()[1], "longPress");
    await tapHastily("Delete");
    expect(await storedDrawings()).toHaveLength(2);
    await tapHastily("Delete");
    expect(tiles()).toHaveLength(1);
    expect((await onlyDrawing()).drawing.title).toBe("Tulip");
  });

  test("that ends while the drawing is open leads home", async () => {
    await startWithOneDrawing();
    storage.ready = unfinished();
    await press("Drawing options", "Delete", "Delete", "Cancel");
    await openTile();
    await storage.ready.finish();
    expect([isHome(), shows("No drawings yet")]).toEqual([true, true]);
  });

  test("that fails says so, and keeps the drawing", async () => {
    await startWithOneDrawing();
    storage.isFull = true;
    await press("Drawing options", "Delete", "Delete");
    expect(shows(/could not be saved/)).toBe(true);
    await press("Cancel");
    await openTile();
    expect(hasControl("Lock")).toBe(true);
  });
});

describe("settings", () => {
  test("outlast a force-close, and reach a new drawing and its recording", async () => {
    await launch();
    await press("Settings");
    await slideToEnd("Default opacity", "max");
    await slideToEnd("Grid size", "max");
    await slideToEnd("Timelapse interval", "min");
    await forceCloseAndReopen();
    await press("Settings");
    expect(control("Grid size")).toHaveAccessibilityValue({ now: 12 });

    await press("Back", "New from gallery", "Next", "Lock", "Record");
    await wait(2000);
    expect(await onlyDrawing()).toMatchObject({
      alignment: { opacity: 100 },
      timelapse: { intervalSec: 1, frameCount: 3 },
    });
  });

  test("turn every label Japanese, until the system's language is chosen again", async () => {
    const latinTexts = () => screen.queryAllByText(/[a-z]{3}/i).map((text) => text.props.children);
    await launch();
    await press("Settings", "日本語", ja.common.back);
    expect([shows(ja.home.empty), latinTexts()]).toEqual([true, []]);

    await forceCloseAndReopen();
    for (const name of [ja.home.gallery, ja.common.next, ja.trace.leave]) {
      await press(name);
      expect(latinTexts()).toEqual([]);
    }
    await press(ja.settings.title, ja.settings.systemLanguage, "Back");
    expect(isHome()).toBe(true);
  });

  test("that cannot be saved say so, and stay as they were", async () => {
    await launch();
    await press("Settings");
    storage.isFull = true;
    await press("Español");
    expect(shows(/could not be saved/)).toBe(true);
    expect(control("Follow the system")).toBeChecked();
  });
});
