import { useReducer, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Camera, CommonResolutions, usePhotoOutput } from "react-native-vision-camera";
import { phoneDriver } from "./phoneDriver";
import { useCameraRun } from "./useCameraRun";

const IS_IOS = Platform.OS === "ios";
// Stabilisation crops the frame and lets it drift under the overlay.
const UNSTABILISED = [{ previewStabilizationMode: "off" }, { videoStabilizationMode: "off" }];
// Any priority but speed ignores a locked exposure.
const PHOTO = {
  targetResolution: CommonResolutions.FHD_4_3,
  containerFormat: "jpeg",
  qualityPrioritization: "speed",
};

// Android reports an open camera before it can meter or take a snapshot, so there the first frame is awaited too.
const NOT_STARTED = { isOpen: false, hasFrames: IS_IOS, isInterrupted: false, changes: 0 };

function withChange(session, change) {
  const isNews = Object.keys(change).some((key) => change[key] !== session[key]);
  return isNews ? { ...session, ...change, changes: session.changes + 1 } : session;
}

/** The back camera's whole frame, filling a parent that has the frame's aspect. */
export function CameraPreview({ active, torch, onStarted, onStopped, onError }) {
  const camera = useRef(null);
  const viewSize = useRef({ width: 0, height: 0 });
  const photoOutput = usePhotoOutput(PHOTO);
  const [session, change] = useReducer(withChange, NOT_STARTED);

  const isRunning = active && session.isOpen && session.hasFrames && !session.isInterrupted;
  const createDriver = () => phoneDriver(camera.current, photoOutput, () => viewSize.current);
  useCameraRun(isRunning ? session.changes : null, createDriver, { torch, onStarted, onStopped });

  return (
    <View style={styles.untouchable} onLayout={(event) => (viewSize.current = event.nativeEvent.layout)}>
      <Camera
        ref={camera}
        style={StyleSheet.absoluteFill}
        device="back"
        isActive={active}
        outputs={IS_IOS ? [photoOutput] : []}
        constraints={UNSTABILISED}
        implementationMode="compatible"
        orientationSource="interface"
        onStarted={() => change({ isOpen: true, isInterrupted: false })}
        onStopped={() => change({ isOpen: false })}
        onPreviewStarted={() => change({ hasFrames: true })}
        onPreviewStopped={() => change({ hasFrames: IS_IOS })}
        onInterruptionStarted={() => change({ isInterrupted: true })}
        onInterruptionEnded={() => change({ isInterrupted: false })}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
