import { adjustedShader } from "./adjust";
import { enlargementOf, framedShader, isPreview, previewSize } from "./framing";
import { createPasses } from "./passes";
import { analyseOutline, stepFor } from "./pencil/outline/analyseOutline";
import { selectStrokes } from "./pencil/outline/selectStrokes";
import { shapeStroke } from "./pencil/outline/shapeStroke";
import { strokePath } from "./pencil/outline/strokePath";
import { analyseSketch } from "./pencil/sketch";
import { analyseTones } from "./pencil/tones";

const FRAMING = ["crop", "rotation", "mirrored"];
export const PHOTO = [...FRAMING, "brightness", "contrast"];

/** The analyses of one source picture, each as `(edit) => result`. All are at preview scale, whatever is rendered. */
export function createStages(source, stage) {
  const passesFor = (edit) => createPasses(previewSize(source, edit));

  const framed = stage(FRAMING, (edit) => {
    const { size, fill } = passesFor(edit);
    return { image: fill((temporary) => framedShader(source, edit, size, size, temporary)) };
  });

  /** The edited photo as a shader. A larger render goes back to the source for its own pixels. */
  function photoShader(edit, output, temporary) {
    const passes = passesFor(edit);
    const picture = isPreview(output) ? framed(edit).image : framedShader(source, edit, passes.size, output, temporary);
    return adjustedShader(passes, picture, edit, temporary);
  }

  const photo = stage(PHOTO, (edit) => {
    const { size, fill } = passesFor(edit);
    return { image: fill((temporary) => photoShader(edit, size, temporary)) };
  });

  const sketch = stage([...PHOTO, "detail"], (edit) =>
    analyseSketch(passesFor(edit), photo(edit).image, edit.detail, enlargementOf(source, edit)),
  );
  const tones = stage(PHOTO, (edit) => analyseTones(passesFor(edit), photo(edit).image));
  const curves = stage([...PHOTO, "step"], (edit) =>
    analyseOutline(passesFor(edit), photo(edit).image, edit.step, enlargementOf(source, edit)),
  );
  const outline = (edit) => curves({ ...edit, step: stepFor(edit.detail) });
  const strokes = stage([...PHOTO, "detail"], (edit) => ({
    spines: selectStrokes(outline(edit).curves, previewSize(source, edit), edit.detail).map(shapeStroke),
  }));
  const ink = stage([...PHOTO, "detail", "strength"], (edit) => ({
    path: strokePath(strokes(edit).spines, edit.strength),
  }));

  return { passesFor, photoShader, photo, sketch, tones, outline, strokePath: ink };
}
