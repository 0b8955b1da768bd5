import { isPreview } from "./framing";
import { TILE } from "./gpu";
import { accentShader } from "./pencil/outline/accents";
import { drawStrokes } from "./pencil/outline/drawStrokes";
import { SHADINGS } from "./pencil/shading";
import { sketchShader } from "./pencil/sketch";
import { withScope } from "./scope";
import { createStages, PHOTO } from "./stages";

function tilesOf({ width, height }) {
  const tiles = [];
  for (let y = 0; y < height; y += TILE) {
    for (let x = 0; x < width; x += TILE) {
      tiles.push({ x, y, width: Math.min(TILE, width - x), height: Math.min(TILE, height - y) });
    }
  }
  return tiles;
}

/** Makes `(edit, output) => steps`: the functions that, called in turn with a canvas, draw the picture at any size. */
export function createLayers(source, stage) {
  const stages = createStages(source, stage);

  /** A layer that the GPU paints. Its preview is kept until `settings` change, and other sizes go tile by tile. */
  function shaderLayer(settings, makeShader) {
    function render(edit, output, tile) {
      const passes = stages.passesFor(edit);
      const job = { passes, output, pixel: passes.size.width / output.width };
      const texture = passes.paintTile((temporary) => makeShader(edit, job, temporary), output, tile);
      return withScope((temporary) => temporary(texture).makeNonTextureImage());
    }
    const preview = stage([...PHOTO, ...settings], (edit) => ({ image: render(edit, stages.passesFor(edit).size) }));
    const tileStep = (edit, output, tile) => (canvas) =>
      withScope((temporary) => canvas.drawImage(temporary(render(edit, output, tile)), tile.x, tile.y));

    return (edit, output) =>
      isPreview(output)
        ? [(canvas) => canvas.drawImage(preview(edit).image, 0, 0)]
        : tilesOf(output).map((tile) => tileStep(edit, output, tile));
  }

  const photo = shaderLayer([], (edit, { output }, temporary) => stages.photoShader(edit, output, temporary));

  const sketch = shaderLayer(["detail", "strength"], (edit, { passes, output }, temporary) => {
    const picture = isPreview(output) ? stages.photo(edit).image : stages.photoShader(edit, output, temporary);
    return sketchShader(passes, picture, stages.sketch(edit), edit.strength, temporary);
  });

  const shading = shaderLayer(["shading"], (edit, { passes, pixel }, temporary) =>
    passes.bind(SHADINGS[edit.shading], { ...stages.tones(edit), pixel }, temporary),
  );

  const accents = shaderLayer(["detail"], (edit, { passes, pixel }, temporary) =>
    accentShader(passes, { accents: stages.outline(edit).accents, detail: edit.detail, pixel }, temporary),
  );

  const strokes = (edit, output) => [
    (canvas) => {
      const { size } = stages.passesFor(edit);
      drawStrokes(canvas, stages.strokes(edit).spines, { size, output, strength: edit.strength });
    },
  ];

  const lineStyles = { sketch: [sketch], outline: [accents, strokes] };
  function layersOf({ pencil, lineStyle, shading: kind }) {
    if (!pencil) return [photo];
    return kind === "none" ? lineStyles[lineStyle] : [shading, ...lineStyles[lineStyle]];
  }

  return (edit, output) => layersOf(edit).flatMap((layer) => layer(edit, output));
}
