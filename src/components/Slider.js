import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clamp } from "../geometry/point";
import { colors, pt, shadows, TOUCH_TARGET } from "../utils/theme";
import { AppText } from "./AppText";
import { LiveNumber } from "./LiveNumber";
import { useAdjustable } from "./useAdjustable";
import { useTouches } from "./useTouches";

const THUMB = pt(24);
const RAIL = 4;

/**
 * Whole numbers within `range`. During a drag it writes to the shared value `live` and calls `onChange`, if given,
 * and it calls `onCommit` at the end. `captioned` shows the label beside it.
 */
export function Slider({ label, value, range, unit, live: shared, vertical, captioned, onChange, onCommit, style }) {
  const own = useSharedValue(value);
  const live = shared ?? own;
  const length = useSharedValue(0);
  const { min, max } = range;
  const settle = (number) => clamp(number, min, max);
  const { commit, accessibility } = useAdjustable({ label, value, range, live, settle, onCommit });

  function slideTo({ x, y }) {
    "worklet";
    const along = ((vertical ? y : x) - THUMB / 2) / length.get();
    const next = Math.round(min + (max - min) * clamp(vertical ? 1 - along : along, 0, 1));
    if (next === live.get() || Number.isNaN(next)) return;
    live.set(next);
    if (onChange) scheduleOnRN(onChange, next);
  }

  const gesture = useTouches({
    onGrip(touches) {
      "worklet";
      slideTo(touches[0]);
    },
    onMove(from, to) {
      "worklet";
      slideTo(to[0]);
    },
    onRelease() {
      "worklet";
      scheduleOnRN(commit, live.get());
    },
  });

  const thumbStyle = useAnimatedStyle(() => {
    const offset = ((live.get() - min) / (max - min)) * length.get();
    return { transform: [vertical ? { translateY: -offset } : { translateX: offset }] };
  });
  // A range around zero fills from its middle.
  const fillStyle = useAnimatedStyle(() => {
    const origin = Math.max(min, 0);
    const start = ((Math.min(live.get(), origin) - min) / (max - min)) * length.get();
    const size = (Math.abs(live.get() - origin) / (max - min)) * length.get();
    return vertical ? { bottom: start, height: size, width: RAIL } : { left: start, width: size, height: RAIL };
  });
  const measure = ({ nativeEvent: { layout } }) => length.set((vertical ? layout.height : layout.width) - THUMB);

  return (
    <View style={[vertical ? styles.column : styles.row, style]}>
      {captioned && (
        <AppText variant="control" aria-hidden style={styles.caption}>
          {label}
        </AppText>
      )}
      <GestureDetector gesture={gesture}>
        <View {...accessibility} onLayout={measure} style={vertical ? styles.tallTrack : styles.wideTrack}>
          <View style={[styles.rail, vertical ? styles.tallRail : styles.wideRail]}>
            <Animated.View style={[styles.fill, fillStyle]} />
          </View>
          <Animated.View style={[styles.thumb, vertical ? { bottom: 0 } : { left: 0 }, thumbStyle]} />
        </View>
      </GestureDetector>
      <LiveNumber live={live} resting={value} unit={unit} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  column: { alignItems: "center" },
  caption: { width: "30%", paddingLeft: 4 },
  wideTrack: { flex: 1, height: TOUCH_TARGET, justifyContent: "center" },
  tallTrack: { height: pt(120), width: TOUCH_TARGET, alignItems: "center" },
  rail: { borderRadius: RAIL / 2, backgroundColor: colors.rail },
  wideRail: { height: RAIL, marginHorizontal: THUMB / 2 },
  tallRail: { flex: 1, width: RAIL, marginVertical: THUMB / 2 },
  fill: { position: "absolute", borderRadius: RAIL / 2, backgroundColor: colors.accent },
  thumb: {
    position: "absolute",
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    backgroundColor: colors.white,
    boxShadow: shadows.thumb,
  },
});
