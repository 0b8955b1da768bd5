import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { BottomDock } from "../../../components/BottomDock";
import { Glass } from "../../../components/Glass";
import { IconButton } from "../../../components/IconButton";
import { OuterGestures } from "../../../components/useTouches";
import { pt } from "../../../utils/theme";
import { useSideSwipe } from "./useSideSwipe";

const ENTRANCE = 60;

/** Holds glass against the left or right edge, halfway down. */
export function EdgeDock({ side, children }) {
  return <View style={[styles.edge, { [side]: 0 }]}>{children}</View>;
}

export function ExpandButton({ panel, onChange, style }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={panel.side === "left" ? "chevron-forward" : "chevron-back"}
      label={t("trace.showControls")}
      onPress={() => onChange({ ...panel, isOpen: true })}
      style={style}
    />
  );
}

function OpenPanel({ panel, onChange, children }) {
  const collapse = (side) => onChange({ isOpen: false, side });
  const { gesture, style } = useSideSwipe(collapse, panel.side === "left" ? -ENTRANCE : ENTRANCE);
  return (
    <BottomDock>
      <GestureDetector gesture={gesture}>
        <Animated.View testID="panel" style={style}>
          <OuterGestures value={[gesture]}>
            <Glass>{children}</Glass>
          </OuterGestures>
        </Animated.View>
      </GestureDetector>
    </BottomDock>
  );
}

/** A sideways swipe leaves a tab on that edge, which brings the panel back. */
export function CollapsiblePanel(props) {
  const { panel, onChange } = props;
  if (panel.isOpen) return <OpenPanel {...props} />;
  return (
    <EdgeDock side={panel.side}>
      <Glass style={styles.bare}>
        <ExpandButton panel={panel} onChange={onChange} style={styles.tab} />
      </Glass>
    </EdgeDock>
  );
}

const styles = StyleSheet.create({
  edge: { position: "absolute", top: pt(120), bottom: 0, justifyContent: "center", pointerEvents: "box-none" },
  bare: { padding: 0 },
  tab: { height: pt(80) },
});
