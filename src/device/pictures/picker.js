import { Directory, File, Paths } from "expo-file-system";
import { getPendingResultAsync, launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { UserError } from "../../utils/userError";

// With these, both platforms copy the file as it is and decode nothing.
const UNTOUCHED_PICTURE = { mediaTypes: ["images"], quality: 1, preferredAssetRepresentationMode: "current" };
const LIBRARY_FOLDERS = ["ImagePicker", "ImageManipulator"];

async function chosenAsset(pickerResult) {
  try {
    return (await pickerResult)?.assets?.[0] ?? null;
  } catch {
    throw new UserError("unreadablePicture");
  }
}

/** The asset to hand to `importPicture`, or null on cancel. */
export async function pickPicture() {
  // Both platforms report limited access as granted.
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) throw new UserError("galleryDenied");
  return chosenAsset(launchImageLibraryAsync(UNTOUCHED_PICTURE));
}

/** For start-up: what was picked just before Android killed the app, or null. */
export async function pendingPicture() {
  // An import that was killed midway has left its copies here.
  const folders = LIBRARY_FOLDERS.map((name) => new Directory(Paths.cache, name));
  folders.filter((folder) => folder.exists).forEach((folder) => folder.delete());
  return chosenAsset(getPendingResultAsync());
}

export const readAsset = (asset) => new File(asset.uri).bytes();

export function discardAsset(asset) {
  // An asset without a type was not copied: its address is the user's own file.
  if (!asset.type) return;
  const copy = new File(asset.uri);
  if (copy.exists) copy.delete();
}
