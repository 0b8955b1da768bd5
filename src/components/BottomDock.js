import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_MARGIN, WIDEST_PANEL } from "../utils/theme";

/** Holds a floating panel above the home bar, and lets touches pass on either side of it. */
export function BottomDock({ onLayout, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View onLayout={onLayout} style={[styles.dock, { bottom: bottom + 16 }]}>
      <View style={styles.slot}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  slot: { width: "100%", maxWidth: WIDEST_PANEL, pointerEvents: "box-none" },
});
