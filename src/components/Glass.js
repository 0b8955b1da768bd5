import { BlurView } from "expo-blur";
import { StyleSheet, View } from "react-native";
import { colors, pt, radii, shadows } from "../utils/theme";

/** Frosted glass. Its fill is strong enough to carry text without the blur, which Android lacks. */
export function Glass({ style, children, ...props }) {
  return (
    <View style={[styles.glass, style]} {...props}>
      <View style={styles.backdrop}>
        <BlurView intensity={35} tint="light" style={StyleSheet.absoluteFill} />
        <View style={styles.fill} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  glass: { borderRadius: radii.glass, boxShadow: shadows.glass, padding: pt(10), gap: pt(6) },
  backdrop: { ...StyleSheet.absoluteFill, borderRadius: radii.glass, overflow: "hidden", pointerEvents: "none" },
  fill: {
    flex: 1,
    backgroundColor: colors.glass,
    borderRadius: radii.glass,
    borderWidth: 1,
    borderColor: colors.glassEdge,
  },
});
