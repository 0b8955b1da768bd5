// The script of the page that phones load. pageEncoder.js is the other end of its messages.
import { fromBase64, toBase64 } from "./base64";
import { createMp4Encoder } from "./mp4Encoder";

const encoder = createMp4Encoder();
const STEPS = { start: encoder.start, addFrame: (jpeg) => encoder.addFrame(fromBase64(jpeg)), finish: encoder.finish };

const reply = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));

async function answer(event) {
  try {
    const { step, input } = JSON.parse(event.data);
    const parts = await STEPS[step](input);
    reply({ parts: parts.map(({ position, bytes }) => ({ position, base64: toBase64(bytes) })) });
  } catch (error) {
    reply({ error: String(error) });
  }
}

// iOS sends its messages to the window and Android to the document. Capturing hears both.
window.addEventListener("message", answer, { capture: true });
reply({ parts: [] });
