import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { registerRootComponent } from "expo";
import { freeSkiaContexts, freeSkiaPictures } from "./src/device/skiaViews.web";

// Skia's modules read CanvasKit as they load, so the app is required only once that is ready.
LoadSkiaWeb({ locateFile: () => canvasKitUrl }).then(() => {
  const { App } = require("./App");
  freeSkiaPictures(globalThis.SkiaViewApi);
  freeSkiaContexts(globalThis.CanvasKit);
  // Another tab has written, and this one must not save over that.
  window.addEventListener("storage", require("./src/state/startUp").readStores);
  registerRootComponent(App);
});
