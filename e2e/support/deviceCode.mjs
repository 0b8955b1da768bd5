import { fileURLToPath } from "node:url";
import { build } from "esbuild";

const DEVICE_FOLDER = fileURLToPath(new URL("../../src/device", import.meta.url));

// Answered by the test itself. On localhost a page is a secure context, which WebCodecs and OPFS need.
const BLANK_PAGE = "http://localhost/";

async function bundle(modules, options) {
  const contents = modules.map((name) => `export * from "${name}";`).join("\n");
  const stdin = { contents, resolveDir: DEVICE_FOLDER };
  const { outputFiles } = await build({ stdin, bundle: true, write: false, ...options });
  return outputFiles[0].text;
}

/** The exports of modules named from src/device, loaded into this process. */
export async function importInNode(modules) {
  return import(`data:text/javascript,${encodeURIComponent(await bundle(modules, { format: "esm" }))}`);
}

/** Puts the exports of those modules' web versions on the page, as `window[globalName]`. */
export async function importInPage(page, globalName, modules) {
  const script = await bundle(modules, { globalName, resolveExtensions: [".web.js", ".js"] });
  await page.addScriptTag({ content: script });
}

export async function openBlankPage(page) {
  await page.route(BLANK_PAGE, (route) => route.fulfill({ contentType: "text/html", body: "<!doctype html>" }));
  await page.goto(BLANK_PAGE);
}
