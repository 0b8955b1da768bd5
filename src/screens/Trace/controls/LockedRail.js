import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Glass } from "../../../components/Glass";
import { IconButton } from "../../../components/IconButton";
import { EdgeDock, ExpandButton } from "./CollapsiblePanel";
import { OverlayControls } from "./OverlayControls";

/** What is left of the panel while drawing, on whichever side the free hand is. */
export function LockedRail({ trace }) {
  const { t } = useTranslation();
  const { panel, setPanel } = trace;
  return (
    <EdgeDock side={panel.side}>
      <Glass testID="rail" style={styles.rail}>
        <OverlayControls trace={trace} vertical />
        <IconButton
          icon="swap-horizontal-outline"
          label={t("trace.otherSide")}
          onPress={() => setPanel({ ...panel, side: panel.side === "left" ? "right" : "left" })}
        />
        <ExpandButton panel={panel} onChange={setPanel} />
      </Glass>
    </EdgeDock>
  );
}

const styles = StyleSheet.create({ rail: { padding: 0, gap: 0 } });
