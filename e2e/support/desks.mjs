import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

export const deskFile = (name) => fileURLToPath(new URL(`../desks/${name}`, import.meta.url));

export const TARGET = deskFile("target.png");

const DESKS = JSON.parse(readFileSync(deskFile("desks.json"), "utf8"));

/** Where pixels of a frame are on a screen that it fills, or that shows it whole. */
function frameToScreen([frameWidth, frameHeight], pixels, { width, height }, wholeFrame) {
  const scale = (wholeFrame ? Math.min : Math.max)(width / frameWidth, height / frameHeight);
  return pixels.map(([x, y]) => ({
    x: width / 2 + (x - frameWidth / 2) * scale,
    y: height / 2 + (y - frameHeight / 2) * scale,
  }));
}

/** A desk's true corners and printed crosses, in screen points. */
export function deskOnScreen(name, viewport, wholeFrame = false) {
  const { frame, corners, marks } = DESKS[name];
  const place = (pixels) => frameToScreen(frame, pixels, viewport, wholeFrame);
  return { corners: place(corners), marks: place(marks) };
}
