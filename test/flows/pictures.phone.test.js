import {
  control,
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
  tiles,
} from "./artist";
import {
  expectNoStrayFile,
  forceCloseAndReopen,
  launch,
  loseFile,
  onlyDrawing,
  setAppState,
  storage,
  storedDrawings,
  stripPicture,
  unfinished,
  wait,
} from "./phone";
import { double as disk, File, Paths } from "expo-file-system";
import { double as picker } from "expo-image-picker";
import { openSettings } from "expo-linking";
import { Buffer } from "node:buffer";
import { Platform } from "react-native";
import { createRenderer } from "../../src/imaging/renderer";

jest.mock("../../src/imaging/renderer", () => ({
  createRenderer: jest.fn(jest.requireActual("../../src/imaging/renderer").createRenderer),
}));

const DAMAGED = "That file is damaged or is not a picture. Choose another one.";
const MISSING = "Photo missing — pick again";

const firstHalf = (bytes) => bytes.slice(0, bytes.length / 2);
const damageFile = (path) => disk.put(new File(Paths.document, path).uri, "not a picture any more");

function pngThatClaims(width, height) {
  const png = Buffer.from(stripPicture("png"));
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  return png;
}

describe("the gallery", () => {
  afterEach(expectNoStrayFile);

  test("when denied, offers the settings and makes no drawing", async () => {
    picker.access = "none";
    await launch();
    await press("New from gallery", "Open settings");
    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(await storedDrawings()).toEqual([]);
  });

  test("when cancelled, leaves the empty list", async () => {
    picker.choice = null;
    await launch();
    await press("New from gallery");
    expect(shows("No drawings yet") && isHome()).toBe(true);
  });

  test.each([
    ["an empty file", () => new Uint8Array(), DAMAGED],
    ["a cut-off JPEG", () => stripPicture("jpeg").slice(0, -40), DAMAGED],
    ["a cut-off PNG", () => firstHalf(stripPicture("png")), DAMAGED],
    ["a text file", () => Buffer.from("Eggs, milk and a 2B pencil"), DAMAGED],
    ["256 megapixels", () => pngThatClaims(16_000, 16_000), "That picture is above the limit of 250 megapixels."],
  ])("refuses %s, and then takes a good picture", async (_, file, message) => {
    picker.choice = file();
    await launch();
    await press("New from gallery");
    expect(shows(message)).toBe(true);
    expect(await storedDrawings()).toEqual([]);
    await expectNoStrayFile();

    picker.choice = stripPicture("png");
    await press("New from gallery");
    expect((await onlyDrawing()).drawing).toMatchObject({ source: "gallery", title: "Drawing 1" });
    expect(shows(message)).toBe(false);
  });

  test("opens once on a double tap, as Trace does on one of Next", async () => {
    await launch();
    await tapHastily("New from gallery");
    await tapHastily("Next");
    expect(hasControl("Lock")).toBe(true);
    await press("All drawings");
    expect([picker.timesOpened, tiles().length]).toEqual([1, 1]);
  });

  test("finishes an import that the artist has walked away from, and leaves them where they are", async () => {
    await launch();
    storage.ready = unfinished();
    await press("New from gallery");
    expect(shows("Copying the picture…")).toBe(true);
    await press("Settings");
    await storage.ready.finish();
    expect(hasControl("Grid size")).toBe(true);
    await press("Back");
    expect(tiles()).toHaveLength(1);
  });

  test("takes up a pick during which Android killed the app", async () => {
    picker.pendingChoice = stripPicture("jpeg");
    await launch();
    expect(hasControl("Pencil")).toBe(Platform.OS === "android");
  });

  test("says so when storage is full, and makes no drawing", async () => {
    await launch();
    storage.isFull = true;
    await press("New from gallery");
    expect(shows(/could not be saved/) && isHome()).toBe(true);
    expect(await storedDrawings()).toEqual([]);
  });
});

describe("a practice figure", () => {
  afterEach(expectNoStrayFile);

  test("is drawn in pencil once, and reopens with no pencil pass", async () => {
    await launch();
    await press("Practice figures");
    await tapHastily("Pear");
    await press("Pencil");
    await slideToEnd("Detail", "max");
    await press("Next");
    const { drawing, edit, cache } = await onlyDrawing();
    expect(drawing).toMatchObject({ source: "figure", figureId: "pear", title: "Pear" });
    expect(edit).toMatchObject({ pencil: true, detail: 100 });
    expect(cache.ink.size.width).toBe(3072);
    // The full-size render took over Edit's analysis.
    expect(createRenderer).toHaveBeenCalledTimes(1);

    createRenderer.mockClear();
    await press("All drawings");
    await openTile();
    await forceCloseAndReopen();
    await openTile();
    await press("Show photo", "Show pencil");
    expect(createRenderer).not.toHaveBeenCalled();
  });

  test("left while it is being made opens nothing", async () => {
    await launch();
    await press("Practice figures");
    storage.ready = unfinished();
    await press("Cat", "Back");
    await storage.ready.finish();
    expect(isHome()).toBe(true);
    expect(tiles()).toHaveLength(1);
  });

  test("is copied again when its file is lost", async () => {
    await launch();
    await press("Practice figures", "Cat", "Back");
    await loseFile((await onlyDrawing()).drawing.imagePath);
    await openTile();
    expect(hasControl("Lock")).toBe(true);
  });
});

