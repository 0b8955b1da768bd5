/** A browser encodes in the app's own page. */
export const VideoEncoderHost = () => null;

export function createEncoder() {
  // Loaded on demand, to keep mediabunny out of start-up.
  const loading = import("./mp4Encoder").then(({ createMp4Encoder }) => createMp4Encoder());
  return {
    start: async (format) => (await loading).start(format),
    addFrame: async (jpeg) => (await loading).addFrame(jpeg),
    finish: async () => (await loading).finish(),
    close: () =>
      loading.then(
        (encoder) => encoder.close(),
        () => {},
      ),
  };
}
