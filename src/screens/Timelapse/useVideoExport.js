import { useEffect, useRef, useState } from "react";
import { useTask } from "../../components/useTask";
import { requestGalleryAccess, SAVES_BY_DOWNLOAD, saveVideoToGallery, shareVideo } from "../../device/video";
import { showToast } from "../../state/notices";
import { encodeRecording } from "../../state/timelapse";

export function useVideoExport(id) {
  const { run, isBusy } = useTask();
  const [progress, setProgress] = useState(null);
  const exporting = useRef(null);
  const cancel = () => exporting.current?.abort();
  useEffect(() => cancel, []);

  /** Leaving cancels the task from its start, since it may wait for a permission before it encodes. */
  const start = (task) =>
    run(() => {
      exporting.current = new AbortController();
      return task(exporting.current.signal);
    }, "exportFailed");

  /** Null if it is cancelled. */
  function encode(signal) {
    setProgress(0);
    const onProgress = (share) => setProgress(Math.floor(share * 100) / 100);
    return encodeRecording(id, { onProgress, signal }).finally(() => setProgress(null));
  }

  async function saveToGallery(signal) {
    await requestGalleryAccess();
    const video = await encode(signal);
    if (!video) return;
    await saveVideoToGallery(video);
    showToast(SAVES_BY_DOWNLOAD ? "timelapse.downloaded" : "timelapse.exported");
  }

  async function share(signal) {
    const video = await encode(signal);
    if (video) await shareVideo(video);
  }

  return {
    isBusy,
    progress,
    cancel,
    saveToGallery: () => start(saveToGallery),
    share: () => start(share),
  };
}
