import { AlphaType, Skia } from "@shopify/react-native-skia";
import { decodeImage } from "./decodeImage";
import { DEFAULT_EDIT } from "./editSettings";
import { createRenderer } from "./renderer";
import { makePicture, mean, pixelsOf, previewOf } from "./testPictures";

const edited = (settings) => ({ ...DEFAULT_EDIT, ...settings });
const fileOf = (picture, settings, options) => createRenderer(picture).renderFile(edited(settings), options);
const decoded = (file) => pixelsOf(decodeImage(file.bytes));
const stripes = (x) => (x % 128 < 64 ? 60 : 200);

describe("photo", () => {
  // Each pixel's colour says where it came from. The crop keeps columns 2 to 5 and rows 1 to 2.
  const labelled = () => makePicture(8, 4, (x, y) => [10 * x, 10 * y, 0, 255]);
  const crop = { x: 0.25, y: 0.25, w: 0.5, h: 0.5 };

  test.each([
    [0, false, [4, 2], [2, 1], [5, 1]],
    [90, false, [2, 4], [2, 2], [2, 1]],
    [180, false, [4, 2], [5, 2], [2, 2]],
    [270, false, [2, 4], [5, 1], [5, 2]],
    [0, true, [4, 2], [5, 1], [2, 1]],
    [90, true, [2, 4], [2, 1], [2, 2]],
  ])("is cropped, turned by %i° and then mirrored: %s", async (rotation, mirrored, size, topLeft, topRight) => {
    const pixels = decoded(await fileOf(labelled(), { crop, rotation, mirrored }));
    const originOf = (x) =>
      pixels
        .colourAt(x, 0)
        .slice(0, 2)
        .map((value) => value / 10);
    expect([pixels.width, pixels.height]).toEqual(size);
    expect([originOf(0), originOf(pixels.width - 1)]).toEqual([topLeft, topRight]);
  });

  test("follows brightness and contrast, and keeps transparency", () => {
    const picture = makePicture(1024, 2, (x) => (x < 512 ? 80 : [0, 0, 0, 0]));
    const greyWith = (settings) => previewOf(picture, settings).colourAt(9, 0)[0];
    expect(greyWith({})).toBe(80);
    expect(greyWith({ brightness: 40 })).toBe(131);
    expect(greyWith({ contrast: 100 })).toBe(9);
    expect(previewOf(picture, { brightness: 100 }).inkAt(900, 0)).toBe(0);
  });

  test("is a JPEG when opaque, whole across tiles, and never enlarged", async () => {
    const file = await fileOf(makePicture(2200, 8, stripes, AlphaType.Opaque), {}, { longSide: 4096 });
    expect(file).toMatchObject({ extension: "jpg", width: 2200, height: 8 });
    const pixels = decoded(file);
    [30, 1000, 1030, 2140].forEach((x) => expect(Math.abs(pixels.colourAt(x, 4)[0] - stripes(x))).toBeLessThan(4));
  });
});

describe("pencil file", () => {
  test("is large black ink on a clear ground, with rising progress", async () => {
    const progress = [];
    const file = await fileOf(makePicture(512, 8, stripes), { pencil: true }, { onProgress: (p) => progress.push(p) });
    expect(file).toMatchObject({ extension: "png", width: 3072, height: 48 });
    expect(progress.length).toBeGreaterThan(3);
    expect(progress).toEqual([...progress].sort());
    expect(progress.at(-1)).toBe(1);

    const pixels = decoded(file);
    expect(mean(pixels.inkIn(2674, 2682))).toBeGreaterThan(0.5);
    expect(pixels.colourAt(2680, 20).slice(0, 3)).toEqual([0, 0, 0]);
    expect(pixels.inkAt(2880, 20)).toBe(0);
  });

  test.each([
    ["aborted", ({ controller }) => controller.abort()],
    ["disposed of", ({ renderer }) => renderer.dispose()],
  ])("stops when %s", async (_, stop) => {
    const [controller, renderer] = [new AbortController(), createRenderer(makePicture(512, 4, stripes))];
    const onProgress = (progress) => progress > 0 && stop({ controller, renderer });
    const pending = renderer.renderFile(edited({ pencil: true }), { signal: controller.signal, onProgress });
    await expect(pending).rejects.toMatchObject({ name: "AbortError" });
  });

  test("is not disturbed by previews of other settings meanwhile", async () => {
    const picture = makePicture(1024, 8, stripes);
    const renderer = createRenderer(picture);
    const onProgress = () => renderer.preview(edited({ pencil: true, mirrored: true, detail: 0 })).dispose();
    const disturbed = await renderer.renderFile(edited({ pencil: true }), { onProgress });
    expect(disturbed.bytes).toEqual((await fileOf(picture, { pencil: true })).bytes);
  });
});

test.each(["sketch", "outline"])("%s draws a crop one pixel thin", (lineStyle) => {
  const crop = { x: 0.5, y: 0, w: 0.0001, h: 1 };
  const drawing = previewOf(
    makePicture(4, 4, () => 90),
    { pencil: true, lineStyle, shading: "tones", crop },
  );
  expect([drawing.width, drawing.height]).toEqual([1, 1024]);
  expect(mean(drawing.inkIn(0, 1))).toBe(0);
});

test.each(["sketch", "outline"])("a change of strength in %s redraws only the last pass", (lineStyle) => {
  const renderer = createRenderer(makePicture(1024, 8, stripes));
  const edit = edited({ pencil: true, lineStyle, shading: "hatch" });
  renderer.preview(edit);
  const passes = jest.spyOn(Object.getPrototypeOf(Skia.Surface.Make(1, 1)), "makeImageSnapshot");
  renderer.preview({ ...edit, strength: 80 });
  expect(passes).toHaveBeenCalledTimes(1);
  passes.mockRestore();
});

test("bytes that are no picture are refused with a readable error", () => {
  expect(() => decodeImage(new Uint8Array([1, 2, 3]))).toThrow(expect.objectContaining({ code: "unreadablePicture" }));
});
