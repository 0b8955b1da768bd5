const LEFT = { locked: false, foreground: false, camera: null, torch: false };

const isDrawing = ({ locked, foreground }) => locked && foreground;
const cameraToHold = (state) => (isDrawing(state) ? state.camera : null);

/** Keeps the screen awake and the camera steady for as long as a drawing is locked in the foreground. */
export function createLockLifecycle({ keepAwake, getMeterPoint, onError }) {
  let state = LEFT;
  let latestRequest = 0;
  let isDisposed = false;

  async function lock(camera, refocus) {
    const request = ++latestRequest;
    try {
      await camera.lock(getMeterPoint(), { refocus });
    } catch (error) {
      if (request === latestRequest) onError(error);
    }
  }

  function unlock(camera) {
    latestRequest++;
    // A camera that has stopped may refuse, and holds nothing then.
    camera.unlock().catch(() => {});
  }

  function update(next) {
    if (isDisposed) return;
    const previous = state;
    state = next;

    if (isDrawing(next) && !isDrawing(previous)) keepAwake.activate();
    if (!isDrawing(next) && isDrawing(previous)) keepAwake.deactivate();

    const held = cameraToHold(previous);
    const toHold = cameraToHold(next);
    // Only a camera that was already showing this scene in this light has values worth keeping.
    const isSettled = previous.camera === toHold && previous.foreground && previous.torch === next.torch;
    if (held && held !== toHold) unlock(held);
    if (toHold && !(held === toHold && isSettled)) lock(toHold, !isSettled);
  }

  return {
    update,
    async refocus() {
      if (cameraToHold(state)) await lock(state.camera, true);
    },
    dispose() {
      update(LEFT);
      isDisposed = true;
    },
  };
}
