import { adjustedShader } from "./adjust";
import { framedShader, framedSize } from "./framing";
import { createPasses } from "./passes";
import { analyseSketch, sketchShader } from "./pencil/sketch";
import { createStageCache } from "./stageCache";

export const PREVIEW_SIDE = 1024;

const FRAMING = ["crop", "rotation", "mirrored"];
const PHOTO = [...FRAMING, "brightness", "contrast"];

/** The pipeline for one source picture. All analysis is at preview scale, and is kept until its settings change. */
export function createStages(source) {
  const { stage, clear } = createStageCache();
  const passesFor = (edit) => createPasses(framedSize(source, edit, PREVIEW_SIDE));

  const framed = stage("framed", FRAMING, (edit) => {
    const { size, paintTile } = passesFor(edit);
    return { image: paintTile((temporary) => framedShader(source, edit, size, size, temporary), size) };
  });

  const photo = stage("photo", PHOTO, (edit) => {
    const passes = passesFor(edit);
    const { image } = framed(edit);
    return { image: passes.paintTile((temporary) => adjustedShader(passes, image, edit, temporary), passes.size) };
  });

  const sketch = stage("sketch", [...PHOTO, "detail"], (edit) =>
    analyseSketch(passesFor(edit), photo(edit).image, edit.detail),
  );

  const isPreview = (output) => Math.max(output.width, output.height) === PREVIEW_SIDE;

  function photoTile(edit, output, tile) {
    const passes = passesFor(edit);
    const picture = isPreview(output) && framed(edit).image;
    return passes.paintTile(
      (temporary) =>
        adjustedShader(passes, picture || framedShader(source, edit, passes.size, output, temporary), edit, temporary),
      output,
      tile,
    );
  }

  function sketchTile(edit, output, tile) {
    const passes = passesFor(edit);
    const analysis = sketch(edit);
    return passes.paintTile(
      (temporary) => {
        const picture = isPreview(output)
          ? photo(edit).image
          : adjustedShader(passes, framedShader(source, edit, passes.size, output, temporary), edit, temporary);
        return sketchShader(passes, picture, analysis, edit.strength, temporary);
      },
      output,
      tile,
    );
  }

  return { photoTile, sketchTile, clear };
}
