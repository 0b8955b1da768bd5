import { Buffer } from "node:buffer";
import { Skia } from "@shopify/react-native-skia";
import { double as assets } from "expo-asset";
import { double as disk, File, Paths } from "expo-file-system";
import { double as manipulator } from "expo-image-manipulator";
import { double as picker } from "expo-image-picker";
import { PNG } from "pngjs";
import { Platform } from "react-native";
import { decode, paintPicture } from "../../../test/doubles/shared/nativeImage";
import { importPicture, makeThumbnail, pendingPicture, pickPicture, readBundledPicture } from ".";

const photo = (width, height) => paintPicture({ width, height, format: "jpeg" });
const pixelAt = ({ rgba, width }, x, y) => [...rgba.subarray((y * width + x) * 4, (y * width + x + 1) * 4)];

const WIDE = { width: 5000, height: 2 };
const hex = (text) => Buffer.from(text.replaceAll(" ", ""), "hex");

function animatedPng(still) {
  const oneFrameForEver = hex("00000008 6163544c 00000001 00000000 b42de9a0");
  return Buffer.concat([still.slice(0, 33), oneFrameForEver, still.slice(33)]);
}

function animatedWebp(still, { width, height }) {
  const uint24 = (value) => Buffer.from([value, value >> 8, value >> 16]);
  const chunk = (name, ...parts) =>
    Buffer.concat([Buffer.from(name), uint24(Buffer.concat(parts).length), hex("00"), ...parts]);
  const size = [uint24(width - 1), uint24(height - 1)];
  const frame = chunk(
    "ANMF",
    hex("000000 000000"),
    ...size,
    hex("640000 00"),
    still.slice(Buffer.from(still).indexOf("VP8 ")),
  );
  const header = [chunk("VP8X", hex("02000000"), ...size), chunk("ANIM", hex("00000000 0000"))];
  return chunk("RIFF", Buffer.from("WEBP"), ...header, frame, frame);
}

async function pickAndImport(choice) {
  picker.choice = choice;
  return importPicture(await pickPicture());
}

beforeEach(() => [assets, disk, manipulator, picker].forEach((double) => double.reset()));
afterEach(() => expect(manipulator.liveObjectCount()).toBe(0));

describe("picking", () => {
  test("is refused without permission, before the picker opens", async () => {
    picker.access = "none";
    await expect(pickPicture()).rejects.toMatchObject({ code: "galleryDenied" });
    expect(picker.timesOpened).toBe(0);
  });

  test("works with limited access", async () => {
    picker.access = "limited";
    expect(await pickPicture()).not.toBeNull();
  });

  test("gives null on cancel", async () => {
    picker.choice = null;
    expect(await pickPicture()).toBeNull();
  });

  test("explains a picture that the system cannot hand over", async () => {
    picker.choice = new Error("Failed to read picked image");
    await expect(pickPicture()).rejects.toMatchObject({ code: "unreadablePicture" });
  });

  test("survives Android killing the app, once", async () => {
    picker.pendingChoice = photo(8, 6);
    const asset = await pendingPicture();
    expect(asset && (await importPicture(asset)).width).toBe(Platform.OS === "android" ? 8 : null);
    expect(await pendingPicture()).toBeNull();
  });

  test("a copy that was never imported is gone after the next start", async () => {
    await pickPicture();
    await pendingPicture();
    expect(disk.files()).toEqual({});
  });
});

