import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { CameraPreview } from "../../../device/camera/CameraPreview";
import { frameRect, pointsPerFrameUnit } from "../../../geometry/view";

/** The whole frame at its own shape, placed by a transform alone: layout would round it away from the overlay. */
export function CameraLayer({ stage, view, camera, active }) {
  const frame = frameRect(stage.frameAspect);
  const exact = { width: frame.w * pointsPerFrameUnit(stage), height: frame.h * pointsPerFrameUnit(stage) };
  const width = Math.round(exact.width);
  const height = Math.round(exact.height);

  const placement = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return {
      transform: [
        { translateX: (stage.width - width) / 2 + x },
        { translateY: (stage.height - height) / 2 + y },
        { scaleX: (zoom * exact.width) / width },
        { scaleY: (zoom * exact.height) / height },
      ],
    };
  });

  return (
    <Animated.View style={[{ position: "absolute", left: 0, top: 0, width, height }, placement]}>
      <CameraPreview key={camera.attempt} active={active} torch={camera.torch} {...camera.listeners} />
    </Animated.View>
  );
}
