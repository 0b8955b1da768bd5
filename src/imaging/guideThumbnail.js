import { ImageFormat, PaintStyle, Skia, StrokeCap } from "@shopify/react-native-skia";
import { HEAD_ASPECT, projectHead } from "../geometry/headGuide";
import { mapLines, svgPath } from "../geometry/lines";
import { scaling } from "../geometry/matrix";
import { withScope } from "../utils/scope";

const HEIGHT = 480;
const WIDTH = Math.round(HEIGHT * HEAD_ASPECT);
const STROKES = { far: { alpha: 0.18, width: 2 }, near: { alpha: 0.85, width: 3.5 } };

/** The finished head at the given angle, as ink on clear film. */
export const drawGuideThumbnail = (lesson, { yaw, pitch }) =>
  withScope((temporary) => {
    const { current, earlier } = projectHead(lesson, { step: lesson.steps.length, yaw, pitch });
    const surface = temporary(Skia.Surface.Make(WIDTH, HEIGHT));
    const canvas = surface.getCanvas();
    const paint = temporary(Skia.Paint());
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeCap(StrokeCap.Round);
    canvas.clear(Skia.Color("transparent"));

    for (const [side, { alpha, width }] of Object.entries(STROKES)) {
      const lines = mapLines(scaling(WIDTH, HEIGHT), [...earlier[side], ...current[side]]);
      paint.setAlphaf(alpha);
      paint.setStrokeWidth(width);
      canvas.drawPath(temporary(Skia.Path.MakeFromSVGString(svgPath(lines))), paint);
    }
    return { bytes: temporary(surface.makeImageSnapshot()).encodeToBytes(ImageFormat.PNG, 100), extension: "png" };
  });
