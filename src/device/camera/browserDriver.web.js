import { STILL_QUALITY_PERCENT, stillSize } from "./still";

const MODES = ["focusMode", "exposureMode", "whiteBalanceMode"];
// A browser does not say when it has focused.
const FOCUS_MS = 1000;

/** The calls of a showing picture: a video with its track, or the demo desk's image with none. */
export function browserDriver({ element, width, height, track }) {
  const capabilities = track?.getCapabilities() ?? {};
  const lockable = MODES.filter((name) => ["manual", "continuous"].every((mode) => capabilities[name]?.includes(mode)));

  async function setModes(mode) {
    const modes = Object.fromEntries(lockable.map((name) => [name, mode]));
    if (lockable.length > 0) await track.applyConstraints({ advanced: [modes] });
  }

  return {
    frameAspect: width / height,
    hasTorch: capabilities.torch === true,
    isDemo: !track,
    async focus() {
      if (lockable.length > 0) await new Promise((resolve) => setTimeout(resolve, FOCUS_MS));
    },
    hold: () => setModes("manual"),
    release: () => setModes("continuous"),
    setTorch: (torch) => track.applyConstraints({ advanced: [{ torch }] }),
    async takeStill() {
      const size = stillSize(width, height);
      const canvas = new OffscreenCanvas(size.width, size.height);
      canvas.getContext("2d").drawImage(element, 0, 0, size.width, size.height);
      const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: STILL_QUALITY_PERCENT / 100 });
      return new Uint8Array(await jpeg.arrayBuffer());
    },
  };
}
