import { Pressable, StyleSheet } from "react-native";
import { TOUCH_TARGET } from "../utils/theme";

/** The base of every button: a name, a thumb-sized target and a pressed look. */
export function Touchable({ label, selected, disabled, style, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
  pressed: { opacity: 0.7, transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.35 },
});
