import { Buffer } from "node:buffer";
import { act, render, screen } from "@testing-library/react-native";
import { double as disk } from "expo-file-system";
import { double as keepAwake } from "expo-keep-awake";
import { double as library } from "expo-media-library";
import { double as sharing } from "expo-sharing";
import { double as webView } from "react-native-webview";
import { clearExports, encodeVideo, requestGalleryAccess, saveVideoToGallery, shareVideo, VideoEncoderHost } from ".";

const frame = (index) => Uint8Array.from({ length: 20_000 }, (_, offset) => (offset * 7 + index) % 256);
const openPage = () => [...webView.pages][0];

/** Runs an export to its end, with `atSecondFrame` called in the middle. Resolves with `{ video }` or `{ error }`. */
async function runExport({ atSecondFrame, ...options } = {}) {
  async function readFrame(index) {
    if (index === 1) await atSecondFrame?.();
    return frame(index);
  }
  let outcome;
  await act(async () => {
    encodeVideo({ name: "Cat", frameCount: 4, width: 64, height: 48, fps: 10, readFrame, ...options }).then(
      (video) => (outcome = { video }),
      (error) => (outcome = { error }),
    );
  });
  while (!outcome) await act(() => jest.advanceTimersByTimeAsync(1000));
  return outcome;
}

beforeEach(() => {
  jest.useFakeTimers();
  [disk, library, sharing, webView].forEach((double) => double.reset());
  render(<VideoEncoderHost />);
});

afterEach(() => {
  expect(webView.pages.size).toBe(0);
  expect(disk.openHandleCount()).toBe(0);
  expect(keepAwake.isAwake).toBe(false);
});

test("an export writes each part at its position, and reaches the gallery", async () => {
  const onProgress = jest.fn();
  await requestGalleryAccess();
  const { video } = await runExport({ name: "../Mum's [cat] 猫!", onProgress });
  await saveVideoToGallery(video);

  const header = Buffer.from("placeholder of 4 frames".padEnd(32));
  const [{ bytes, ...saved }] = library.gallery;
  expect(saved).toEqual({ name: "Mum’s cat 猫.mp4", isVideo: true });
  expect(Buffer.concat([header, ...[0, 1, 2, 3].map(frame)]).equals(bytes)).toBe(true);
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  expect(library.requests).toEqual([{ writeOnly: true }]);
});

test("a video is shared as an MP4", async () => {
  await shareVideo((await runExport()).video);
  expect(sharing.shared).toMatchObject([{ name: "Cat.mp4", mimeType: "video/mp4" }]);
});

test("a refused gallery is explained", async () => {
  library.access = "none";
  await expect(requestGalleryAccess()).rejects.toMatchObject({ code: "galleryExportDenied" });
});

test("only the latest export is kept, until it is cleared", async () => {
  await runExport({ name: "First" });
  const { video } = await runExport({ name: "Second" });
  expect(Object.keys(disk.files())).toEqual([video.uri]);
  await clearExports();
  expect(disk.files()).toEqual({});
});

test("the screen stays awake during an export", async () => {
  let wasAwake;
  await runExport({ atSecondFrame: () => (wasAwake = keepAwake.isAwake) });
  expect(wasAwake).toBe(true);
});

test("the page may not navigate", async () => {
  let props;
  await runExport({ atSecondFrame: () => ({ props } = openPage()) });
  expect(props.onShouldStartLoadWithRequest({ url: "https://example.invalid/" })).toBe(false);
});

describe("an export that ends early leaves no file", () => {
  afterEach(() => expect(disk.files()).toEqual({}));

  test("when cancelled, even while the page is silent", async () => {
    const controller = new AbortController();
    function atSecondFrame() {
      webView.isSilent = true;
      setTimeout(() => controller.abort(), 1000);
    }
    expect(await runExport({ signal: controller.signal, atSecondFrame })).toEqual({ video: null });
  });

  test("when cancelled before it starts", async () => {
    const controller = new AbortController();
    controller.abort();
    expect(await runExport({ signal: controller.signal })).toEqual({ video: null });
  });

  test("when its recording is deleted", async () => {
    expect(await runExport({ atSecondFrame: () => void clearExports() })).toEqual({ video: null });
  });

  test.each([
    ["the phone has no encoder", () => (webView.canEncode = false)],
    ["the page's process dies between frames", () => openPage().killProcess()],
    ["the page's process dies during a frame", () => (webView.isSilent = setTimeout(openPage().killProcess, 1000))],
    ["the page stops answering", () => (webView.isSilent = true)],
    ["the viewer is closed", () => screen.unmount()],
  ])("when %s", async (_, atSecondFrame) => {
    expect((await runExport({ atSecondFrame })).error).toMatchObject({ code: "cannotEncode" });
  });

  test("when the page never loads", async () => {
    webView.isSilent = true;
    expect((await runExport()).error).toMatchObject({ code: "cannotEncode" });
  });

  test("when a frame cannot be read", async () => {
    const missing = new Error("No such file");
    expect(await runExport({ atSecondFrame: () => Promise.reject(missing) })).toEqual({ error: missing });
  });

  test("when the disk is full", async () => {
    const full = new Error("No space left");
    disk.beforeWrite = ({ operation }) => {
      if (operation === "write") throw full;
    };
    expect(await runExport()).toEqual({ error: full });
  });
});