describe("a render", () => {
  async function startRender() {
    await launch();
    await press("New from gallery", "Pencil");
    tap("Next");
    for (let step = 0; step < 20 && !hasControl("All drawings"); step++) await wait(0.25);
    expect(shows("Preparing the picture…")).toBe(true);
    expect((await onlyDrawing()).cache.ink).toBe(null);
  }

  afterEach(expectNoStrayFile);

  test("left midway is made later, for the thumbnail", async () => {
    await startRender();
    await press("All drawings");
    expect(isHome()).toBe(true);
    expect((await onlyDrawing()).drawing.thumbPath).toMatch(/\.png$/);
  });

  test("waits while the app is in the background, where iOS would draw nothing", async () => {
    await startRender();
    await setAppState("background");
    expect((await onlyDrawing()).cache.ink).toBe(null);
    await setAppState("active");
    expect((await onlyDrawing()).cache.ink).not.toBe(null);
  });

  test("whose drawing is deleted midway leaves nothing", async () => {
    const rendering = unfinished();
    createRenderer.mockImplementationOnce((source) => {
      const renderer = createRenderer(source);
      return { ...renderer, renderFile: (edit) => rendering.then(() => renderer.renderFile(edit)) };
    });
    await startRender();
    await press("All drawings");
    expect((await onlyDrawing()).cache.ink).toBe(null);
    await press("Drawing options", "Delete", "Delete");
    await rendering.finish();
    expect(await storedDrawings()).toEqual([]);
  });

  test("that cannot be stored says so, and can be tried again", async () => {
    await launch();
    await press("New from gallery", "Crop", "Mirror");
    storage.isFull = true;
    await press("Next");
    expect(shows("The picture could not be prepared")).toBe(true);
    storage.isFull = false;
    await press("Try again");
    expect(hasControl("Lock")).toBe(true);
  });

  test("that is damaged is made again", async () => {
    await launch();
    await press("New from gallery", "Crop", "Mirror", "Next", "All drawings");
    const { path } = (await onlyDrawing()).cache.photo;
    damageFile(path);
    await openTile();
    expect(hasControl("Lock")).toBe(true);
    expect((await onlyDrawing()).cache.photo.path).not.toBe(path);
  });
});

test("an edit that cannot be saved says so, and the controls go back", async () => {
  await launch();
  await press("New from gallery");
  const before = await onlyDrawing();
  storage.isFull = true;
  await press("Pencil");
  await slideToEnd("Brightness", "max");
  expect(shows(/could not be saved/)).toBe(true);
  expect(control("Pencil")).not.toBeChecked();
  expect(control("Brightness")).toHaveAccessibilityValue({ now: 0 });
  expect(await onlyDrawing()).toEqual(before);
});

test("Edit's Reset can be undone", async () => {
  await launch();
  await press("New from gallery", "Crop", "Mirror", "Square");
  const { edit } = await onlyDrawing();
  await press("Reset");
  expect((await onlyDrawing()).edit).toMatchObject({ mirrored: false, crop: { w: 1, h: 1 } });
  await press("Undo");
  expect((await onlyDrawing()).edit).toEqual(edit);
});

test("a drawing whose thumbnail is lost opens though storage is full", async () => {
  await startTracing();
  await press("All drawings");
  await loseFile((await onlyDrawing()).drawing.thumbPath);
  storage.isFull = true;
  await openTile();
  expect(hasControl("Lock")).toBe(true);
});

test.each([
  ["lost", ({ imagePath }) => loseFile(imagePath)],
  ["damaged, with its thumbnail lost", ({ imagePath, thumbPath }) => damageFile(imagePath) && loseFile(thumbPath)],
])("a photo that is %s is picked again, and keeps its alignment", async (_, spoil) => {
  await startTracing();
  await dragOnStage({ x: 200, y: 400 }, { x: 240, y: 330 });
  await press("Grid");
  const { drawing, alignment } = await onlyDrawing();
  await spoil(drawing);
  await forceCloseAndReopen();
  await openTile();
  expect(shows(MISSING)).toBe(true);

  picker.choice = new Uint8Array();
  await press("Pick again");
  expect([shows(DAMAGED), shows(MISSING)]).toEqual([true, true]);

  picker.choice = stripPicture("jpeg");
  await tapHastily("Pick again");
  expect(hasControl("Lock")).toBe(true);
  expect((await onlyDrawing()).alignment).toEqual(alignment);
  await press("All drawings");
  await expectNoStrayFile();
});
