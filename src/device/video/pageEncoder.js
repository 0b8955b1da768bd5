import { fromBase64, toBase64 } from "./base64";

/** The page's address is never fetched. It is https because WebCodecs needs a secure context. */
export const PAGE_URL = "https://encoder.invalid/";

/**
 * An encoder that works through the encoder page, which announces itself and then answers each message with one.
 * `openPage({ onMessage, onLost })` loads the page and returns its `{ postMessage, close }`.
 */
export function createPageEncoder(openPage) {
  let page;
  let waiting;
  let loss;

  const nextAnswer = () => new Promise((resolve, reject) => (waiting = { resolve, reject }));

  function onLost(error) {
    loss = error;
    waiting.reject(error);
  }

  async function request(step, input) {
    if (loss) throw loss;
    const answer = nextAnswer();
    page.postMessage(JSON.stringify({ step, input }));
    const { parts, error } = JSON.parse(await answer);
    if (error) throw new Error(error);
    return parts.map(({ position, base64 }) => ({ position, bytes: fromBase64(base64) }));
  }

  return {
    async start(format) {
      const announcement = nextAnswer();
      page = openPage({ onMessage: (text) => waiting.resolve(text), onLost });
      await announcement;
      return request("start", format);
    },
    addFrame: (jpeg) => request("addFrame", toBase64(jpeg)),
    finish: () => request("finish"),
    close: () => page?.close(),
  };
}
