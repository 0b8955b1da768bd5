import { Asset } from "expo-asset";
import { File } from "expo-file-system";

export async function readBundledFile({ name, type, hash, uri }) {
  // An Android release build calls a drawable "downloaded" though it is no file. A fresh Asset copies it out.
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  return new File(localUri).bytes();
}
