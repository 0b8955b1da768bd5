import { StyleSheet, TextInput, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import { pt, type } from "../utils/theme";

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

/** Shows a shared value. Only a text field's content can change from the UI thread, with no React render. */
export function LiveNumber({ live, resting, unit = "" }) {
  // Reanimated hands resting props to React, where a text field shows `defaultValue` in place of `text`.
  const animatedProps = useAnimatedProps(() => {
    const text = `${live.get()}${unit}`;
    return { text, defaultValue: text };
  });
  return (
    <View aria-hidden style={styles.untouchable}>
      <AnimatedInput
        readOnly
        tabIndex={-1}
        maxFontSizeMultiplier={1.3}
        underlineColorAndroid="transparent"
        defaultValue={`${resting}${unit}`}
        animatedProps={animatedProps}
        style={styles.number}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: "none" },
  number: { ...type.control, width: pt(44), padding: 0, textAlign: "center", fontVariant: ["tabular-nums"] },
});
