import { StyleSheet, View } from "react-native";
import { colors, pt, radii } from "../utils/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** A large row that starts something. Its tile holds `icon`, or its children on white. */
export function ChooserRow({ icon, title, detail, children, ...props }) {
  return (
    <Touchable label={title} style={styles.row} {...props}>
      <View style={[styles.tile, children && styles.pictureTile]}>
        {children ?? <Icon name={icon} size={32} color={colors.accent} />}
      </View>
      <View style={styles.words}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption">{detail}</AppText>
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={16} color={colors.accent} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: pt(14),
    padding: pt(14),
    borderRadius: radii.glass,
    backgroundColor: colors.card,
  },
  tile: {
    width: pt(64),
    height: pt(64),
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.tile,
    backgroundColor: colors.accentTint,
  },
  pictureTile: { width: pt(96), height: pt(96), backgroundColor: colors.white },
  chevron: { padding: pt(5), borderRadius: radii.pill, backgroundColor: colors.accentTint },
  words: { flex: 1, gap: 2 },
});
