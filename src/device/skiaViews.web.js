/**
 * Skia's web build never frees a canvas's recorded pictures, each of which holds its images, nor forgets a canvas.
 * This frees a picture when the next replaces it, and what a removed canvas left when another appears.
 */
export function freeSkiaPictures(viewApi) {
  const shown = new Map();
  const setProperty = viewApi.setJsiProperty.bind(viewApi);
  const registerView = viewApi.registerView.bind(viewApi);

  viewApi.setJsiProperty = (nativeId, name, picture) => {
    setProperty(nativeId, name, picture);
    if (name !== "picture" || shown.get(String(nativeId)) === picture) return;
    shown.get(String(nativeId))?.dispose();
    shown.set(String(nativeId), picture);
  };

  viewApi.registerView = (nativeId, view) => {
    const removed = Object.keys(viewApi.views).filter((id) => viewApi.views[id].getSize().width === 0);
    for (const id of removed) {
      shown.get(id)?.dispose();
      shown.delete(id);
      delete viewApi.views[id];
      delete viewApi.deferedPictures[id];
    }
    registerView(nativeId, view);
  };
}

/** Nor does it delete a canvas's GL contexts, through which CanvasKit holds on to the whole removed screen. */
export function freeSkiaContexts(canvasKit) {
  const contexts = new Map();
  const getContext = canvasKit.GetWebGLContext.bind(canvasKit);
  const makeGpuContext = canvasKit.MakeWebGLContext.bind(canvasKit);

  canvasKit.GetWebGLContext = (canvas, options) => {
    for (const [handle, context] of contexts) {
      // An offscreen canvas has no `isConnected`.
      if (context.canvas.isConnected !== false) continue;
      context.gpu?.delete();
      canvasKit.deleteContext(handle);
      contexts.delete(handle);
    }
    const handle = getContext(canvas, options);
    contexts.set(handle, { canvas });
    return handle;
  };

  canvasKit.MakeWebGLContext = (handle) => (contexts.get(handle).gpu = makeGpuContext(handle));
}
