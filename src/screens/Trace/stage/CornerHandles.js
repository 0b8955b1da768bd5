import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, G, Path } from "react-native-svg";
import { colors } from "../../../utils/theme";

export const HANDLE_RADIUS = 18;
const BOX = 48;
const CORNER_NAMES = ["topLeft", "topRight", "bottomRight", "bottomLeft"];
// The arms leave the very centre open, where the paper's corner must show.
const CROSSHAIR = "M-11 0H-2.5M2.5 0H11M0 -11V-2.5M0 2.5V11";
const ACTIVATE = [{ name: "activate" }];

function Handle({ index, quad, isChosen, onChoose }) {
  const { t } = useTranslation();
  const position = useAnimatedStyle(() => {
    const { x, y } = quad.get()[index];
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View
      accessible
      testID={`corner-${index}`}
      role="button"
      aria-label={t(`trace.${CORNER_NAMES[index]}`)}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={() => onChoose(index)}
      style={[styles.handle, position]}
    >
      <Svg width={BOX} height={BOX} viewBox={`${-BOX / 2} ${-BOX / 2} ${BOX} ${BOX}`} pointerEvents="none">
        <G fill="none" stroke={colors.white}>
          <Circle r={HANDLE_RADIUS} strokeWidth={isChosen ? 6 : 4.5} />
          <Path d={CROSSHAIR} strokeWidth={2.5} />
        </G>
        <G fill="none" stroke={colors.accent}>
          <Circle r={HANDLE_RADIUS} strokeWidth={isChosen ? 4 : 2.5} />
          <Path d={CROSSHAIR} strokeWidth={1.2} />
        </G>
      </Svg>
    </Animated.View>
  );
}

export function CornerHandles({ corners, chosenIndex }) {
  return CORNER_NAMES.map((name, index) => (
    <Handle
      key={name}
      index={index}
      quad={corners.onScreen}
      isChosen={index === chosenIndex}
      onChoose={corners.choose}
    />
  ));
}

const styles = StyleSheet.create({
  handle: { position: "absolute", left: -BOX / 2, top: -BOX / 2, width: BOX, height: BOX },
});
