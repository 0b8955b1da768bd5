import { StyleSheet } from "react-native";
import { hintTones, pt, radii } from "../utils/theme";
import { AppText } from "./AppText";
import { Row } from "./Row";
import { Touchable } from "./Touchable";

/** One line of guidance, with an optional `action` of `{ label, onPress }`. Only its buttons take touches. */
export function HintLine({ tone = "moving", text, action, style, children }) {
  const { fill, text: color } = hintTones[tone];
  return (
    <Row style={[styles.line, { backgroundColor: fill }, style]}>
      <AppText variant="control" color={color} centred={!action} aria-live="polite" style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="control" color={color} centred style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { borderRadius: radii.hint, paddingHorizontal: pt(8), pointerEvents: "box-none" },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 0, paddingVertical: pt(6), fontWeight: "500", pointerEvents: "none" },
  // On Android, only a view with a background or a radius keeps its touches from the gestures beneath.
  action: { maxWidth: "45%", borderRadius: radii.hint },
  actionLabel: { fontWeight: "800", textDecorationLine: "underline" },
});
