import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";
import { UserError } from "../utils/userError";

const ONE_PIXEL = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };

export function decodeImage(bytes) {
  // Copied, since on phones Skia reads the whole buffer behind a view.
  const data = Skia.Data.fromBytes(new Uint8Array(bytes));
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  // Skia has read only the header so far. A damaged body shows when a pixel is asked for.
  if (image?.readPixels(0, 0, ONE_PIXEL)) return image;
  image?.dispose();
  throw new UserError("unreadablePicture");
}
