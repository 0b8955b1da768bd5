// What is too heavy for CanvasKit's CPU in Jest: the image pipeline at full size, on WebGL.
import { spawnSync } from "node:child_process";
import { readFile, writeFile } from "node:fs/promises";
import { expect, test } from "@playwright/test";
import { PNG } from "pngjs";
import { loadImaging } from "../scripts/pencil/harness.mjs";

test.describe.configure({ timeout: 180_000 });

/** The share of one drawing's ink that has ink of the other within a pixel. */
function shareMatched(ink, other, width) {
  const neighbours = [-width, 0, width].flatMap((row) => [row - 1, row, row + 1]);
  const lines = [...ink.keys()].filter((pixel) => ink[pixel] >= 64);
  expect(lines.length).toBeGreaterThan(5000);
  return lines.filter((pixel) => neighbours.some((offset) => other[pixel + offset] >= 64)).length / lines.length;
}

/** Alpha averaged over squares of `factor` pixels. */
function inkOf(base64, factor) {
  const { width, height, data } = PNG.sync.read(Buffer.from(base64, "base64"));
  const ink = new Float32Array((width * height) / factor ** 2);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const [column, row] = [Math.floor((pixel % width) / factor), Math.floor(pixel / width / factor)];
    ink[(row * width) / factor + column] += data[4 * pixel + 3] / factor ** 2;
  }
  return ink;
}

for (const lineStyle of ["sketch", "outline"]) {
  test(`${lineStyle} at 4096 px is the preview's drawing`, async ({ page }) => {
    await loadImaging(page);
    const { preview, file } = await page.evaluate(async (lineStyle) => {
      const { createRenderer, DEFAULT_EDIT, imageOfCanvas, paintScene } = globalThis.imaging;
      const renderer = createRenderer(imageOfCanvas(paintScene(4096, 3072)));
      const edit = { ...DEFAULT_EDIT, pencil: true, lineStyle };
      const { bytes } = await renderer.renderFile(edit, { longSide: 4096 });
      const file = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
      return { preview: renderer.preview(edit).encodeToBase64(), file };
    }, lineStyle);
    const [small, large] = [inkOf(preview, 1), inkOf(file, 4)];
    expect(shareMatched(small, large, 1024)).toBeGreaterThanOrEqual(0.9);
    expect(shareMatched(large, small, 1024)).toBeGreaterThanOrEqual(0.9);
  });

  test(`${lineStyle} leaks nothing and stays under 256 MiB at 4096 px`, async ({ page }) => {
    await loadImaging(page);
    const { before, after, peak, handlesLeft } = await page.evaluate((lineStyle) => {
      const { imageOfCanvas, measureMemory, paintScene } = globalThis.imaging;
      const source = imageOfCanvas(paintScene(4096, 4096));
      return measureMemory(source, { lineStyle, shading: "tones" }, { changes: 8, longSide: 4096 });
    }, lineStyle);
    expect(after.handles).toBe(before.handles);
    expect(handlesLeft).toBe(0);
    expect(peak).toBeLessThan(256);
  });
}

test("fifty renderers of a one-pixel picture share one WebGL context", async ({ page }) => {
  await loadImaging(page);
  const contexts = await page.evaluate(() => {
    const { CanvasKit, imaging } = globalThis;
    const source = imaging.imageOfCanvas(imaging.paintScene(1, 1));
    const { GetWebGLContext } = CanvasKit;
    let count = 0;
    CanvasKit.GetWebGLContext = (...values) => ++count && GetWebGLContext.apply(CanvasKit, values);
    for (let visit = 0; visit < 50; visit++) {
      const renderer = imaging.createRenderer(source);
      renderer.preview({ ...imaging.DEFAULT_EDIT, pencil: visit === 0, lineStyle: "outline" }).dispose();
      renderer.dispose();
    }
    return count;
  });
  expect(contexts).toBe(1);
});

test("the pencil command draws what it can and reports the rest", async () => {
  const path = (name) => test.info().outputPath(name);
  const picture = new PNG({ width: 200, height: 100 });
  picture.data.forEach((_, at) => (picture.data[at] = at % 4 === 3 || (at >> 2) % 200 >= 100 ? 255 : 40));
  await writeFile(path("edge.png"), PNG.sync.write(picture));
  await writeFile(path("notes.jpg"), "not a picture");
  const env = { ...process.env, INIT_CWD: path("") };
  const pencil = (...values) => spawnSync("node", ["scripts/pencil.mjs", ...values], { env, encoding: "utf8" });

  const refused = pencil("--out", "drawn", "--detail", "101", "edge.png");
  expect([refused.status, refused.stderr]).toEqual([2, expect.stringContaining("--detail takes")]);

  const partial = pencil("--out", "drawn", "--size", "400", "notes.jpg", "edge.png");
  expect([partial.status, partial.stderr]).toEqual([1, expect.stringContaining("notes.jpg: not a picture")]);
  const { width, height, data } = PNG.sync.read(await readFile(path("drawn/edge.png")));
  expect([width, height]).toEqual([400, 200]);
  expect([...data.subarray(0, 4)]).toEqual([255, 255, 255, 255]);
  expect(data[4 * (100 * width + 198)]).toBeLessThan(100);
});
