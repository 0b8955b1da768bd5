import { File } from "expo-file-system";
import { Platform } from "react-native";
import { permissionResponse } from "./shared/permission";

// Android's MimeTypeMap finds an extension only in an encoded name made of these.
const NAME_THAT_ANDROID_CAN_TYPE = /\/[\w.\-()%]+$/;

let isGranted;

export async function requestPermissionsAsync(writeOnly = false) {
  double.requests.push({ writeOnly });
  const response = permissionResponse(double.access);
  isGranted = response.granted;
  return response;
}

export class Asset {
  static async create(uri) {
    if (!isGranted) throw new Error("Missing permission to write to the media library");
    const file = new File(uri);
    if (!file.extension) throw new Error(`File '${file.name}' has no extension`);
    const isTyped = Platform.OS === "ios" || NAME_THAT_ANDROID_CAN_TYPE.test(uri);
    double.gallery.push({ name: file.name, bytes: file.bytesSync(), isVideo: isTyped && file.extension === ".mp4" });
    return new Asset();
  }
}

export const double = {
  reset() {
    isGranted = false;
    /** The answer to the permission prompt: "all", "limited" or "none". */
    double.access = "all";
    double.requests = [];
    /** What has been saved, as `{ name, bytes, isVideo }`. */
    double.gallery = [];
  },
};

double.reset();
