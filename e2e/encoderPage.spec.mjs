import { Buffer } from "node:buffer";
import { readFile } from "node:fs/promises";
import { expect, test } from "@playwright/test";
import { importInPage, openBlankPage } from "./support/deviceCode.mjs";
import { exportThroughEncoderPage } from "./support/encoderPageHost.mjs";
import { readCentreColours, readVideo } from "./support/readVideo.mjs";

const FORMAT = { width: 912, height: 1280, fps: 10 };
const COLOURS = Array.from({ length: 23 }, (_, index) => [20 + 10 * index, 240 - 10 * index, index % 2 ? 60 : 180]);
const TOLERANCE = 4;

/** One JPEG for each colour, as an array of its bytes. */
function paintFrames(page, colours, { width, height }) {
  const paint = async ([colour, width, height]) => {
    const context = new OffscreenCanvas(width, height).getContext("2d");
    context.fillStyle = `rgb(${colour})`;
    context.fillRect(0, 0, width, height);
    const blob = await context.canvas.convertToBlob({ type: "image/jpeg" });
    return [...new Uint8Array(await blob.arrayBuffer())];
  };
  return Promise.all(colours.map((colour) => page.evaluate(paint, [colour, width, height])));
}

async function expectVideo(page, bytes, colours, format) {
  expect(await readVideo(page, bytes)).toEqual({ codec: "avc", frames: colours.length, ...format });
  const errors = (await readCentreColours(page, bytes)).flat().map((level, index) => level - colours.flat()[index]);
  expect(Math.max(...errors.map(Math.abs))).toBeLessThanOrEqual(TOLERANCE);
}

async function exportAsPhone(webView, frames, format, messageTarget) {
  let video = Buffer.alloc(0);
  function write(position, bytes) {
    video = Buffer.concat([video], Math.max(video.length, position + bytes.length));
    video.set(bytes, position);
  }
  const readFrame = async (index) => Uint8Array.from(frames[index]);
  await exportThroughEncoderPage(
    webView,
    { write },
    { ...format, frameCount: frames.length, readFrame },
    messageTarget,
  );
  return video;
}

test.beforeEach(({ page }) => openBlankPage(page));

test.describe("the page that phones load", () => {
  for (const [platform, messageTarget] of Object.entries({ iOS: "window", Android: "document" })) {
    test(`encodes every frame in order with ${platform}'s messages, and requests nothing`, async ({
      page,
      context,
    }) => {
      const webView = await context.newPage();
      const requests = [];
      webView.on("request", (request) => requests.push(request.url()));
      const video = await exportAsPhone(webView, await paintFrames(page, COLOURS, FORMAT), FORMAT, messageTarget);
      await expectVideo(page, video, COLOURS, FORMAT);
      expect(requests).toEqual([webView.url()]);
    });
  }

  test("encodes a single frame of the largest size", async ({ page, context }) => {
    const [colours, format] = [COLOURS.slice(0, 1), { ...FORMAT, width: 1280 }];
    const video = await exportAsPhone(await context.newPage(), await paintFrames(page, colours, format), format);
    await expectVideo(page, video, colours, format);
  });

  test("says so in a WebView without an encoder", async ({ page, context }) => {
    const webView = await context.newPage();
    await webView.addInitScript("delete window.VideoEncoder");
    const exporting = exportAsPhone(webView, await paintFrames(page, COLOURS, FORMAT), FORMAT);
    await expect(exporting).rejects.toMatchObject({ code: "cannotEncode" });
  });
});

test.describe("the browser's own export", () => {
  async function exportAndSave([frames, format, cancelAt]) {
    const controller = new AbortController();
    async function readFrame(index) {
      if (index === cancelAt) controller.abort();
      return Uint8Array.from(frames[index]);
    }
    const recording = { name: "../猫 <b>", ...format, frameCount: frames.length, readFrame };
    const video = await window.video.encodeVideo({ ...recording, signal: controller.signal });
    if (video) await window.video.saveVideoToGallery(video);
    return video;
  }

  const storedFiles = async () => Array.fromAsync((await navigator.storage.getDirectory()).keys());

  test.beforeEach(({ page }) => importInPage(page, "video", ["./video"]));

  test("downloads every frame in order, and is cleared afterwards", async ({ page }) => {
    const downloading = page.waitForEvent("download");
    const video = await page.evaluate(exportAndSave, [await paintFrames(page, COLOURS, FORMAT), FORMAT]);
    expect(video.name).toBe("猫 b.mp4");
    await expectVideo(page, await readFile(await (await downloading).path()), COLOURS, FORMAT);
    await page.evaluate(() => window.video.clearExports());
    expect(await page.evaluate(storedFiles)).toEqual([]);
  });

  test("leaves no file when it is cancelled", async ({ page }) => {
    expect(await page.evaluate(exportAndSave, [await paintFrames(page, COLOURS, FORMAT), FORMAT, 15])).toBeNull();
    expect(await page.evaluate(storedFiles)).toEqual([]);
  });
});
