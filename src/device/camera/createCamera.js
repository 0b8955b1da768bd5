import pTimeout from "p-timeout";
import { AppState } from "react-native";
import { isAway } from "../whenActive";

const CAPTURE_TIMEOUT_MS = 5000;

const ignore = () => {};

/**
 * One run of the camera, from a start to the next stop. The driver makes the platform's calls, and this puts them in
 * order: the latest of lock and unlock wins, however late an earlier one answers.
 */
export function createCamera(driver) {
  let latestRequest = 0;
  let torchSwitched;
  let isRunning = true;

  return {
    frameAspect: driver.frameAspect,
    hasTorch: driver.hasTorch,
    isDemo: driver.isDemo,

    async lock(meterPoint, { refocus = false } = {}) {
      const request = ++latestRequest;
      const isWanted = () => isRunning && request === latestRequest;
      try {
        await torchSwitched;
        if (refocus && isWanted()) await driver.release().catch(ignore);
        // Blank paper may give nothing to focus on, and a steady picture still beats one that hunts.
        if (refocus && isWanted()) await driver.focus?.(meterPoint).catch(ignore);
        if (isWanted()) await driver.hold(meterPoint);
      } catch (error) {
        if (isWanted()) throw error;
      }
    },

    async unlock() {
      latestRequest++;
      await driver.release();
    },

    /** A JPEG, or null while the app is not in front. */
    async capture() {
      // iOS ends the whole app when a stopped session is asked for a photo.
      if (!isRunning) throw new Error("The camera has stopped");
      // The system stops the session before it says so, and leaving the front is the only earlier sign.
      if (isAway(AppState.currentState)) return null;
      return pTimeout(driver.takeStill(), { milliseconds: CAPTURE_TIMEOUT_MS });
    },

    setTorch(isOn) {
      // A hot or closing camera refuses, which is no reason to give up the preview.
      if (driver.hasTorch) torchSwitched = driver.setTorch(isOn).catch(ignore);
    },

    markStopped() {
      isRunning = false;
    },
  };
}
