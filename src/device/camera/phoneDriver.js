import { Platform } from "react-native";
import { STILL_QUALITY_PERCENT, stillSize } from "./still";

// Without the null, the lock lets go after five seconds.
const STAY_LOCKED = { adaptiveness: "locked", autoResetAfter: null };
const USUAL_SENSOR = { width: 4, height: 3 };

const iosControls = ({ controller, controller: { device }, photoOutput, toMeteringPoint }) => ({
  // Metering waits for each mode to move, so white balance, which seldom does, would cost its 10 s time-out.
  focus: async (point) => controller.focusTo(toMeteringPoint(point), { ...STAY_LOCKED, modes: ["AF", "AE"] }),
  hold: () =>
    Promise.all([
      device.supportsFocusLocking && controller.lockCurrentFocus(),
      device.supportsExposureLocking && controller.lockCurrentExposure(),
      device.supportsWhiteBalanceLocking && controller.lockCurrentWhiteBalance(),
    ]),
  async takeImage() {
    const photo = await photoOutput.capturePhoto({ flashMode: "off", enableShutterSound: false }, {});
    return photo.toImageAsync().finally(() => photo.dispose());
  },
});

const androidControls = ({ controller, controller: { device }, preview, toMeteringPoint }) => ({
  // Android cannot hold the present values: metering once more is its only lock.
  async hold(point) {
    const canMeter =
      device.supportsFocusMetering || device.supportsExposureMetering || device.supportsWhiteBalanceMetering;
    if (canMeter) await controller.focusTo(toMeteringPoint(point), STAY_LOCKED);
  },
  takeImage: () => preview.takeSnapshot(),
});

// Resizing also draws the photo upright and leaves its metadata behind.
async function encode(image) {
  const { width, height } = stillSize(image.width, image.height);
  let resized;
  try {
    resized = await image.resizeAsync(width, height);
    return new Uint8Array((await resized.toEncodedImageDataAsync("jpg", STILL_QUALITY_PERCENT)).buffer);
  } finally {
    resized?.dispose();
    image.dispose();
  }
}

/** The calls of a started vision-camera. It keeps the native objects, so it can still unlock after an unmount. */
export function phoneDriver({ controller, preview }, photoOutput, getViewSize) {
  const toMeteringPoint = ({ x, y }) => preview.createMeteringPoint(x * getViewSize().width, y * getViewSize().height);
  const controlsFor = Platform.OS === "ios" ? iosControls : androidControls;
  const { focus, hold, takeImage } = controlsFor({ controller, preview, photoOutput, toMeteringPoint });
  // The size comes as the sensor lies, and the app is always upright.
  const { width, height } = preview.previewOutput.currentResolution ?? USUAL_SENSOR;

  return {
    frameAspect: Math.min(width, height) / Math.max(width, height),
    hasTorch: controller.device.hasTorch,
    isDemo: false,
    focus,
    hold,
    release: () => controller.resetFocus(),
    setTorch: (isOn) => controller.setTorchMode(isOn ? "on" : "off"),
    takeStill: async () => encode(await takeImage()),
  };
}
