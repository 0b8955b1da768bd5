import { useEffect } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withSpring, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { panelSpring } from "../../../utils/theme";

const SHARE_OF_WIDTH = 0.25;
const POINTS_PER_SECOND = 800;
// Below this, the touch belongs to the button under it.
const SLOP = 16;

/** Lets a view be swiped sideways, and calls `onSwiped("left" | "right")`. It springs in from `entrance`, if given. */
export function useSideSwipe(onSwiped, entrance = 0) {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(entrance);
  useEffect(() => offset.set(withSpring(0, panelSpring)), [offset]);

  const gesture = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-2 * SLOP, 2 * SLOP])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }) => {
      const isSwipe = Math.abs(translationX) > width * SHARE_OF_WIDTH || Math.abs(velocityX) > POINTS_PER_SECOND;
      if (!isSwipe) return offset.set(withSpring(0, panelSpring));
      const side = translationX < 0 ? "left" : "right";
      offset.set(withTiming(Math.sign(translationX) * width, { duration: 120 }, () => scheduleOnRN(onSwiped, side)));
    });

  return { gesture, style: useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] })) };
}
