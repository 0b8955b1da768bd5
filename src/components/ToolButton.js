import { StyleSheet } from "react-native";
import { colors, radii, shadows } from "../utils/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** An icon above a short caption. `label` is its accessible name, where that says more than the caption. */
export function ToolButton({ icon, label, caption = label, iconColor, style, ...props }) {
  const color = props.selected ? colors.accentDeep : colors.body;
  return (
    <Touchable label={label} style={[styles.tool, props.selected && styles.selected, style]} {...props}>
      <Icon name={icon} color={iconColor ?? color} />
      <AppText variant="tool" color={color} centred>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1, alignSelf: "stretch", borderRadius: radii.action, padding: 3, gap: 1 },
  selected: { backgroundColor: colors.raised, boxShadow: shadows.glow },
});
