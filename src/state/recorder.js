import { UserError } from "../utils/userError";
import { recordOf } from "./drawingsStore";
import { addFrame, requireRoomForFrame } from "./timelapse";

const MOST_MISSES_IN_A_ROW = 3;

/** Takes one still an interval until the returned function is called, or until it calls `onFailure`. */
export function startRecorder(id, { intervalSec, capture, getArea, onFailure }) {
  let isRunning = true;
  let isBusy = false;
  let misses = 0;

  async function captureStill() {
    try {
      const still = await capture();
      misses = 0;
      return still;
    } catch {
      if (++misses >= MOST_MISSES_IN_A_ROW) throw new UserError("captureFailed");
      return null;
    }
  }

  async function takeFrame() {
    if (isBusy) return;
    isBusy = true;
    try {
      await requireRoomForFrame(id);
      const still = isRunning && (await captureStill());
      // A still that arrives after the artist has unlocked or left is dropped.
      if (still && isRunning) await addFrame(id, still, getArea());
    } catch (error) {
      if (isRunning) onFailure(error);
      stop();
    } finally {
      isBusy = false;
    }
  }

  const timer = setInterval(takeFrame, intervalSec * 1000);
  function stop() {
    isRunning = false;
    clearInterval(timer);
  }

  // A resumed recording waits an interval, in which the camera focuses again.
  if (recordOf(id).timelapse.frameCount === 0) takeFrame();
  return stop;
}
