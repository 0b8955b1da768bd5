import { readFileSync } from "node:fs";
import { useCallback, useEffect, useEffectEvent, useImperativeHandle, useMemo, useState } from "react";
import { AppState, Platform, View } from "react-native";

const IS_IOS = Platform.OS === "ios";
const TEST_IMAGE = readFileSync(require.resolve("../../e2e/desks/tilt-20.jpg"));
const ALL_MODES = ["AE", "AF", "AWB"];

const initialState = () => ({
  // What a test sets.
  permission: "authorized",
  answer: "authorized",
  hasBackCamera: true,
  hasTorch: true,
  resolution: { width: 1920, height: 1440 },
  stillSize: { width: 1440, height: 1920 },
  // Each is awaited by its native call, so a test can make that call slow or make it fail.
  whileMetering: async () => {},
  whileCapturing: async () => {},
  // What a test reads.
  isRunning: false,
  torch: "off",
  lockedModes: new Set(),
  meteredPoints: [],
  prompts: 0,
  shutterSounds: 0,
  encodedSize: null,
  undisposed: 0,
});

let emit = () => {};
let cancelMetering = () => {};

export const double = {
  reset: () => void Object.assign(double, initialState()),
  get isLocked() {
    return double.lockedModes.size === ALL_MODES.length;
  },
  fail(error = new Error("The camera has failed")) {
    stopSession();
    emit("onError", error);
  },
  interrupt() {
    if (IS_IOS) halt();
    else stopSession();
    emit("onInterruptionStarted", IS_IOS ? "video-device-in-use-by-another-client" : "unknown");
  },
  /** The moment after the system has taken the camera, and before the event arrives. */
  haltUnannounced: () => halt(),
  endInterruption() {
    if (IS_IOS) double.isRunning = true;
    else startSession();
    emit("onInterruptionEnded");
  },
};
double.reset();

// Android forgets a lock when the camera closes. iOS keeps it on the device until it is reset.
function halt() {
  Object.assign(double, { isRunning: false, torch: "off" });
  if (IS_IOS) return;
  cancelMetering();
  double.lockedModes.clear();
}

function startSession() {
  double.isRunning = true;
  emit("onStarted");
  emit("onPreviewStarted");
}

function stopSession() {
  if (!double.isRunning) return;
  halt();
  emit("onPreviewStopped");
  emit("onStopped");
}

function needOpenCameraOnAndroid() {
  if (!IS_IOS && !double.isRunning) throw new Error("Camera is not active.");
}

// No JavaScript can catch an Objective-C exception, so it is logged too, which fails a flow.
function endApp(reason) {
  console.error(`iOS ends the app: ${reason}`);
  throw new Error(reason);
}

const lockCurrent = (mode) => () => {
  if (!IS_IOS) throw new Error(`Locking ${mode} is not yet supported on Android!`);
  double.lockedModes.add(mode);
  return Promise.resolve();
};

const createController = () => ({
  device: {
    hasTorch: double.hasTorch,
    supportsFocusMetering: true,
    supportsExposureMetering: true,
    supportsWhiteBalanceMetering: true,
    supportsFocusLocking: IS_IOS,
    supportsExposureLocking: IS_IOS,
    supportsWhiteBalanceLocking: IS_IOS,
  },
  lockCurrentFocus: lockCurrent("AF"),
  lockCurrentExposure: lockCurrent("AE"),
  lockCurrentWhiteBalance: lockCurrent("AWB"),
  async focusTo(point, { modes = ALL_MODES, adaptiveness = "continuous", autoResetAfter = 5 }) {
    if (!("relativeX" in point)) throw new Error("Point is not of type `HybridMeteringPoint`!");
    needOpenCameraOnAndroid();
    cancelMetering();
    double.meteredPoints.push({ x: point.relativeX, y: point.relativeY });
    modes.forEach((mode) => double.lockedModes.delete(mode));
    await new Promise((resolve, reject) => {
      cancelMetering = () => reject(new Error("The metering operation has been canceled!"));
      double.whileMetering().then(resolve, reject);
    });
    // A lock that lets go after some seconds does not count as one.
    if (adaptiveness === "locked" && autoResetAfter === null) modes.forEach((mode) => double.lockedModes.add(mode));
  },
  async resetFocus() {
    needOpenCameraOnAndroid();
    cancelMetering();
    double.lockedModes.clear();
  },
  async setTorchMode(mode) {
    if (!double.hasTorch && (mode === "on" || !IS_IOS)) throw new Error("The device does not have a `torch`!");
    needOpenCameraOnAndroid();
    if (double.isRunning) double.torch = mode;
  },
});

