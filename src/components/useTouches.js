import { createContext, useContext } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { distance } from "../geometry/point";

// A finger rolls a little during a tap, but a slow small move is a correction.
const TAP = { roll: 6, milliseconds: 250, stillness: 1 };

/** Gestures of enclosing views, such as a panel's swipe, which must leave a touch that starts here alone. */
export const OuterGestures = createContext([]);

function clock() {
  "worklet";
  return Date.now();
}

function merged(touches, changed) {
  "worklet";
  const others = touches.filter((touch) => !changed.some(({ id }) => id === touch.id));
  return [...others, ...changed.map(({ id, x, y }) => ({ id, x, y }))].sort((a, b) => a.id - b.id);
}

/**
 * A gesture that reports the touches' own positions, because the built-in ones swallow the start of a move.
 * Its three worklets: `onGrip(touches, isFirst)` whenever a finger lands or lifts, `onMove(from, to)` with the first
 * two touches as they were at that grip and are now, and `onRelease(wasTap)` after the last.
 */
export function useTouches({ onGrip, onMove, onRelease }) {
  const hold = useSharedValue(null);
  const outerGestures = useContext(OuterGestures);

  function grip(touches) {
    "worklet";
    const earlier = hold.get();
    const travel = touches.length > 1 ? Infinity : (earlier?.travel ?? 0);
    hold.set({ from: touches, now: touches, travel, startedAt: earlier?.startedAt ?? clock() });
    onGrip(touches.slice(0, 2), !earlier);
  }

  function release(isLifted) {
    "worklet";
    if (!hold.get()) return;
    const { travel, startedAt } = hold.get();
    hold.set(null);
    const isQuick = clock() - startedAt < TAP.milliseconds;
    onRelease(isLifted && travel < (isQuick ? TAP.roll : TAP.stillness));
  }

  return Gesture.Pan()
    .minDistance(0)
    .blocksExternalGesture(...outerGestures)
    .onTouchesDown(({ changedTouches }) => grip(merged(hold.get()?.now ?? [], changedTouches)))
    .onTouchesMove(({ changedTouches }) => {
      const held = hold.get();
      const now = merged(held?.now ?? [], changedTouches);
      if (now.length !== held?.from.length) return;
      hold.set({ ...held, now, travel: Math.max(held.travel, distance(held.from[0], now[0])) });
      onMove(held.from.slice(0, 2), now.slice(0, 2));
    })
    .onTouchesUp(({ changedTouches }) => {
      const left = (hold.get()?.now ?? []).filter((touch) => !changedTouches.some(({ id }) => id === touch.id));
      if (left.length > 0) grip(left);
      else release(true);
    })
    .onTouchesCancelled(() => release(false));
}
