import { Platform } from "react-native";

const DEFAULT_TAG = "ExpoKeepAwakeDefaultTag";
const tags = new Set();

export const double = {
  hasActivity: true,
  get isAwake() {
    return tags.size > 0;
  },
  reset() {
    double.hasActivity = true;
    tags.clear();
  },
};

function needActivityOnAndroid() {
  if (Platform.OS === "android" && !double.hasActivity) throw new Error("The current activity is no longer available");
}

export async function activateKeepAwakeAsync(tag = DEFAULT_TAG) {
  needActivityOnAndroid();
  tags.add(tag);
}

export async function deactivateKeepAwake(tag = DEFAULT_TAG) {
  needActivityOnAndroid();
  tags.delete(tag);
}
