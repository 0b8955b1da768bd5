import { useTranslation } from "react-i18next";
import { Row } from "../../../components/Row";
import { ToolButton } from "../../../components/ToolButton";
import { useAfterDoubleTap } from "../../../components/useAfterDoubleTap";
import { withoutCorners } from "../../../geometry/corners";

/** One row, so that the sheet's lower corners stay in view. */
export function CornerRow({ trace: { fit, view, picture, chooseTool, lock } }) {
  const { t } = useTranslation();
  const mayChange = useAfterDoubleTap();
  const canUndo = mayChange && fit.canUndo;
  const canClear = mayChange && fit.saved.corners;

  function clear() {
    view.setChosen(null);
    fit.apply(withoutCorners(fit.saved, picture));
  }

  return (
    <Row gap={2}>
      <ToolButton icon="move-outline" label={t("trace.move")} onPress={() => chooseTool("move")} />
      <ToolButton icon="scan-outline" label={t("trace.corners")} selected onPress={() => chooseTool("move")} />
      <ToolButton icon="arrow-undo-outline" label={t("trace.undo")} disabled={!canUndo} onPress={fit.undo} />
      <ToolButton icon="close-circle-outline" label={t("trace.clear")} disabled={!canClear} onPress={clear} />
      <ToolButton icon="lock-closed" label={t("trace.lock")} onPress={lock} />
    </Row>
  );
}
