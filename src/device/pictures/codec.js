import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import { shrinkPicture } from "./shrinkPicture";

async function uprightImage(source) {
  const context = ImageManipulator.manipulate(source);
  return context.renderAsync().finally(() => context.release());
}

export async function decodeAsset({ uri }, { format, width, height }, longSide) {
  // The manipulator decodes at full size, so a large picture goes through expo-image, which samples it down.
  // Only then, and never a GIF: on Android expo-image returns an animation, which the manipulator refuses.
  const isLarge = Math.max(width, height) > longSide;
  if (!isLarge || format === "GIF") return uprightImage(uri);

  const sampled = await Image.loadAsync(uri, { maxWidth: longSide, maxHeight: longSide });
  try {
    return await uprightImage(sampled);
  } finally {
    sampled.release();
    // expo-image caches what it loads, on iOS with the location data.
    await Image.clearDiskCache();
  }
}

export function encodePicture(image, output) {
  return shrinkPicture(image, image, output).finally(() => image.release());
}
