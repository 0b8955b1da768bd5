import { useTranslation } from "react-i18next";
import { Row } from "../../components/Row";
import { Segments } from "../../components/Segments";
import { ToolButton } from "../../components/ToolButton";
import { reshapeCropFrame } from "../../geometry/cropFrame";
import { shownAspect, shownToSourceRect, sourceToShownRect, turnedClockwise } from "../../geometry/picture";
import { UNIT_RECT } from "../../geometry/rect";
import { PAPER_SHAPES, paperAspect } from "../../geometry/sheet";

export function CropTools({ picture, shape, onShape, onChange }) {
  const { t } = useTranslation();
  const aspect = shownAspect(picture, picture.crop);

  function reshape(newAspect) {
    const frame = reshapeCropFrame(
      sourceToShownRect(picture, picture.crop),
      newAspect / shownAspect(picture, UNIT_RECT),
    );
    onChange({ crop: shownToSourceRect(picture, frame) });
  }

  function chooseShape(paper) {
    onShape(paper);
    if (paper) reshape(paperAspect(paper, aspect > 1.001));
  }

  const papers = Object.keys(PAPER_SHAPES).map((value) => ({ value, label: t(`paper.${value}`) }));
  return (
    <>
      <Segments
        label={t("edit.cropShape")}
        options={[{ value: null, label: t("edit.free") }, ...papers]}
        value={shape}
        onChange={chooseShape}
      />
      <Row>
        <ToolButton
          icon={aspect > 1 ? "tablet-portrait-outline" : "tablet-landscape-outline"}
          label={t(aspect > 1 ? "edit.upright" : "edit.sideways")}
          disabled={shape === "square"}
          onPress={() => reshape(1 / aspect)}
        />
        <ToolButton
          icon="reload-outline"
          label={t("edit.rotate")}
          onPress={() => onChange({ rotation: turnedClockwise(picture) })}
        />
        <ToolButton
          icon="swap-horizontal-outline"
          label={t("edit.mirror")}
          selected={picture.mirrored}
          onPress={() => onChange({ mirrored: !picture.mirrored })}
        />
      </Row>
    </>
  );
}