function disposable(members) {
  double.undisposed++;
  return { ...members, dispose: () => void double.undisposed-- };
}

const createImage = (size) =>
  disposable({
    ...size,
    resizeAsync: async (width, height) => createImage({ width, height }),
    async toEncodedImageDataAsync(imageFormat, quality = 100) {
      if (quality < 0 || quality > 100) throw new Error("Image quality has to be between 0 and 100!");
      double.encodedSize = size;
      return { ...size, imageFormat, buffer: new Uint8Array(TEST_IMAGE).buffer };
    },
  });

const preview = {
  previewOutput: {
    get currentResolution() {
      return double.resolution;
    },
  },
  createMeteringPoint: (relativeX, relativeY) => ({ relativeX, relativeY }),
  takeSnapshot() {
    if (IS_IOS) throw new Error("takeSnapshot() is not available on iOS!");
    if (!double.isRunning) return Promise.reject(new Error("Cannot take snapshot - PreviewView isn't ready yet!"));
    return double.whileCapturing().then(() => createImage(double.stillSize));
  },
};

export const CommonResolutions = { FHD_4_3: { width: 1440, height: 1920 } };

let attachedOutputs = [];

export function usePhotoOutput() {
  return useMemo(
    () => ({
      async capturePhoto({ enableShutterSound = true }, callbacks) {
        if (!callbacks) throw new Error("`capturePhoto(...)` expected 2 arguments, but received 1!");
        if (!attachedOutputs.includes(this)) throw new Error("PhotoOutput is not yet connected to the CameraSession!");
        if (!double.isRunning) endApp("No active and enabled video connection");
        // As from iOS 18. Earlier versions, and some regions, always sound.
        if (enableShutterSound) double.shutterSounds++;
        await double.whileCapturing();
        return disposable({ toImageAsync: async () => createImage(double.stillSize) });
      },
    }),
    [],
  );
}

export function useCameraPermission() {
  const [status, setStatus] = useState(double.permission);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (to) => to === "active" && setStatus(double.permission));
    return () => subscription.remove();
  }, []);

  const requestPermission = useCallback(async () => {
    if (double.permission === "not-determined") {
      double.prompts++;
      double.permission = await double.answer;
    }
    setStatus(double.permission);
    return double.permission === "authorized";
  }, []);

  const hasPermission = status === "authorized";
  return { status, requestPermission, hasPermission, canRequestPermission: status === "not-determined" };
}

async function configure(device) {
  if (!double.hasBackCamera) throw new Error(`No CameraDevice exists at position "${device}"!`);
  if (double.permission !== "authorized") throw new Error("Camera permission is missing!");
  return createController();
}

export function Camera({ ref, device, isActive, outputs = [], style, ...callbacks }) {
  const [controller, setController] = useState();
  const notify = useEffectEvent((name, ...values) => callbacks[name]?.(...values));
  const attach = useEffectEvent(() => (attachedOutputs = outputs));
  useImperativeHandle(ref, () => ({ controller, preview }), [controller]);

  useEffect(() => {
    emit = (...event) => notify(...event);
    attach();
    configure(device).then(setController, (error) => notify("onError", error));
    return () => {
      emit = () => {};
      attachedOutputs = [];
      halt();
    };
  }, [device]);

  useEffect(() => {
    let isCurrent = true;
    if (controller) Promise.resolve().then(() => isCurrent && (isActive ? startSession() : stopSession()));
    return () => void (isCurrent = false);
  }, [controller, isActive]);

  return <View testID="camera" style={style} />;
}
