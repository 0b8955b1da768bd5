import { createEncoder } from "./encoder";
import { createExportFile, removeExportFiles } from "./exportFile";
import { videoFileName } from "./videoFileName";
import { writeVideo } from "./writeVideo";

let latest = { controller: new AbortController(), ended: Promise.resolve() };

/** There is one export file, so each job cancels the one before it and waits for that to clear up. */
function takeOver(job) {
  latest.controller.abort();
  const controller = new AbortController();
  const result = latest.ended.then(removeExportFiles).then(() => job(controller));
  latest = { controller, ended: result.catch(() => {}) };
  return result;
}

/** Removes the last exported file, and cancels an export that is under way. */
export const clearExports = () => takeOver(() => {});

/** Encodes JPEG frames to a temporary MP4. Resolves with the video, or with null when `signal` cancels it. */
export function encodeVideo({ name, signal, ...recording }) {
  return takeOver(async (controller) => {
    const cancel = () => controller.abort();
    if (signal?.aborted) cancel();
    signal?.addEventListener("abort", cancel);
    let file;
    try {
      file = await createExportFile(videoFileName(name));
      await writeVideo(createEncoder(), file, { ...recording, signal: controller.signal });
      return await file.finish();
    } catch (error) {
      await file?.abandon();
      await removeExportFiles();
      if (controller.signal.aborted) return null;
      throw error;
    } finally {
      signal?.removeEventListener("abort", cancel);
    }
  });
}
