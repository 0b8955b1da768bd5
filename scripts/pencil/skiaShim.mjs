// Stands where "@shopify/react-native-skia" is imported: the library's own web API, without React Native.
import { JsiSkApi } from "@shopify/react-native-skia/lib/module/skia/web";

export * from "@shopify/react-native-skia/lib/module/skia/types";
export const Skia = JsiSkApi(globalThis.CanvasKit);
