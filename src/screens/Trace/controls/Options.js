import { useTranslation } from "react-i18next";
import { Segments } from "../../../components/Segments";
import { Toggle } from "../../../components/Toggle";
import { PAPER_SHAPES } from "../../../geometry/sheet";
import { colors, inks } from "../../../utils/theme";

export function PaperOptions({ fit }) {
  const { t } = useTranslation();
  const papers = [null, ...Object.keys(PAPER_SHAPES)];
  return (
    <>
      <Segments
        label={t("trace.paper")}
        options={papers.map((value) => ({ value, label: t(`paper.${value ?? "measured"}`) }))}
        value={fit.saved.paper}
        onChange={(paper) => fit.reshape({ paper })}
      />
      <Toggle
        label={t("paper.keepProportions")}
        value={fit.saved.keepProportions}
        onChange={(keepProportions) => fit.reshape({ keepProportions })}
      />
    </>
  );
}

export function InkOptions({ trace: { alignment, set } }) {
  const { t } = useTranslation();
  const swatch = (color) =>
    color === colors.white ? { icon: "ellipse-outline" } : { icon: "ellipse", iconColor: color };
  return (
    <Segments
      label={t("trace.ink")}
      options={Object.entries(inks).map(([value, color]) => ({ value, label: t(`inks.${value}`), ...swatch(color) }))}
      value={alignment.ink}
      onChange={(ink) => set({ ink })}
    />
  );
}
