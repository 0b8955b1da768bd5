import { StyleSheet } from "react-native";
import { colors, pt, radii } from "../utils/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const TONES = {
  primary: { fill: colors.accentDeep, text: colors.white },
  danger: { fill: colors.dangerDeep, text: colors.white },
  plain: { fill: colors.track, text: colors.text },
};

export function ActionButton({ label, icon, tone = "primary", style, ...props }) {
  const { fill, text } = TONES[tone];
  return (
    <Touchable label={label} style={[styles.button, { backgroundColor: fill }, style]} {...props}>
      {icon && <Icon name={icon} size={18} color={text} />}
      <AppText variant="button" color={text} centred style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", gap: 6, borderRadius: radii.action, paddingHorizontal: pt(12), paddingVertical: 4 },
  label: { flexShrink: 1 },
});
