import { File } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { shrinkSteps } from "./sizes";
import { toSrgb } from "./toSrgb";

const SAVE_FORMATS = { jpg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** The upright image of a URI or of another image, resized to each of `sizes` in turn. */
async function render(source, sizes = []) {
  const context = ImageManipulator.manipulate(source);
  sizes.forEach((size) => context.resize(size));
  return context.renderAsync().finally(() => context.release());
}

export async function decodeAsset({ uri }, { width, height, isAnimated }, longSide) {
  // The manipulator decodes at full size, so a large picture goes through expo-image, which samples it down.
  // Only then, and never an animation: on Android expo-image returns no bitmap for one, and the manipulator refuses it.
  const isLarge = Math.max(width, height) > longSide;
  if (!isLarge || isAnimated) return render(uri);

  const sampled = await Image.loadAsync(uri, { maxWidth: longSide, maxHeight: longSide });
  try {
    return await render(sampled);
  } finally {
    sampled.release();
    // expo-image caches what it loads, on iOS with the location data.
    await Image.clearDiskCache();
  }
}

export async function shrinkPicture(source, size, { longSide, extension, quality }) {
  const image = await render(source, shrinkSteps(size, longSide));
  const saving = image.saveAsync({ format: SAVE_FORMATS[extension], compress: quality });
  const { uri, width, height } = await saving.finally(() => image.release());
  const file = new File(uri);
  return { bytes: await file.bytes().finally(() => file.delete()), extension, width, height };
}

/** The manipulator keeps a picture's colour space, so its file is only a step on the way, saved at full quality. */
export async function encodePicture(image, output) {
  const picture = await shrinkPicture(image, image, { ...output, quality: 1 }).finally(() => image.release());
  return toSrgb(picture, output.quality);
}
