import { StyleSheet, View } from "react-native";
import { haptics } from "../device/haptics";
import { colors, pt, shadows } from "../utils/theme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

/** A switch whose label is part of its target. */
export function Toggle({ label, value, onChange }) {
  function flip() {
    haptics.toggle();
    onChange(!value);
  }
  return (
    <Touchable role="switch" label={label} aria-checked={value} onPress={flip} style={styles.row}>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
      <AppText variant="button" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexShrink: 1, justifyContent: "flex-start", gap: 8, paddingHorizontal: 4 },
  label: { flexShrink: 1 },
  track: { width: pt(46), padding: 2, borderRadius: pt(14), backgroundColor: colors.rail },
  on: { alignItems: "flex-end", backgroundColor: colors.accent },
  knob: {
    width: pt(24),
    height: pt(24),
    borderRadius: pt(12),
    backgroundColor: colors.white,
    boxShadow: shadows.thumb,
  },
});
