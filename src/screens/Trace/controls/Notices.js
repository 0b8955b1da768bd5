import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HintLine } from "../../../components/HintLine";
import { IconButton } from "../../../components/IconButton";
import { pt } from "../../../utils/theme";
import { HANDLE_RADIUS } from "../stage/CornerHandles";
import { useModeHint } from "./useModeHint";

// Where the first line lies, measured from the top inset.
const HINT = { top: pt(64), height: pt(52) };

/** How far the hint moves down to leave the rings free that it would cover. */
function clearanceOf(handles, inset) {
  const downwards = handles.map(({ y }) => y - inset).sort((a, b) => a - b);
  const below = (top, y) => (y < top + HINT.height ? Math.max(top, y + HANDLE_RADIUS + 6) : top);
  return downwards.reduce(below, HINT.top) - HINT.top;
}

/** Drawn in place below the top bar: a modal would block the gestures beneath it. */
export function Notices({ trace }) {
  const { t } = useTranslation();
  const { mode, camera, view, corners, tilt, recording } = trace;
  const hint = useModeHint(trace);
  const { top } = useSafeAreaInsets();
  const marginTop = clearanceOf(view.chosen ? [corners.atRest[view.chosen.index]] : corners.atRest, top);

  async function checkCorners() {
    await trace.unlock();
    trace.chooseTool("corners");
  }

  return (
    <>
      {mode === "corners" && <HintLine {...hint} style={{ marginTop }} />}
      {camera.isDemo && <HintLine text={t("camera.demo")} />}
      {camera.hasFailed && (
        <HintLine
          tone="locked"
          text={t("camera.failed")}
          action={{ label: t("common.tryAgain"), onPress: camera.retry }}
        />
      )}
      {recording.isStarted && mode !== "locked" && <HintLine tone="locked" text={t("timelapse.paused")} />}
      {tilt.hasMoved && (
        <HintLine
          tone="locked"
          text={t("tilt.moved")}
          action={{ label: t("tilt.checkCorners"), onPress: checkCorners }}
        >
          <IconButton icon="close" label={t("common.dismiss")} onPress={tilt.acceptMove} />
        </HintLine>
      )}
    </>
  );
}
