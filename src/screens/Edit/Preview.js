import { Canvas, Group, Picture, Rect } from "@shopify/react-native-skia";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useDerivedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useMagnifier } from "../../components/useMagnifier";
import { useTouches } from "../../components/useTouches";
import { chain, translation } from "../../geometry/matrix";
import { shownAspect } from "../../geometry/picture";
import { UNIT_RECT, unitToRect } from "../../geometry/rect";
import { frameRect, frameToScreen, restingView } from "../../geometry/view";
import { colors } from "../../utils/theme";

const UNEDITED = { pencil: false, brightness: 0, contrast: 0 };
const HOLD_MILLISECONDS = 250;

/** The picture within `area`. A pinch inspects it as the magnifier does the camera, and a hold shows the photo. */
export function Preview({ preview: { shown, tryOut }, picture, area, isCropping }) {
  const { t } = useTranslation();
  const aspect = shownAspect(picture, isCropping ? UNIT_RECT : picture.crop);
  const stage = { width: area.w, height: area.h, frameAspect: aspect };
  const resting = restingView(stage, true);
  const view = useSharedValue(resting);
  useEffect(() => view.set({ zoom: resting.zoom, x: 0, y: 0 }), [view, resting.zoom, isCropping]);

  const inspect = useTouches(useMagnifier(stage, resting, view));
  const compare = Gesture.LongPress()
    .minDuration(HOLD_MILLISECONDS)
    .onStart(() => scheduleOnRN(tryOut, UNEDITED))
    .onEnd(() => scheduleOnRN(tryOut, {}));

  const toFrame = unitToRect(frameRect(aspect));
  const matrix = useDerivedValue(() => chain(toFrame, frameToScreen(stage, view.get()), translation(area.x, area.y)));

  // The canvas fills the screen, so that it keeps its size when the panel changes height.
  return (
    <>
      <Canvas style={styles.canvas}>
        <Group clip={{ x: area.x, y: area.y, width: area.w, height: area.h }}>
          <Group matrix={matrix}>
            <Rect x={0} y={0} width={1} height={1} color={colors.white} />
            <Picture picture={shown} />
          </Group>
        </Group>
      </Canvas>
      <GestureDetector gesture={Gesture.Simultaneous(inspect, compare)}>
        <View
          accessible
          role="img"
          aria-label={t("edit.preview")}
          style={{ position: "absolute", left: area.x, top: area.y, width: area.w, height: area.h }}
        />
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({ canvas: { ...StyleSheet.absoluteFill, pointerEvents: "none" } });
