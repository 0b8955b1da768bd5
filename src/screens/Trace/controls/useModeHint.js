import { useTranslation } from "react-i18next";
import { stretchOf } from "../../../geometry/placement";

const NOTICEABLE_STRETCH = 0.03;

/** HintLine props for the present mode. */
export function useModeHint({ mode, fit, picture, view }) {
  const { t } = useTranslation();
  if (mode === "locked") return { tone: "locked", text: t("trace.lockedHint") };
  if (view.chosen) return { tone: "placing", text: t("trace.nudgeHint") };

  const stretch = stretchOf(fit.saved, picture);
  if (stretch > NOTICEABLE_STRETCH) {
    return {
      tone: "locked",
      text: t("trace.stretched", { percent: Math.round(stretch * 100) }),
      action: { label: t("paper.keepProportions"), onPress: () => fit.update({ keepProportions: true }) },
    };
  }
  if (mode === "corners") return { tone: "placing", text: t("trace.cornersHint") };
  return { tone: "moving", text: t(fit.saved.corners ? "trace.onSheetHint" : "trace.moveHint") };
}
