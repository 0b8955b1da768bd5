import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { build } from "esbuild";
import { launchChromium } from "../chromium.mjs";

const { resolve } = createRequire(import.meta.url);
const beside = (name) => fileURLToPath(new URL(name, import.meta.url));

const withoutReactNative = {
  name: "skia-without-react-native",
  setup(bundler) {
    bundler.onResolve({ filter: /^@shopify\/react-native-skia$/ }, () => ({ path: beside("skiaShim.mjs") }));
  },
};

async function bundle() {
  const { outputFiles } = await build({
    entryPoints: [beside("page.mjs")],
    bundle: true,
    write: false,
    globalName: "imaging",
    external: ["react-native"],
    plugins: [withoutReactNative],
  });
  return outputFiles[0].text;
}

/** Loads CanvasKit and `src/imaging` into a blank Playwright page, as the global `imaging` (see page.mjs). */
export async function loadImaging(page) {
  const wasm = await readFile(resolve("canvaskit-wasm/bin/full/canvaskit.wasm"), "base64");
  await page.addScriptTag({ path: resolve("canvaskit-wasm/bin/full/canvaskit.js") });
  await page.evaluate(async (url) => {
    globalThis.CanvasKit = await globalThis.CanvasKitInit({ locateFile: () => url });
  }, `data:application/wasm;base64,${wasm}`);
  await page.addScriptTag({ content: await bundle() });
}

/** Runs `work(page)` in a Chromium of its own. */
export async function withImagingPage(work) {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    await loadImaging(page);
    return await work(page);
  } finally {
    await browser.close();
  }
}
