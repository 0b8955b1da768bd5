import { Platform } from "react-native";

// Lying face up, iOS reads gravity as -1 and Android reads the table's push as +1.
const SIGN = Platform.OS === "ios" ? -1 : 1;

const listeners = new Set();
const initialState = () => ({ isAvailable: true, intervalMs: 100, timestamp: 5000 });

export const double = {
  ...initialState(),
  get listenerCount() {
    return listeners.size;
  },
  /** Sends at once all the readings of a phone that rests at this tilt for so long. */
  rest(tiltDegrees, seconds) {
    const radians = (tiltDegrees * Math.PI) / 180;
    const gravity = { x: 0, y: SIGN * Math.sin(radians), z: SIGN * Math.cos(radians) };
    for (let ms = 0; double.isAvailable && ms < seconds * 1000; ms += double.intervalMs) {
      double.timestamp += double.intervalMs / 1000;
      listeners.forEach((listener) => listener({ ...gravity, timestamp: double.timestamp }));
    }
  },
  reset() {
    Object.assign(double, initialState());
    listeners.clear();
  },
};

export const Accelerometer = {
  isAvailableAsync: async () => double.isAvailable,
  setUpdateInterval(intervalMs) {
    double.intervalMs = intervalMs;
  },
  addListener(listener) {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  },
};
