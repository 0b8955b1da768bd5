import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Glass } from "../../components/Glass";
import { HintLine } from "../../components/HintLine";
import { Row } from "../../components/Row";
import { Segments } from "../../components/Segments";
import { Slider } from "../../components/Slider";
import { Toggle } from "../../components/Toggle";
import { RANGES } from "../../utils/ranges";
import { CropTools } from "./CropTools";

const TAB_ICONS = { adjust: "options-outline", lines: "brush-outline", crop: "crop-outline" };

const CHOICES = { lineStyle: ["sketch", "outline"], shading: ["none", "tones", "hatch"] };

// Line settings show nothing on a photo, so touching one turns pencil on.
const LINE_SLIDER = { range: RANGES.percent, implies: { pencil: true } };
const TONE_SLIDER = { range: RANGES.tone };
const SLIDERS = { brightness: TONE_SLIDER, contrast: TONE_SLIDER, detail: LINE_SLIDER, strength: LINE_SLIDER };

function EditSlider({ name, edit, onTry, onChange }) {
  const { t } = useTranslation();
  const { range, implies } = SLIDERS[name];
  return (
    <Slider
      captioned
      label={t(`edit.${name}`)}
      value={edit[name]}
      range={range}
      onChange={(value) => onTry({ [name]: value, ...implies })}
      onCommit={(value) => onChange({ [name]: value, ...implies })}
    />
  );
}

function LineChoice({ name, edit, onChange }) {
  const { t } = useTranslation();
  return (
    <Segments
      label={t(`edit.${name}`)}
      options={CHOICES[name].map((value) => ({ value, label: t(`edit.${value}`) }))}
      value={edit[name]}
      onChange={(value) => onChange({ [name]: value, pencil: true })}
      style={styles.grows}
    />
  );
}

export function EditPanel({ edit, picture, tab, cropShape, onTab, onCropShape, onTry, onChange }) {
  const { t } = useTranslation();
  const editing = { edit, onTry, onChange };

  return (
    <Glass>
      <Row>
        <Toggle label={t("edit.pencil")} value={edit.pencil} onChange={(pencil) => onChange({ pencil })} />
        {edit.pencil && <LineChoice name="lineStyle" {...editing} />}
      </Row>
      {tab === "adjust" && (
        <View>
          <EditSlider name="brightness" {...editing} />
          <EditSlider name="contrast" {...editing} />
          <EditSlider name="detail" {...editing} />
        </View>
      )}
      {tab === "lines" && (
        <View>
          <EditSlider name="detail" {...editing} />
          <EditSlider name="strength" {...editing} />
          <Row gap={0}>
            <AppText variant="control" aria-hidden style={styles.caption}>
              {t("edit.shading")}
            </AppText>
            <LineChoice name="shading" {...editing} />
          </Row>
        </View>
      )}
      {tab === "crop" && <CropTools picture={picture} shape={cropShape} onShape={onCropShape} onChange={onChange} />}
      <HintLine text={t(tab === "crop" ? "edit.cropHint" : edit.pencil ? "edit.pencilHint" : "edit.photoHint")} />
      <Segments
        options={Object.entries(TAB_ICONS).map(([value, icon]) => ({ value, icon, label: t(`edit.${value}`) }))}
        value={tab}
        onChange={onTab}
      />
    </Glass>
  );
}

const styles = StyleSheet.create({
  grows: { flex: 1 },
  caption: { width: "30%", paddingLeft: 4 },
});
