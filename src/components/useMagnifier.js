import { useSharedValue } from "react-native-reanimated";
import { magnify } from "../geometry/view";

/** The worklets for `useTouches` by which a pinch zooms the shared `view`, and a drag looks around. */
export function useMagnifier(stage, resting, view) {
  const gripped = useSharedValue(resting);
  return {
    onGrip() {
      "worklet";
      gripped.set(view.get());
    },
    onMove(from, to) {
      "worklet";
      view.set(magnify(stage, resting, gripped.get(), from, to));
    },
    onRelease() {
      "worklet";
    },
  };
}
