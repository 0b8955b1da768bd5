import { Canvas, Group, Image, Rect } from "@shopify/react-native-skia";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useDerivedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { SMOOTH } from "../../components/skiaImages";
import { useTouches } from "../../components/useTouches";
import { chain, translation } from "../../geometry/matrix";
import { shownAspect } from "../../geometry/picture";
import { UNIT_RECT } from "../../geometry/rect";
import { frameRect, frameToScreen, magnify, restingView } from "../../geometry/view";
import { colors } from "../../utils/theme";

const UNEDITED = { pencil: false, brightness: 0, contrast: 0 };
const HOLD_MILLISECONDS = 250;

/** The picture within `area`. A pinch inspects it as the magnifier does the camera, and a hold shows the photo. */
export function Preview({ preview: { image, tryOut }, picture, area, isCropping }) {
  const { t } = useTranslation();
  const aspect = shownAspect(picture, isCropping ? UNIT_RECT : picture.crop);
  const stage = { width: area.w, height: area.h, frameAspect: aspect };
  const resting = restingView(stage, true);
  const view = useSharedValue(resting);
  const gripped = useSharedValue(resting);
  useEffect(() => view.set({ zoom: resting.zoom, x: 0, y: 0 }), [view, resting.zoom, isCropping]);

  const inspect = useTouches({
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
  });
  const compare = Gesture.LongPress()
    .minDuration(HOLD_MILLISECONDS)
    .onStart(() => scheduleOnRN(tryOut, UNEDITED))
    .onEnd(() => scheduleOnRN(tryOut, {}));

  const matrix = useDerivedValue(() => chain(frameToScreen(stage, view.get()), translation(area.x, area.y)));
  const { x, y, w: width, h: height } = frameRect(aspect);

  // The canvas fills the screen, so that it keeps its size when the panel changes height.
  return (
    <>
      <Canvas style={styles.canvas}>
        <Group clip={{ x: area.x, y: area.y, width: area.w, height: area.h }}>
          <Group matrix={matrix}>
            <Rect x={x} y={y} width={width} height={height} color={colors.white} />
            <Image image={image} x={x} y={y} width={width} height={height} sampling={SMOOTH} />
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
