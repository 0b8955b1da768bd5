import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { LiveNumber } from "../../../components/LiveNumber";
import { useAdjustable } from "../../../components/useAdjustable";
import { useTouches } from "../../../components/useTouches";
import { heading, wrapDegrees } from "../../../geometry/point";
import { RANGES } from "../../../utils/ranges";
import { colors, pt, shadows } from "../../../utils/theme";

const SIZE = pt(88);
const KNOB = pt(22);
const CENTRE = { x: SIZE / 2, y: SIZE / 2 };

/** Turns by as much as the finger circles it, clockwise for more, and wraps from 359 to 0. */
export function YawDial({ value, live, onCommit }) {
  const { t } = useTranslation();
  const label = t("lessons.yaw");
  const { commit, accessibility } = useAdjustable({
    label,
    value,
    range: RANGES.yaw,
    live,
    settle: wrapDegrees,
    onCommit,
  });
  const gripped = useSharedValue(0);

  const gesture = useTouches({
    onGrip() {
      "worklet";
      gripped.set(live.get());
    },
    onMove(from, to) {
      "worklet";
      live.set(wrapDegrees(Math.round(gripped.get() + heading(CENTRE, to[0]) - heading(CENTRE, from[0]))));
    },
    onRelease() {
      "worklet";
      scheduleOnRN(commit, live.get());
    },
  });
  const turn = useAnimatedStyle(() => ({ transform: [{ rotate: `${live.get()}deg` }] }));

  return (
    <GestureDetector gesture={gesture}>
      <View {...accessibility} style={styles.dial}>
        <Animated.View style={[styles.arm, turn]}>
          <View style={styles.knob} />
        </Animated.View>
        <LiveNumber live={live} resting={value} unit="°" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: SIZE / 2,
    backgroundColor: colors.track,
  },
  arm: { ...StyleSheet.absoluteFill, alignItems: "center", pointerEvents: "none" },
  knob: {
    width: KNOB,
    height: KNOB,
    marginTop: 2,
    borderRadius: KNOB / 2,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.accent,
    boxShadow: shadows.thumb,
  },
});
