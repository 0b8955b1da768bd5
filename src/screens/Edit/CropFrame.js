import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedProps, useDerivedValue, useSharedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";
import { LivePath } from "../../components/LivePath";
import { useTouches } from "../../components/useTouches";
import { dragCropFrame, gripAt } from "../../geometry/cropFrame";
import { closed, cornerTicks, svgPath } from "../../geometry/lines";
import { invert, mapPoint, mapPoints } from "../../geometry/matrix";
import { shownAspect, shownToSourceRect, sourceToShownRect } from "../../geometry/picture";
import { subtract } from "../../geometry/point";
import { cornersOf, fitInside, UNIT_RECT, unitToRect } from "../../geometry/rect";
import { colors } from "../../utils/theme";

const AnimatedPath = Animated.createAnimatedComponent(Path);
const GRIP_REACH = 32;
const HANDLE_ARM = 22;

export function CropFrame({ picture, area, keepsShape, onCommit }) {
  const { t } = useTranslation();
  const whole = fitInside(shownAspect(picture, UNIT_RECT), area);
  const toScreen = unitToRect(whole);
  const toShown = invert(toScreen);
  const saved = sourceToShownRect(picture, picture.crop);
  const rect = useSharedValue(saved);
  const drag = useSharedValue(null);
  const { x, y, w, h } = saved;
  useEffect(() => rect.set({ x, y, w, h }), [rect, x, y, w, h]);

  async function commit(shown) {
    if (!(await onCommit(shownToSourceRect(picture, shown)))) rect.set(saved);
  }

  const gesture = useTouches({
    onGrip(touches) {
      "worklet";
      const reach = { x: GRIP_REACH / whole.w, y: GRIP_REACH / whole.h };
      drag.set({ start: rect.get(), grip: gripAt(rect.get(), mapPoint(toShown, touches[0]), reach) });
    },
    onMove(from, to) {
      "worklet";
      const { start, grip } = drag.get();
      const shift = subtract(mapPoint(toShown, to[0]), mapPoint(toShown, from[0]));
      if (grip) rect.set(dragCropFrame(start, grip, shift, keepsShape));
    },
    onRelease(wasTap) {
      "worklet";
      if (wasTap) rect.set(saved);
      else scheduleOnRN(commit, rect.get());
    },
  });

  const quad = useDerivedValue(() => mapPoints(toScreen, cornersOf(rect.get())));
  const outline = useDerivedValue(() => svgPath([closed(quad.get())]));
  const handles = useDerivedValue(() => svgPath(cornerTicks(quad.get(), HANDLE_ARM)));
  const shadeProps = useAnimatedProps(() => ({ d: svgPath([closed(cornersOf(whole)), closed(quad.get())]) }));

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t("edit.cropFrame")} style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" pointerEvents="none">
          <AnimatedPath animatedProps={shadeProps} fill={colors.shade} fillRule="evenodd" />
          <LivePath d={outline} color={colors.accent} width={1.5} halo={1} />
          <LivePath d={handles} color={colors.accent} width={5} halo={1.5} />
        </Svg>
      </View>
    </GestureDetector>
  );
}
