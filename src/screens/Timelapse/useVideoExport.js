import { useEffect, useRef, useState } from "react";
import { useTask } from "../../components/useTask";
import { requestGalleryAccess, SAVES_BY_DOWNLOAD, saveVideoToGallery, shareVideo } from "../../device/video";
import { showToast } from "../../state/notices";
import { encodeRecording } from "../../state/timelapse";

export function useVideoExport(id) {
  const { run, isBusy } = useTask();
  const [progress, setProgress] = useState(null);
  const encoding = useRef(null);
  const cancel = () => encoding.current?.abort();
  useEffect(() => cancel, []);

  /** Null if it is cancelled. */
  function encode() {
    encoding.current = new AbortController();
    setProgress(0);
    const onProgress = (share) => setProgress(Math.floor(share * 100) / 100);
    return encodeRecording(id, { onProgress, signal: encoding.current.signal }).finally(() => setProgress(null));
  }

  async function saveToGallery() {
    await requestGalleryAccess();
    const video = await encode();
    if (!video) return;
    await saveVideoToGallery(video);
    showToast(SAVES_BY_DOWNLOAD ? "timelapse.downloaded" : "timelapse.exported");
  }

  async function share() {
    const video = await encode();
    if (video) await shareVideo(video);
  }

  return {
    isBusy,
    progress,
    cancel,
    saveToGallery: () => run(saveToGallery, "exportFailed"),
    share: () => run(share, "exportFailed"),
  };
}
