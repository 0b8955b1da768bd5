import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../../components/ActionButton";
import { HintLine } from "../../../components/HintLine";
import { IconButton } from "../../../components/IconButton";
import { Row } from "../../../components/Row";
import { Segments } from "../../../components/Segments";
import { HeadControls } from "./HeadControls";
import { InkOptions, PaperOptions } from "./Options";
import { OverlayControls } from "./OverlayControls";
import { useModeHint } from "./useModeHint";
import { Tools } from "./Tools";

const MODE_ICONS = { move: "move-outline", corners: "scan-outline" };

function ModeRow({ trace: { mode, head, chooseTool, lock } }) {
  const { t } = useTranslation();
  const modes = head ? ["head", "move", "corners"] : ["move", "corners"];
  // Three modes leave no room for icons.
  const options = modes.map((value) => ({ value, label: t(`trace.${value}`), icon: !head && MODE_ICONS[value] }));
  return (
    <Row>
      <Segments options={options} value={mode} onChange={chooseTool} style={styles.grows} />
      <ActionButton icon="lock-closed" label={t("trace.lock")} onPress={lock} />
    </Row>
  );
}

export function MainPanel({ trace }) {
  const { t } = useTranslation();
  const { mode, fit, panel, setPanel } = trace;
  const hint = useModeHint(trace);
  const [options, setOptions] = useState(null);
  const isLocked = mode === "locked";
  const showsPaper = options === "paper" && !isLocked && fit.saved.corners;

  if (mode === "head") {
    return (
      <>
        <HeadControls id={trace.id} head={trace.head} />
        <ModeRow trace={trace} />
      </>
    );
  }
  return (
    <>
      <Row gap={0}>
        <OverlayControls trace={trace} />
        {!isLocked && (
          <IconButton icon="arrow-undo-outline" label={t("trace.undo")} disabled={!fit.canUndo} onPress={fit.undo} />
        )}
      </Row>
      <Tools trace={trace} options={options} onOptions={(name) => setOptions(name === options ? null : name)} />
      {showsPaper && <PaperOptions fit={fit} />}
      {options === "ink" && <InkOptions trace={trace} />}
      {!showsPaper && options !== "ink" && (
        <Row gap={0}>
          <HintLine {...hint} style={styles.grows} />
          <IconButton
            icon={panel.side === "left" ? "chevron-back" : "chevron-forward"}
            label={t("trace.hideControls")}
            onPress={() => setPanel({ ...panel, isOpen: false })}
          />
        </Row>
      )}
      {!isLocked && <ModeRow trace={trace} />}
    </>
  );
}

const styles = StyleSheet.create({ grows: { flex: 1 } });
