import { File } from "expo-file-system";
import { Platform } from "react-native";

let isSheetOpen;

export const isAvailableAsync = async () => true;

export async function shareAsync(uri, { mimeType } = {}) {
  if (Platform.OS === "android" && isSheetOpen) throw new Error("Another share request is being processed now.");
  const file = new File(uri);
  double.shared.push({ name: file.name, bytes: file.bytesSync(), mimeType });
  isSheetOpen = true;
  await double.sheetClosed;
  isSheetOpen = false;
}

export const double = {
  reset() {
    isSheetOpen = false;
    /** What has been shared, as `{ name, bytes, mimeType }`. */
    double.shared = [];
    /** Set a promise here to keep the share sheet open until it resolves. */
    double.sheetClosed = null;
  },
};

double.reset();