describe("importing", () => {
  afterEach(() => expect(Object.keys(disk.files()).filter((uri) => uri.startsWith(Paths.cache.uri))).toEqual([]));

  test.each([
    [1, 1, 1, 1],
    [64, 48, 64, 48],
    [6000, 30, 4096, 20],
    [30, 6000, 20, 4096],
  ])("%i × %i comes in as a JPEG of %i × %i", async (sourceWidth, sourceHeight, width, height) => {
    const picture = await pickAndImport(photo(sourceWidth, sourceHeight));
    expect(picture).toMatchObject({ extension: "jpg", width, height });
    expect(decode(picture.bytes)).toMatchObject({ width, height });
  });

  test("turns a photo upright and drops its EXIF", async () => {
    const redOnTheLeft = paintPicture({ width: 64, height: 32, format: "jpeg" }, (x) => [x < 32 ? 255 : 0, 0, 0, 255]);
    const turnClockwise = "ffe10022 457869660000 4d4d002a00000008 0001 011200030000000100060000 00000000";
    const exif = hex(turnClockwise);
    const picture = await pickAndImport(Buffer.concat([redOnTheLeft.slice(0, 2), exif, redOnTheLeft.slice(2)]));
    expect(picture).toMatchObject({ width: 32, height: 64 });
    expect(pixelAt(decode(picture.bytes), 28, 4)[0]).toBeGreaterThan(240);
    expect(Buffer.from(picture.bytes).includes("Exif")).toBe(false);
  });

  test.each([
    ["jpeg", 255],
    ["png", 255],
    ["png", 200],
  ])("stores a Display P3 %s with alpha %i in sRGB", async (format, alpha) => {
    const picture = await pickAndImport(
      paintPicture({ width: 8, height: 8, format, isP3: true }, () => [200, 80, 60, alpha]),
    );
    const stored = decode(picture.bytes);
    expect(stored.isP3).toBe(false);
    expect(pixelAt(stored, 4, 4)).toEqual([216, 69, 50, alpha].map((value) => expect.closeTo(value, -0.8)));
  });

  test("converts colours with an image's own description, since on phones a copy has no colour space", async () => {
    const image = Object.getPrototypeOf(Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(photo(8, 8))));
    const [describes, reads] = ["getImageInfo", "readPixels"].map((method) => jest.spyOn(image, method));
    await pickAndImport(photo(8, 8));
    expect(reads.mock.calls[0][2]).toBe(describes.mock.results[0].value);
    [describes, reads].forEach((spy) => spy.mockRestore());
  });

  test("keeps transparency", async () => {
    const picture = await pickAndImport(paintPicture({ width: 8, height: 8 }, (x) => [0, 0, 0, x < 4 ? 0 : 255]));
    expect(picture.extension).toBe("png");
    expect([0, 7].map((x) => pixelAt(decode(picture.bytes), x, 0)[3])).toEqual([0, 255]);
  });

  test.each([
    ["GIF", Buffer.from("47494638396188130200800000000000ffffff2c00000000010001000002024401003b", "hex")],
    ["PNG", animatedPng(paintPicture(WIDE))],
    ["WebP", animatedWebp(paintPicture({ ...WIDE, format: "webp" }), WIDE)],
  ])("takes an animated %s that is wider than the limit", async (_, bytes) => {
    expect(await pickAndImport(bytes)).toMatchObject({ extension: "png", width: 4096, height: 2 });
  });

  test("never deletes the user's own file", async () => {
    const uri = disk.put(new File(Paths.document, "picture").uri, photo(8, 8));
    await pickAndImport(uri);
    expect(new File(uri).exists).toBe(true);
  });

  test.each([
    ["an empty file", new Uint8Array()],
    ["text", Buffer.from("Not a picture, whatever its name says")],
    ["a cut-off JPEG", photo(64, 64).slice(0, -10)],
    ["a cut-off PNG", paintPicture({ width: 64, height: 64 }).slice(0, -20)],
  ])("refuses %s", async (_, bytes) => {
    await expect(pickAndImport(bytes)).rejects.toMatchObject({ code: "unreadablePicture" });
  });

  test("refuses more than 250 MP from the header alone", async () => {
    const bytes = PNG.sync.write(new PNG({ width: 1, height: 1 }));
    bytes.writeUInt32BE(20000, 16);
    bytes.writeUInt32BE(12501, 20);
    await expect(pickAndImport(bytes)).rejects.toMatchObject({ code: "pictureTooLarge", values: { limit: 250 } });
  });

  test("names a format that the phone cannot decode", async () => {
    const photoshop = Buffer.from("38425053000100000000000000030000001000000010", "hex");
    await expect(pickAndImport(photoshop)).rejects.toMatchObject({
      code: "unsupportedFormat",
      values: { format: "PSD" },
    });
  });

  test("does not blame the picture for a full disk", async () => {
    disk.beforeWrite = ({ operation }) => {
      if (operation === "write") throw new Error("No space left");
    };
    await expect(pickAndImport(photo(8, 8))).rejects.toThrow("No space left");
  });
});

test("a thumbnail keeps transparency and every thin line", async () => {
  const size = { width: 3000, height: 60 };
  const lines = paintPicture(size, (x) => [0, 0, 0, x % 101 === 50 ? 255 : 0]);
  const uri = disk.put(new File(Paths.document, "pencil.png").uri, lines);
  const thumbnail = await makeThumbnail(uri, { ...size, extension: "png" });

  expect(thumbnail).toMatchObject({ extension: "png", width: 480, height: 10 });
  const pixels = decode(thumbnail.bytes);
  const row = Array.from({ length: 480 }, (_, x) => (pixelAt(pixels, x, 5)[3] > 10 ? "|" : " ")).join("");
  expect(row.trim().split(/ +/)).toHaveLength(30);
  expect(Object.keys(disk.files())).toEqual([uri]);
});

test.each([
  ["png", paintPicture({ width: 4, height: 4 })],
  ["jpg", photo(4, 4)],
])("a bundled %s is read in a release build", async (extension, bytes) => {
  assets.bundled.set(7, bytes);
  const picture = await readBundledPicture(7);
  expect([picture.extension, ...picture.bytes]).toEqual([extension, ...bytes]);
});
