import { Skia } from "@shopify/react-native-skia";
import { act, renderAsync, screen } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";
import { double } from "../../../test/doubles/react-native-vision-camera";
import { CameraPreview } from "./CameraPreview";

const IS_IOS = Platform.OS === "ios";
const POINT = { x: 0.25, y: 0.5 };

const events = { onStarted: jest.fn(), onStopped: jest.fn(), onError: jest.fn() };
const preview = (props) => <CameraPreview active torch={false} {...events} {...props} />;
const latestCamera = () => events.onStarted.mock.lastCall[0];
const never = () => new Promise(() => {});
const settle = () => act(async () => {});

async function start(props) {
  await renderAsync(preview(props));
  screen.root.props.onLayout({ nativeEvent: { layout: { width: 600, height: 800 } } });
  return latestCamera();
}

beforeEach(() => {
  double.reset();
  AppState.currentState = "active";
  jest.clearAllMocks();
});

describe("starting and stopping", () => {
  test("announces one camera, with its upright aspect", async () => {
    double.resolution = { width: 1920, height: 1080 };
    expect(await start()).toMatchObject({ frameAspect: 9 / 16, hasTorch: true, isDemo: false });
    await screen.rerenderAsync(preview({ onError: () => {} }));
    expect(events.onStarted).toHaveBeenCalledTimes(1);
    expect(events.onStopped).not.toHaveBeenCalled();
  });

  test("stops while inactive, and announces a new camera afterwards", async () => {
    const first = await start();
    await screen.rerenderAsync(preview({ active: false }));
    expect(double.isRunning).toBe(false);
    expect(events.onStopped).toHaveBeenCalledTimes(1);
    await screen.rerenderAsync(preview());
    expect(events.onStarted).toHaveBeenCalledTimes(2);
    expect(latestCamera()).not.toBe(first);
  });

  test("treats an interruption as a stop and a start", async () => {
    await start();
    act(double.interrupt);
    expect(events.onStopped).toHaveBeenCalledTimes(1);
    act(double.endInterruption);
    expect(events.onStarted).toHaveBeenCalledTimes(2);
  });

  test("notices an interruption that ends before the next render", async () => {
    await start();
    act(() => {
      double.interrupt();
      double.endInterruption();
    });
    expect(events.onStarted).toHaveBeenCalledTimes(2);
  });

  test("starts again though the end of an interruption was never reported", async () => {
    await start();
    act(double.interrupt);
    await screen.rerenderAsync(preview({ active: false }));
    await screen.rerenderAsync(preview());
    expect(events.onStarted).toHaveBeenCalledTimes(2);
  });

  test("reports a phone with no back camera", async () => {
    double.hasBackCamera = false;
    await renderAsync(preview());
    expect(events.onError).toHaveBeenCalledTimes(1);
    expect(events.onStarted).not.toHaveBeenCalled();
  });

  test("reports a camera that fails while running", async () => {
    await start();
    const error = new Error("Media services were reset");
    act(() => double.fail(error));
    expect(events.onError).toHaveBeenCalledWith(error);
    expect(events.onStopped).toHaveBeenCalledTimes(1);
  });
});

describe("torch", () => {
  test("follows the prop, and is lit again after a restart", async () => {
    await start();
    await screen.rerenderAsync(preview({ torch: true }));
    expect(double.torch).toBe("on");
    act(double.interrupt);
    expect(double.torch).toBe("off");
    act(double.endInterruption);
    expect(double.torch).toBe("on");
    await screen.rerenderAsync(preview());
    expect(double.torch).toBe("off");
  });

  test("is left alone on a phone that has none", async () => {
    double.hasTorch = false;
    expect((await start({ torch: true })).hasTorch).toBe(false);
    expect(events.onError).not.toHaveBeenCalled();
  });
});

describe("lock", () => {
  test("holds focus, exposure and white balance, and only Android meters for it", async () => {
    const camera = await start();
    await camera.lock(POINT, { refocus: false });
    expect(double.isLocked).toBe(true);
    expect(double.meteredPoints).toEqual(IS_IOS ? [] : [{ x: 150, y: 400 }]);
    await camera.unlock();
    expect(double.lockedModes.size).toBe(0);
  });

  test("refocuses once, at the point of the view", async () => {
    await (await start()).lock(POINT, { refocus: true });
    expect(double.meteredPoints).toEqual([{ x: 150, y: 400 }]);
    expect(double.isLocked).toBe(true);
  });

  test("after failed metering iOS locks regardless, and Android says that it could not", async () => {
    double.whileMetering = () => Promise.reject(new Error("The metering operation has timeouted!"));
    const [{ status }] = await Promise.allSettled([(await start()).lock(POINT, { refocus: true })]);
    expect([status, double.isLocked]).toEqual(IS_IOS ? ["fulfilled", true] : ["rejected", false]);
  });

  test("an unlock in the middle of focusing wins", async () => {
    double.whileMetering = never;
    const camera = await start();
    const locking = camera.lock(POINT, { refocus: true });
    await settle();
    expect(double.meteredPoints).toHaveLength(1);
    await camera.unlock();
    await locking;
    expect(double.lockedModes.size).toBe(0);
  });

  test("is not left on the device after an unmount", async () => {
    const camera = await start();
    await camera.lock(POINT, { refocus: false });
    await screen.unmountAsync();
    expect(events.onStopped).toHaveBeenCalledTimes(1);
    await Promise.allSettled([camera.unlock()]);
    expect(double.lockedModes.size).toBe(0);
  });
});

describe("capture", () => {
  afterEach(() => jest.useRealTimers());

  test("gives a JPEG in silence, and frees the native images", async () => {
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await (await start()).capture()));
    expect([image.width(), image.height()]).toEqual([1440, 1920]);
    expect(double).toMatchObject({ shutterSounds: 0, undisposed: 0 });
  });

  test.each([
    [
      { width: 3024, height: 4032 },
      { width: 1440, height: 1920 },
    ],
    [
      { width: 900, height: 1200 },
      { width: 900, height: 1200 },
    ],
  ])("hands %j over at %j", async (stillSize, expected) => {
    double.stillSize = stillSize;
    await (await start()).capture();
    expect(double.encodedSize).toEqual(expected);
  });

  test("never reaches a stopped session", async () => {
    const camera = await start();
    await screen.rerenderAsync(preview({ active: false }));
    await expect(camera.capture()).rejects.toThrow("The camera has stopped");
  });

  test.each(["inactive", "background"])("takes nothing while %s, when the session may be gone", async (appState) => {
    const camera = await start();
    AppState.currentState = appState;
    double.haltUnannounced();
    expect(await camera.capture()).toBeNull();
  });

  test("frees a still that arrives after an unmount", async () => {
    let finish;
    double.whileCapturing = () => new Promise((resolve) => (finish = resolve));
    const capturing = (await start()).capture();
    await screen.unmountAsync();
    finish();
    expect((await capturing).length).toBeGreaterThan(0);
    expect(double.undisposed).toBe(0);
  });

  test("gives up on a still that never comes", async () => {
    double.whileCapturing = never;
    const camera = await start();
    jest.useFakeTimers();
    const capturing = camera.capture();
    jest.advanceTimersByTime(5000);
    await expect(capturing).rejects.toThrow("timed out");
  });
});
