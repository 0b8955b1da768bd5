import { Mp4OutputFormat, Output, Quality, StreamTarget, VideoSample, VideoSampleSource } from "mediabunny";

// Constrained Baseline is the profile that every phone encodes and plays. Level 4 allows 1280 × 1280.
const H264 = { codec: "avc", fullCodecString: "avc1.42e028" };
const BITS_PER_PIXEL = 0.2;

/**
 * An H.264 encoder over WebCodecs, for the browser and for the page that phones load.
 * Each step resolves with the parts of the file that are ready, as `{ position, bytes }`.
 */
export function createMp4Encoder() {
  const parts = [];
  const sink = new WritableStream({ write: ({ position, data }) => void parts.push({ position, bytes: data }) });
  // Reserving room puts the index first, so the video plays while it is still arriving.
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: "reserve" }), target: new StreamTarget(sink) });
  let source;
  let format;
  let framesAdded = 0;

  return {
    async start(videoFormat) {
      format = videoFormat;
      const { width, height, fps, frameCount } = format;
      const quality = new Quality({ bitrate: Math.ceil(width * height * fps * BITS_PER_PIXEL) });
      source = new VideoSampleSource({ ...H264, quality });
      output.addVideoTrack(source, { frameRate: fps, maximumPacketCount: frameCount });
      await output.start();
      return parts.splice(0);
    },

    async addFrame(jpeg) {
      const { width, height, fps } = format;
      const bitmap = await createImageBitmap(new Blob([jpeg]), { resizeWidth: width, resizeHeight: height });
      const sample = new VideoSample(bitmap, { timestamp: framesAdded++ / fps, duration: 1 / fps });
      try {
        await source.add(sample);
      } finally {
        sample.close();
        bitmap.close();
      }
      return parts.splice(0);
    },

    async finish() {
      await output.finalize();
      return parts.splice(0);
    },

    close() {
      if (output.state === "started") output.cancel().catch(() => {});
    },
  };
}
