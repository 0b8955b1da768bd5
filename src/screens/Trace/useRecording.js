import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { DOUBLE_TAP_MILLISECONDS } from "../../components/useAfterDoubleTap";
import { recordOf } from "../../state/drawingsStore";
import { report, showToast } from "../../state/notices";
import { startRecorder } from "../../state/recorder";
import { useSettings } from "../../state/settings";
import { requireRoomForFrame, saveRecordingState } from "../../state/timelapse";

const UNFINISHED = ["recording", "paused"];

/**
 * Records from the artist's start to their stop, whenever `camera` is given, and pauses in between.
 * It outlasts a look at Edit or Timelapse, but a drawing opened from the list needs a new start.
 */
export function useRecording(id, camera, findArea) {
  const { t } = useTranslation();
  const intervalSec = useSettings((settings) => settings.timelapseInterval);
  const navigation = useNavigation();
  const { hasRecorded = false } = useRoute().params;
  const [isStarted, setIsStarted] = useState(() => hasRecorded && UNFINISHED.includes(recordOf(id).timelapse.state));
  const getArea = useEffectEvent(findArea);
  const isFinished = useRef(false);
  const lastTapAt = useRef(-Infinity);

  function finish() {
    isFinished.current = true;
    setIsStarted(false);
  }

  useEffect(() => {
    if (!isStarted || !camera) return;
    isFinished.current = false;
    saveRecordingState(id, "recording");
    const stop = startRecorder(id, {
      intervalSec,
      capture: () => camera.capture(),
      getArea: () => getArea(),
      onFailure(error) {
        finish();
        report(error, "recordingFailed");
      },
    });
    return () => {
      stop();
      saveRecordingState(id, isFinished.current ? "finished" : "paused");
    };
  }, [id, isStarted, camera, intervalSec]);

  // Record and Stop share one spot, where the second tap of a double tap would undo the first.
  function isSecondTap() {
    const previous = lastTapAt.current;
    lastTapAt.current = performance.now();
    return lastTapAt.current - previous < DOUBLE_TAP_MILLISECONDS;
  }

  async function stop() {
    if (isSecondTap()) return;
    finish();
    // This takes its turn after a frame that is still being written, so the count includes it.
    await saveRecordingState(id, "finished");
    showToast("timelapse.saved", { frames: t("timelapse.frames", { count: recordOf(id).timelapse.frameCount }) });
  }

  function start() {
    if (isSecondTap()) return;
    navigation.setParams({ hasRecorded: true });
    requireRoomForFrame(id).then(() => setIsStarted(true), report);
  }

  return { isStarted, start, stop };
}
