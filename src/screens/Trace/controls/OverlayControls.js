import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/IconButton";
import { Slider } from "../../../components/Slider";
import { RANGES } from "../../../utils/ranges";

/** Hide and show, the swap of pencil and photo, and opacity: in the panel's first row, and on the locked rail. */
export function OverlayControls({ trace: { alignment, overlay, opacity, set }, vertical }) {
  const { t } = useTranslation();
  const { overlayVisible } = alignment;
  return (
    <>
      <IconButton
        icon={overlayVisible ? "eye-outline" : "eye-off-outline"}
        label={t(overlayVisible ? "trace.hideOverlay" : "trace.showOverlay")}
        onPress={() => set({ overlayVisible: !overlayVisible })}
      />
      {overlay.hasInk && (
        <IconButton
          icon={overlay.showsInk ? "image-outline" : "pencil-outline"}
          label={t(overlay.showsInk ? "trace.showPhoto" : "trace.showPencil")}
          onPress={overlay.swap}
        />
      )}
      <Slider
        label={t("trace.opacity")}
        value={alignment.opacity}
        range={RANGES.percent}
        unit="%"
        live={opacity}
        vertical={vertical}
        onCommit={(value) => set({ opacity: value })}
        style={!vertical && { flex: 1 }}
      />
    </>
  );
}
