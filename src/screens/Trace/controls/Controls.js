import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, pt, WIDEST_PANEL } from "../../../utils/theme";
import { CollapsiblePanel } from "./CollapsiblePanel";
import { CornerRow } from "./CornerRow";
import { LessonCard } from "./LessonCard";
import { LockedRail } from "./LockedRail";
import { MainPanel } from "./MainPanel";
import { Notices } from "./Notices";
import { NudgePad } from "./NudgePad";
import { TopBar } from "./TopBar";

const FADED = 0.12;

/** Everything that floats over the stage. It fades while a corner is dragged, in case it covers the paper's. */
export function Controls({ trace }) {
  const { mode, head, view, panel, setPanel } = trace;
  const { draft } = trace.corners;
  const { top } = useSafeAreaInsets();
  const isDragging = useDerivedValue(() => draft.get() !== null);
  const fade = useAnimatedStyle(() => ({ opacity: withTiming(isDragging.get() ? FADED : 1, { duration: 150 }) }));

  // On the web an animated view inlines its styles, where box-none means nothing, so that is a prop here.
  return (
    <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, fade]}>
      <View style={[styles.statusBacking, { height: top }]} />
      <View style={[styles.top, { top: top + 12 }]}>
        <TopBar trace={trace} />
        <View style={styles.cards}>
          {head && mode !== "corners" && <LessonCard id={trace.id} head={head} />}
          <Notices trace={trace} />
        </View>
      </View>
      {view.chosen && <NudgePad trace={trace} />}
      {mode === "locked" && !panel.isOpen ? (
        <LockedRail trace={trace} />
      ) : (
        <CollapsiblePanel panel={panel} onChange={setPanel}>
          {mode === "corners" ? <CornerRow trace={trace} /> : <MainPanel trace={trace} />}
        </CollapsiblePanel>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  statusBacking: { backgroundColor: colors.shade, pointerEvents: "none" },
  top: { position: "absolute", left: 12, right: 12, gap: pt(8), pointerEvents: "box-none" },
  cards: { width: "100%", maxWidth: WIDEST_PANEL, alignSelf: "center", gap: pt(6), pointerEvents: "box-none" },
});
