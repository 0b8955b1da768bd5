import { BlendMode, Skia } from "@shopify/react-native-skia";
import { withScope } from "../utils/scope";
import { isPreview } from "./framing";
import { accentShader } from "./pencil/outline/accents";
import { SHADINGS } from "./pencil/shading";
import { sketchShader } from "./pencil/sketch";
import { createStages, PHOTO } from "./stages";

/** Makes `(edit, output, tile) => texture`: one tile of the finished picture at the size `output`. */
export function createLayers(source, stage) {
  const stages = createStages(source, stage);

  function shadingShader(edit, { passes, pixel }, temporary) {
    return passes.bind(SHADINGS[edit.shading], { ...stages.tones(edit), pixel }, temporary);
  }

  const previewShading = stage([...PHOTO, "shading"], (edit) => {
    const passes = stages.passesFor(edit);
    return { image: passes.fill((temporary) => shadingShader(edit, { passes, pixel: 1 }, temporary)) };
  });

  // Each layer is a shader, or a path to fill in black. The lowest comes first.
  function layersOf(edit, job, temporary) {
    const { passes, output, pixel } = job;
    if (!edit.pencil) return [{ shader: stages.photoShader(edit, output, temporary) }];

    const layers = [];
    if (edit.shading !== "none") {
      const kept = isPreview(output) && passes.stretch(previewShading(edit).image, temporary);
      layers.push({ shader: kept || shadingShader(edit, job, temporary) });
    }
    if (edit.lineStyle === "outline") {
      const { accents } = stages.outline(edit);
      layers.push({ shader: accentShader(passes, { accents, detail: edit.detail, pixel }, temporary) });
      layers.push({ path: stages.strokePath(edit).path });
    } else {
      const photo = isPreview(output) ? stages.photo(edit).image : stages.photoShader(edit, output, temporary);
      layers.push({ shader: sketchShader(passes, photo, stages.sketch(edit), edit.strength, temporary) });
    }
    return layers;
  }

  return (edit, output, tile) =>
    withScope((temporary) => {
      const passes = stages.passesFor(edit);
      const layers = layersOf(edit, { passes, output, pixel: passes.size.width / output.width }, temporary);
      return passes.drawTile(output, tile, (canvas, paint) => {
        for (const { shader, path } of layers) {
          if (path) {
            canvas.drawPath(path, temporary(Skia.Paint()));
          } else {
            paint.setShader(shader);
            canvas.drawPaint(paint);
          }
          paint.setBlendMode(BlendMode.SrcOver);
        }
      });
    });
}
