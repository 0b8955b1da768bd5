import { useTranslation } from "react-i18next";
import { stretchOf } from "../../../geometry/placement";

const NOTICEABLE_STRETCH = 0.03;
const SCREEN_EDGE = 10;

/** HintLine props for the present mode. */
export function useModeHint({ mode, alignment, fit, picture, stage, view, corners, set }) {
  const { t } = useTranslation();
  if (mode === "locked") return { tone: "locked", text: t("trace.lockedHint") };
  if (view.chosen) return { tone: "placing", text: t("trace.nudgeHint") };

  if (mode !== "corners" && !alignment.overlayVisible) return { tone: "locked", text: t("trace.hiddenHint") };

  const isAtEdge = ({ x }) => x < SCREEN_EDGE || x > stage.width - SCREEN_EDGE;
  if (mode === "corners" && !alignment.wholeFrame && corners.atRest.some(isAtEdge)) {
    const action = { label: t("trace.wholeFrame"), onPress: () => set({ wholeFrame: true }) };
    return { tone: "placing", text: t("trace.edgeHint"), action };
  }

  const stretch = stretchOf({ ...fit.saved, sheetAspect: null }, picture);
  if (stretch > NOTICEABLE_STRETCH) {
    return {
      tone: "locked",
      text: t("trace.stretched", { percent: Math.round(stretch * 100) }),
      action: { label: t("paper.keepProportions"), onPress: () => fit.reshape({ keepProportions: true }) },
    };
  }
  // Taking first corners to the paper's would make the picture fill the sheet, away from the lines already drawn.
  const isBegunWithout = alignment.everLocked && !alignment.corners;
  if (mode === "corners") return { tone: "placing", text: t(isBegunWithout ? "trace.begunHint" : "trace.cornersHint") };
  return { tone: "moving", text: t(fit.saved.corners ? "trace.onSheetHint" : "trace.moveHint") };
}
