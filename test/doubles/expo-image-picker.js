import { randomUUID } from "node:crypto";
import { double as disk, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { samplePicture } from "./shared/nativeImage";
import { permissionResponse } from "./shared/permission";

function resultOf(choice) {
  if (choice instanceof Error) throw choice;
  if (choice === null) return { canceled: true, assets: null };
  // Android copies nothing when it cannot tell a file's type.
  if (typeof choice === "string") return { canceled: false, assets: [{ type: null, uri: choice }] };
  const uri = disk.put(new File(Paths.cache, "ImagePicker", `${randomUUID()}.jpeg`).uri, choice);
  return { canceled: false, assets: [{ type: "image", uri, fileSize: choice.length }] };
}

export const requestMediaLibraryPermissionsAsync = async () => permissionResponse(double.access);

export async function launchImageLibraryAsync() {
  double.timesOpened += 1;
  return resultOf(double.choice === undefined ? samplePicture("jpeg") : double.choice);
}

export async function getPendingResultAsync() {
  const { pendingChoice } = double;
  double.pendingChoice = null;
  return Platform.OS === "android" && pendingChoice ? resultOf(pendingChoice) : null;
}

export const double = {
  reset() {
    /** The answer to the permission prompt: "all", "limited" or "none". */
    double.access = "all";
    /** A file's bytes, null to cancel, an Error, or the URI of a file of unknown type. Unset, it is a small JPEG. */
    double.choice = undefined;
    /** The choice made before Android killed the app. */
    double.pendingChoice = null;
    double.timesOpened = 0;
  },
};

double.reset();
