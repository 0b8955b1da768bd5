// The crop frame is a rect in fractions of the whole picture as shown.
// A grip is `{ x, y }`, each -1, 0 or 1: the sides that a drag moves. No side at all moves the whole frame.
import { clamp } from "./point";
import { fitInside, nearestIn, rectContains, UNIT_RECT } from "./rect";

const SMALLEST_SIDE = 0.05;

/** `reach` is how far from a side, along each axis, a touch still takes it. Null for a touch that takes nothing. */
export function gripAt(rect, point, reach) {
  "worklet";
  const around = { x: rect.x - reach.x, y: rect.y - reach.y, w: rect.w + 2 * reach.x, h: rect.h + 2 * reach.y };
  if (!rectContains(around, point)) return null;
  const side = (position, start, length, within) => {
    const inside = Math.min(within, length / 3);
    if (position < start + inside) return -1;
    return position > start + length - inside ? 1 : 0;
  };
  return { x: side(point.x, rect.x, rect.w, reach.x), y: side(point.y, rect.y, rect.h, reach.y) };
}

/** Along one axis: the point that stays put, where in the frame it lies, the length asked for, and the most that fits. */
function pullSide(start, length, side, shift) {
  "worklet";
  const share = (1 - side) / 2;
  const pivot = start + length * share;
  const room = side === 0 ? 1 : side > 0 ? 1 - pivot : pivot;
  return { pivot, share, wanted: length + side * shift, room };
}

function placed(x, y, w, h) {
  "worklet";
  return { ...nearestIn({ x: 0, y: 0, w: 1 - w, h: 1 - h }, { x, y }), w, h };
}

export function dragCropFrame(rect, grip, shift, keepsShape) {
  "worklet";
  if (grip.x === 0 && grip.y === 0) return placed(rect.x + shift.x, rect.y + shift.y, rect.w, rect.h);
  const across = pullSide(rect.x, rect.w, grip.x, shift.x);
  const down = pullSide(rect.y, rect.h, grip.y, shift.y);
  let w = clamp(across.wanted, SMALLEST_SIDE, across.room);
  let h = clamp(down.wanted, SMALLEST_SIDE, down.room);
  if (keepsShape) {
    const pulls = [grip.x && across.wanted / rect.w - 1, grip.y && down.wanted / rect.h - 1];
    const asked = 1 + (pulls[0] + pulls[1]) / (Math.abs(grip.x) + Math.abs(grip.y));
    const most = Math.min(across.room / rect.w, down.room / rect.h);
    const growth = clamp(asked, SMALLEST_SIDE / Math.max(rect.w, rect.h), most);
    w = rect.w * growth;
    h = rect.h * growth;
  }
  return placed(across.pivot - w * across.share, down.pivot - h * down.share, w, h);
}

/** The frame with another width / height (in fractions), about the same centre and with its longest reach kept. */
export function reshapeCropFrame(rect, aspect) {
  const largest = fitInside(aspect, UNIT_RECT);
  const size = Math.max(rect.w, rect.h);
  const w = largest.w * size;
  const h = largest.h * size;
  return placed(rect.x + (rect.w - w) / 2, rect.y + (rect.h - h) / 2, w, h);
}
