import { UserError } from "../../utils/userError";

const PATIENCE_IN_SECONDS = 30;

/** One step of the encoder, given up when it is cancelled or stalls. */
function encoderStep(run, signal) {
  let watchdog;
  let giveUp;
  return new Promise((resolve, reject) => {
    giveUp = (cause) => reject(Object.assign(new UserError("cannotEncode"), { cause }));
    if (signal.aborted) return giveUp();
    signal.addEventListener("abort", giveUp);
    // Counting ticks leaves out the time that the app spends suspended.
    let seconds = 0;
    watchdog = setInterval(() => ++seconds >= PATIENCE_IN_SECONDS && giveUp(new Error("The encoder stalled")), 1000);
    run().then(resolve, giveUp);
  }).finally(() => {
    clearInterval(watchdog);
    signal.removeEventListener("abort", giveUp);
  });
}

/** Feeds the encoder one frame at a time, and writes what it hands back, so that memory stays flat. */
export async function writeVideo(encoder, file, { readFrame, onProgress, signal, ...format }) {
  async function write(step) {
    for (const { position, bytes } of await encoderStep(step, signal)) await file.write(position, bytes);
  }

  try {
    await write(() => encoder.start(format));
    for (let index = 0; index < format.frameCount; index++) {
      const jpeg = await readFrame(index);
      await write(() => encoder.addFrame(jpeg));
      onProgress?.((index + 1) / format.frameCount);
    }
    await write(() => encoder.finish());
  } finally {
    encoder.close();
  }
}
