// Runs in Chromium: the measurements that the benchmark and the browser test share.
import { DEFAULT_EDIT } from "../../src/imaging/editSettings";
import { createRenderer } from "../../src/imaging/renderer";

/** Milliseconds that the previews take, pixels read back: a new picture's first, then after each slider's change. */
export function timePreviews(source, settings) {
  const renderer = createRenderer(source);
  const edit = { ...DEFAULT_EDIT, pencil: true, ...settings };
  function time(change) {
    const start = performance.now();
    renderer.preview(Object.assign(edit, change)).dispose();
    return performance.now() - start;
  }
  const times = { whole: time({}), strength: time({ strength: 60 }), detail: time({ detail: 45 }) };
  renderer.dispose();
  return times;
}

/** Counts the bytes of WebGL textures, including those that Skia keeps for reuse, and of surfaces and images in RAM. */
function watchPixels() {
  const live = new Map();
  const meter = { peak: 0, handles: 0, bytes: () => [...live.values()].reduce((sum, bytes) => sum + bytes, 0) };
  function add(owner, bytes) {
    live.set(owner, bytes);
    meter.peak = Math.max(meter.peak, meter.bytes());
  }
  function after(object, method, listener) {
    const original = object[method];
    object[method] = function (...values) {
      const result = original.apply(this, values);
      listener.call(this, result, ...values);
      return result;
    };
  }
  function track(handle, isInRam) {
    meter.handles++;
    if (isInRam) add(handle, 4 * handle.width() * handle.height());
    after(handle, "delete", () => {
      meter.handles--;
      live.delete(handle);
    });
  }

  const gl = WebGL2RenderingContext.prototype;
  after(gl, "texStorage2D", function (_, target, levels, format, width, height) {
    add(this.getParameter(this.TEXTURE_BINDING_2D), 4 * width * height * (levels > 1 ? 4 / 3 : 1));
  });
  after(gl, "deleteTexture", (_, texture) => live.delete(texture));
  const { CanvasKit } = globalThis;
  after(CanvasKit, "MakeSurface", (surface) => track(surface, true));
  after(CanvasKit, "MakeImage", (image) => track(image, true));
  after(CanvasKit.Surface.prototype, "makeImageSnapshot", function (image) {
    track(image, live.has(this));
  });
  return meter;
}

/** Needs a page on which nothing has been drawn yet. Sizes are in MiB; `handles` are undisposed images and surfaces. */
export async function measureMemory(source, settings, { changes, longSide }) {
  const meter = watchPixels();
  const renderer = createRenderer(source);
  const edit = { ...DEFAULT_EDIT, pencil: true, ...settings };
  const sliders = ["brightness", "contrast", "detail", "strength"];
  const reading = () => ({ handles: meter.handles, size: meter.bytes() / 2 ** 20 });
  function slide(count) {
    for (let change = 0; change < count; change++) {
      const slider = sliders[change % sliders.length];
      renderer.preview({ ...edit, [slider]: edit[slider] + 1 + (change % 10) }).dispose();
    }
    renderer.preview(edit).dispose();
    return reading();
  }

  const before = slide(sliders.length);
  const after = slide(changes);
  const start = performance.now();
  await renderer.renderFile(edit, { longSide });
  const fileMs = performance.now() - start;
  renderer.dispose();
  return { before, after, peak: meter.peak / 2 ** 20, fileMs, handlesLeft: meter.handles };
}
