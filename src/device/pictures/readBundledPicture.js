import { Asset } from "expo-asset";
import { readBundledFile } from "./bundledFile";
import { inspectPicture } from "./inspectPicture";

/** The file behind a `require()`d PNG or JPEG, as `{ bytes, extension }`. */
export async function readBundledPicture(assetModule) {
  const bytes = await readBundledFile(Asset.fromModule(assetModule));
  return { bytes, extension: inspectPicture(bytes).format.toLowerCase() };
}
