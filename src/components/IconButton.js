import { StyleSheet } from "react-native";
import { colors, radii } from "../utils/theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** `backed` puts a dark disc behind a white icon, which would vanish over white paper. */
export function IconButton({ icon, backed, color = backed ? colors.white : colors.text, style, ...props }) {
  const fill = props.selected ? colors.accentDeep : colors.backing;
  return (
    <Touchable style={[styles.round, backed && { backgroundColor: fill }, style]} {...props}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ round: { borderRadius: radii.pill * 2 } });
