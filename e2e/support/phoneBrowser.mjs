import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sirv from "sirv";
import { launchChromium } from "../../scripts/chromium.mjs";
import { ROOT } from "../../scripts/run.mjs";
import { deskFile } from "./desks.mjs";

const FOLDER = "/app/";

export const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, hasTouch: true, isMobile: true };

/** Serves dist/ to a Chromium whose camera shows a still picture. `camera` may be "denied" or "none" instead. */
export async function startPhoneBrowser(camera = "granted") {
  const serveBuild = sirv(join(ROOT, "dist"), { dev: true });
  const server = createServer((request, response) => {
    // Below the server's root, which shows that the build's addresses are relative.
    request.url = request.url.startsWith(FOLDER) ? request.url.replace(FOLDER, "/") : "/missing";
    serveBuild(request, response);
  });
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  const folder = mkdtempSync(join(tmpdir(), "camera-"));
  const feed = join(folder, "feed.mjpeg");
  // Chromium reads the file each time the camera starts, and one JPEG is a valid motion JPEG.
  const showCamera = (jpeg) => copyFileSync(jpeg, feed);
  showCamera(deskFile("tilt-20.jpg"));

  const device = ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${feed}`];
  const flags = {
    granted: [...device, "--use-fake-ui-for-media-stream"],
    denied: [...device, "--deny-permission-prompts"],
    none: ["--use-fake-device-for-media-stream=device-count=0"],
  };
  const browser = await launchChromium(flags[camera]);

  return {
    url: `http://127.0.0.1:${server.address().port}${FOLDER}`,
    browser,
    showCamera,
    async stop() {
      await browser.close();
      server.close();
      rmSync(folder, { recursive: true });
    },
  };
}
