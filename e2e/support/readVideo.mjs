import { Buffer } from "node:buffer";
import { importInPage } from "./deviceCode.mjs";

async function decodeInPage(base64) {
  const { BufferSource, CanvasSink, Input, MP4 } = window.mediabunny;
  const source = new BufferSource(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)));
  const track = await new Input({ source, formats: [MP4] }).getPrimaryVideoTrack();
  const centres = [];
  let size;
  for await (const { canvas } of new CanvasSink(track, { poolSize: 1 }).canvases()) {
    size = { width: canvas.width, height: canvas.height };
    const { data } = canvas.getContext("2d").getImageData(size.width / 2, size.height / 2, 1, 1);
    centres.push([...data.subarray(0, 3)]);
  }
  const fps = Math.round((1000 * centres.length) / (await track.computeDuration())) / 1000;
  return { summary: { codec: track.codec, frames: centres.length, fps, ...size }, centres };
}

async function decode(page, bytes) {
  await importInPage(page, "mediabunny", ["mediabunny"]);
  return page.evaluate(decodeInPage, Buffer.from(bytes).toString("base64"));
}

/** Decodes every frame of an MP4, on a localhost page. Gives `{ codec, frames, fps, width, height }`; H.264 is "avc". */
export const readVideo = async (page, bytes) => (await decode(page, bytes)).summary;

/** The `[r, g, b]` at the centre of each frame. */
export const readCentreColours = async (page, bytes) => (await decode(page, bytes)).centres;
