import { Skia } from "@shopify/react-native-skia";
import { withScope } from "../../../utils/scope";

/** The polygon around a spine: up one side and down the other, with a point at each end. */
function outlineOf(spine, boldness) {
  const last = spine.length - 1;
  const left = [];
  const right = [];
  spine.forEach(({ x, y, width }, index) => {
    const before = spine[Math.max(index - 1, 0)];
    const after = spine[Math.min(index + 1, last)];
    const scale = (boldness * width) / 2 / (Math.hypot(after.x - before.x, after.y - before.y) || 1);
    const dx = (after.x - before.x) * scale;
    const dy = (after.y - before.y) * scale;
    if (index === 0) left.push({ x: x - dx, y: y - dy });
    left.push({ x: x - dy, y: y + dx });
    right.push({ x: x + dy, y: y - dx });
    if (index === last) left.push({ x: x + dx, y: y + dy });
  });
  return left.concat(right.reverse());
}

/** One path that fills all the spines. */
export function strokePath(spines, strength) {
  const boldness = 2 ** ((strength - 50) / 60);
  return withScope((temporary) => {
    const builder = temporary(Skia.PathBuilder.Make());
    spines.forEach((spine) => builder.addPoly(outlineOf(spine, boldness), true));
    return builder.detach();
  });
}
