import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { registerRootComponent } from "expo";

// Skia's modules read CanvasKit as they load, so the app is required only once that is ready.
LoadSkiaWeb({ locateFile: () => canvasKitUrl }).then(() => registerRootComponent(require("./App").App));
