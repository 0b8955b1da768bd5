import { BlendMode, FilterMode, MipmapMode, Skia } from "@shopify/react-native-skia";
import { withScope } from "../utils/scope";

/**
 * Records an image that fills the unit square, in the colour `tint` if that is given. Mipmaps keep its thin lines whole
 * when it is shown small, and Skia's Image component draws in a way that turns them off.
 */
export const unitPicture = (image, tint) =>
  withScope((temporary) => {
    const paint = temporary(Skia.Paint());
    if (tint) paint.setColorFilter(temporary(Skia.ColorFilter.MakeBlend(Skia.Color(tint), BlendMode.SrcIn)));
    const recorder = temporary(Skia.PictureRecorder());
    const canvas = recorder.beginRecording();
    canvas.scale(1 / image.width(), 1 / image.height());
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint);
    return recorder.finishRecordingAsPicture();
  });
