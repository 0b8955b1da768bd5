import { Asset } from "expo-asset";
import { File } from "expo-file-system";

/** Reads a temporary file and removes it. */
export function takeFile(uri) {
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}

export const releaseImage = (image) => image.release();

export async function readBundledFile({ name, type, hash, uri }) {
  // An Android release build calls a drawable "downloaded" though it is no file. A fresh Asset copies it out.
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  return new File(localUri).bytes();
}
