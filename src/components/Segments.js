import { StyleSheet, View } from "react-native";
import { colors, radii } from "../utils/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** One choice among `options`, each `{ value, label, icon? }`. */
export function Segments({ label, options, value, onChange, style }) {
  return (
    <View role="group" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.accentDeep : colors.body;
        return (
          <Touchable
            key={option.label}
            label={option.label}
            selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.selection} />}
            {option.icon && <Icon name={option.icon} size={14} color={option.iconColor ?? color} />}
            <AppText variant="control" color={color} centred style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", backgroundColor: colors.track, borderRadius: radii.segment },
  segment: { flexGrow: 1, flexShrink: 1, flexDirection: "row", gap: 4, paddingHorizontal: 6 },
  selection: { position: "absolute", inset: 2, borderRadius: radii.segment - 1.5, backgroundColor: colors.raised },
  label: { flexShrink: 1 },
});
