import { Buffer } from "node:buffer";
import { expect, test } from "@playwright/test";
import { importInPage, openBlankPage } from "./support/deviceCode.mjs";

const hex = (text) => Buffer.from(text.replaceAll(" ", ""), "hex");

/** A picture whose left half is `colour`, with nothing on the right. */
async function paint(
  page,
  { width = 64, height = 32, type = "image/jpeg", colour = "#f00", colorSpace = "srgb" } = {},
) {
  const run = async ({ width, height, type, colour, colorSpace }) => {
    const context = new OffscreenCanvas(width, height).getContext("2d", { colorSpace });
    context.fillStyle = colour;
    context.fillRect(0, 0, width / 2, height);
    return [...new Uint8Array(await (await context.canvas.convertToBlob({ type })).arrayBuffer())];
  };
  return Buffer.from(await page.evaluate(run, { width, height, type, colour, colorSpace }));
}

/** Runs in the page. Adds the stored values of the top left and bottom right pixels, with no profile applied. */
async function describePicture({ bytes, ...picture }) {
  const bitmap = await createImageBitmap(new Blob([bytes]), { colorSpaceConversion: "none" });
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext("2d");
  context.drawImage(bitmap, 0, 0);
  const pixel = (x, y) => [...context.getImageData(x, y, 1, 1).data];
  const hasExif = new TextDecoder().decode(bytes).includes("Exif");
  return { ...picture, hasExif, first: pixel(0, 0), last: pixel(bitmap.width - 1, bitmap.height - 1) };
}

async function importFile(page, buffer) {
  const choosing = page.waitForEvent("filechooser");
  const result = page.evaluate(async () => {
    const { describePicture, pictures } = window;
    const importing = pictures.importPicture(await pictures.pickPicture());
    return importing.then(describePicture, ({ code, values }) => ({ code, values }));
  });
  await (await choosing).setFiles({ name: "né 🎨", mimeType: "application/octet-stream", buffer });
  return result;
}

const near = (colour) => colour.map((level) => expect.closeTo(level, -0.8));

test.beforeEach(async ({ page }) => {
  await openBlankPage(page);
  await importInPage(page, "pictures", ["./pictures/picker", "./pictures/importPicture", "./pictures/makeThumbnail"]);
  await page.addScriptTag({ content: String(describePicture) });
});

test("a photo with no extension comes in upright and without its EXIF", async ({ page }) => {
  const jpeg = await paint(page);
  const turnClockwise = hex("ffe10022 457869660000 4d4d002a00000008 0001 011200030000000100060000 00000000");
  const picture = await importFile(page, Buffer.concat([jpeg.subarray(0, 2), turnClockwise, jpeg.subarray(2)]));
  expect(picture).toMatchObject({ extension: "jpg", width: 32, height: 64, hasExif: false });
  expect([picture.first, picture.last]).toEqual([near([255, 0, 0, 255]), near([0, 0, 0, 255])]);
});

test("a Display P3 photo is stored as sRGB", async ({ page }) => {
  const picture = await importFile(page, await paint(page, { colour: "rgb(220 60 40)", colorSpace: "display-p3" }));
  expect(picture.first).toEqual(near([220, 60, 40, 255]));
});

test("a transparent panorama is shrunk and stays transparent", async ({ page }) => {
  const picture = await importFile(page, await paint(page, { width: 12000, height: 1000, type: "image/png" }));
  expect(picture).toMatchObject({
    extension: "png",
    width: 4096,
    height: 341,
    first: [255, 0, 0, 255],
    last: [0, 0, 0, 0],
  });
});

test("a cut-off file is refused, and HEIC by name", async ({ page }) => {
  expect(await importFile(page, (await paint(page)).subarray(0, -8))).toMatchObject({ code: "unreadablePicture" });
  const boxes = [
    "00000010 66747970 68656963 00000000",
    "00000030 6d657461 00000000 00000024 69707270 0000001c 6970636f 00000014 69737065 00000000 00000010 00000010",
    "0000000c 6d646174 00000000",
  ];
  expect(await importFile(page, hex(boxes.join("")))).toEqual({
    code: "unsupportedFormat",
    values: { format: "HEIC" },
  });
});

test("closing the file chooser picks nothing", async ({ page }) => {
  const choosing = page.waitForEvent("filechooser");
  const picked = page.evaluate(() => window.pictures.pickPicture());
  await (await choosing).element().dispatchEvent("cancel");
  expect(await picked).toBeNull();
  await expect(page.locator("input")).toHaveCount(0);
});

test("a thumbnail keeps transparency and every thin line", async ({ page }) => {
  const alphas = await page.evaluate(async () => {
    const size = { width: 3000, height: 60 };
    const context = new OffscreenCanvas(size.width, size.height).getContext("2d");
    for (let x = 50; x < size.width; x += 101) context.fillRect(x, 0, 1, size.height);
    const uri = URL.createObjectURL(await context.canvas.convertToBlob());
    const { bytes, width } = await window.pictures.makeThumbnail(uri, { ...size, extension: "png" });
    context.reset();
    context.drawImage(await createImageBitmap(new Blob([bytes])), 0, 0);
    return [...context.getImageData(0, 5, width, 1).data].filter((_, index) => index % 4 === 3);
  });
  expect(alphas).toHaveLength(480);
  const row = alphas.map((alpha) => (alpha > 10 ? "|" : " ")).join("");
  expect(row.trim().split(/ +/)).toHaveLength(30);
});
