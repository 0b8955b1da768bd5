import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, pt } from "../utils/theme";
import { AppText } from "./AppText";
import { Glass } from "./Glass";

/** Floats over the middle of a screen. Without a `share` from 0 to 1 it shows a spinner. */
export function ProgressCard({ label, share, children }) {
  const percent = Math.round(share * 100);
  return (
    <View style={styles.middle}>
      <Glass style={styles.card}>
        <AppText variant="button" centred>
          {label}
        </AppText>
        {share === undefined ? (
          <ActivityIndicator aria-label={label} color={colors.accent} />
        ) : (
          <View accessible role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.bar}>
            <View style={[styles.done, { width: `${percent}%` }]} />
          </View>
        )}
        {children}
      </Glass>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center", pointerEvents: "box-none" },
  card: { width: pt(250), padding: pt(20), gap: pt(14) },
  bar: { height: 6, borderRadius: 3, overflow: "hidden", backgroundColor: colors.track },
  done: { height: "100%", backgroundColor: colors.accent },
});
