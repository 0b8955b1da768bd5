import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "locked-drawing";

let latestCall = Promise.resolve();

// In turn, since a browser grants its wake lock late and cannot release it earlier. A refusal is dropped: Android
// throws without an activity, and a browser in battery saver.
function inTurn(call) {
  latestCall = latestCall.then(() => call(TAG)).catch(() => {});
  return latestCall;
}

export const keepAwake = {
  activate: () => inTurn(activateKeepAwakeAsync),
  deactivate: () => inTurn(deactivateKeepAwake),
};
