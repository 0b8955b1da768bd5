import { useTranslation } from "react-i18next";
import { HintLine } from "../../../components/HintLine";
import { IconButton } from "../../../components/IconButton";
import { useModeHint } from "./useModeHint";

/** Drawn in place below the top bar: a modal would block the gestures beneath it. */
export function Notices({ trace }) {
  const { t } = useTranslation();
  const { mode, camera, tilt, recording } = trace;
  const hint = useModeHint(trace);

  async function checkCorners() {
    await trace.unlock();
    trace.chooseTool("corners");
  }

  return (
    <>
      {mode === "corners" && <HintLine {...hint} />}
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
