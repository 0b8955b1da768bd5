import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { releaseImage, takeFile } from "./files";
import { shrinkSteps } from "./sizes";

const SAVE_FORMATS = { jpg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** Fits a URI or a decoded image of the given size within `longSide`, and encodes it. */
export async function shrinkPicture(source, size, { longSide, extension, quality }) {
  const context = ImageManipulator.manipulate(source);
  let image;
  try {
    shrinkSteps(size, longSide).forEach((step) => context.resize(step));
    image = await context.renderAsync();
    const { uri, width, height } = await image.saveAsync({ format: SAVE_FORMATS[extension], compress: quality });
    return { bytes: await takeFile(uri), extension, width, height };
  } finally {
    context.release();
    if (image) releaseImage(image);
  }
}
