import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Glass } from "../../../components/Glass";
import { IconButton } from "../../../components/IconButton";
import { Row } from "../../../components/Row";
import { pt } from "../../../utils/theme";

const ARROWS = {
  up: { icon: "arrow-up", x: 0, y: -1 },
  left: { icon: "arrow-back", x: -1, y: 0 },
  right: { icon: "arrow-forward", x: 1, y: 0 },
  down: { icon: "arrow-down", x: 0, y: 1 },
};

function Arrow({ name, onNudge }) {
  const { t } = useTranslation();
  return <IconButton icon={ARROWS[name].icon} label={t(`nudge.${name}`)} onPress={() => onNudge(ARROWS[name])} />;
}

/** Arrows for the chosen corner, in the half of the screen that it is not in. */
export function NudgePad({ trace: { view, corners } }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { point } = view.chosen;
  const place = point.y < 0 ? { bottom: bottom + pt(100) } : { top: top + pt(124) };

  return (
    <View style={[styles.lane, place]}>
      <Glass style={styles.pad}>
        <Arrow name="up" onNudge={corners.nudge} />
        <Row gap={4}>
          <Arrow name="left" onNudge={corners.nudge} />
          <IconButton backed icon="checkmark" label={t("nudge.done")} onPress={() => corners.choose(null)} />
          <Arrow name="right" onNudge={corners.nudge} />
        </Row>
        <Arrow name="down" onNudge={corners.nudge} />
      </Glass>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { position: "absolute", left: 0, right: 0, alignItems: "center", pointerEvents: "box-none" },
  pad: { alignItems: "center", gap: 4, padding: 4 },
});
