import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { build } from "esbuild";

const VIDEO_FOLDER = fileURLToPath(new URL("../src/device/video", import.meta.url));

// The oldest WebViews that have a VideoEncoder.
const WEBVIEWS = ["chrome94", "safari16.4"];
const NO_NETWORK = "default-src 'none'; script-src 'unsafe-inline'; img-src data:";

/** Bundles the page in which phones encode video into the module that the app imports, and returns its HTML. */
export async function buildEncoderPage() {
  const { outputFiles } = await build({
    entryPoints: [join(VIDEO_FOLDER, "pageScript.js")],
    bundle: true,
    minify: true,
    target: WEBVIEWS,
    write: false,
  });
  const html = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${NO_NETWORK}">
<link rel="icon" href="data:,">
<script>${outputFiles[0].text}</script>`;

  await mkdir(join(VIDEO_FOLDER, "build"), { recursive: true });
  await writeFile(join(VIDEO_FOLDER, "build/encoderPage.json"), `${JSON.stringify(html)}\n`);
  return html;
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildEncoderPage();
