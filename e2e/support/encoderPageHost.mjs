import { buildEncoderPage } from "../../scripts/encoderPage.mjs";
import { importInNode } from "./deviceCode.mjs";

/**
 * Exports as a phone does, with `page` in the place of its WebView and this process running the app's own end.
 * The WebView's messages arrive at the `messageTarget`: "window" on iOS, "document" on Android.
 */
export async function exportThroughEncoderPage(page, file, recording, messageTarget = "window") {
  const { createPageEncoder, PAGE_URL, writeVideo } = await importInNode(["./video/pageEncoder", "./video/writeVideo"]);
  const html = await buildEncoderPage();
  await page.route("**", (route) =>
    route.request().url() === PAGE_URL ? route.fulfill({ contentType: "text/html", body: html }) : route.abort(),
  );

  async function load(onMessage) {
    await page.exposeFunction("sendToApp", onMessage);
    await page.addInitScript("window.ReactNativeWebView = { postMessage: (text) => void sendToApp(text) }");
    await page.goto(PAGE_URL);
  }

  const encoder = createPageEncoder(({ onMessage, onLost }) => {
    load(onMessage).catch(onLost);
    const dispatch = ([target, data]) => window[target].dispatchEvent(new MessageEvent("message", { data }));
    return { postMessage: (text) => page.evaluate(dispatch, [messageTarget, text]).catch(onLost), close() {} };
  });
  await writeVideo(encoder, file, { ...recording, signal: new AbortController().signal });
}
