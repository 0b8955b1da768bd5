import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import Svg from "react-native-svg";
import { chain } from "../../../geometry/matrix";
import { pictureToFrame } from "../../../geometry/placement";
import { inks } from "../../../utils/theme";
import { CameraLayer } from "./CameraLayer";
import { CornerHandles } from "./CornerHandles";
import { CornerQuad, CornerTicks, Grid } from "./Guides";
import { HeadGuide } from "./HeadGuide";
import { PictureLayer } from "./PictureLayer";

/** The camera, and everything that is drawn in its space. */
export function Stage(props) {
  const { mode, alignment, stage, picture, overlay, head, opacity, camera, fit, view, corners } = props;
  const { overlayVisible, gridOn } = alignment;
  const { live } = fit;
  const { toScreen } = view;
  const pictureToScreen = useDerivedValue(() => chain(pictureToFrame(live.get(), picture), toScreen.get()));
  const overlayStyle = useAnimatedStyle(() => ({ opacity: overlayVisible ? opacity.get() / 100 : 0 }));
  const ink = inks[alignment.ink];

  return (
    <>
      <View style={[styles.layer, styles.clipped]}>
        <CameraLayer stage={stage} view={view.live} camera={camera} active={props.foreground} />
      </View>
      <Animated.View testID="overlay" aria-hidden style={[styles.layer, overlayStyle]}>
        {overlay.image && (
          <PictureLayer image={overlay.image} matrix={pictureToScreen} ink={overlay.showsInk ? ink : null} />
        )}
        {head && <HeadGuide head={head} matrix={pictureToScreen} ink={ink} />}
      </Animated.View>
      <View aria-hidden style={styles.layer}>
        <Svg width={stage.width} height={stage.height}>
          {overlayVisible && gridOn && <Grid picture={picture} matrix={pictureToScreen} />}
          {overlayVisible && mode !== "corners" && alignment.corners && <CornerTicks quad={corners.onScreen} />}
          {mode === "corners" && <CornerQuad onScreen={corners.onScreen} inFrame={corners.inFrame} />}
        </Svg>
      </View>
      <GestureDetector gesture={props.gesture}>
        <View testID="stage" style={[StyleSheet.absoluteFill, styles.clipped]}>
          {mode === "corners" && <CornerHandles corners={corners} chosenIndex={view.chosen?.index} />}
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  // What overhangs the screen would let a browser scroll it sideways to a focused button.
  clipped: { overflow: "hidden" },
});
