import { useEffect } from "react";

const KEY_STEPS = { ArrowUp: 1, ArrowRight: 1, ArrowDown: -1, ArrowLeft: -1, PageUp: 10, PageDown: -10 };
const SCREEN_READER_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const SCREEN_READER_STOPS = 20;

/**
 * What a slider and a dial share: `live` follows the saved `value` and returns to it if `onCommit` resolves to false,
 * and keys and screen readers can set it. `settle` brings any number into the range.
 */
export function useAdjustable({ label, value, range, live, settle, onCommit }) {
  useEffect(() => live.set(value), [live, value]);

  async function commit(next) {
    live.set(next);
    if (!(await onCommit(next))) live.set(value);
  }

  function onKeyDown({ nativeEvent: { key } }) {
    const next = { Home: range.min, End: range.max }[key] ?? settle(live.get() + KEY_STEPS[key]);
    if (!Number.isNaN(next)) commit(next);
  }

  function onAccessibilityAction({ nativeEvent: { actionName } }) {
    const stride = Math.ceil((range.max - range.min) / SCREEN_READER_STOPS);
    commit(settle(value + (actionName === "increment" ? stride : -stride)));
  }

  const accessibility = {
    accessible: true,
    accessibilityRole: "adjustable",
    accessibilityActions: SCREEN_READER_ACTIONS,
    "aria-label": label,
    "aria-valuemin": range.min,
    "aria-valuemax": range.max,
    "aria-valuenow": value,
    tabIndex: 0,
    onAccessibilityAction,
    onKeyDown,
  };
  return { commit, accessibility };
}
