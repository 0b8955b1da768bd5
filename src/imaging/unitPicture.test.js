import { Skia } from "@shopify/react-native-skia";
import { readTexture } from "./gpu";
import { unitPicture } from "./unitPicture";

const SIDE = 3072;
const LINES = 29;
const PITCH = 103;

function thinLines() {
  const surface = Skia.Surface.Make(SIDE, SIDE);
  for (let line = 1; line <= LINES; line++) {
    surface.getCanvas().drawRect(Skia.XYWHRect(line * PITCH, 0, 2, SIDE), Skia.Paint());
  }
  return surface.makeImageSnapshot();
}

function middleRow(picture, side) {
  const surface = Skia.Surface.Make(side, side);
  surface.getCanvas().scale(side, side);
  surface.getCanvas().drawPicture(picture);
  const pixels = readTexture(surface.makeImageSnapshot());
  return Array.from({ length: side }, (_, x) => pixels.subarray(4 * (side * (side / 2) + x)).subarray(0, 4));
}

test.each([1080, 600])("equal thin lines stay equally dark at %i px, in their tint", (side) => {
  const row = middleRow(unitPicture(thinLines(), "#FF0000"), side);
  const inks = Array.from({ length: LINES }, (_, line) => {
    const x = Math.round(((line + 1) * PITCH * side) / SIDE);
    return row.slice(x - 5, x + 5).reduce((sum, [, , , alpha]) => sum + alpha, 0);
  });
  expect(Math.min(...inks)).toBeGreaterThan(Math.max(...inks) / 2);
  expect(row.every(([red, green, blue, alpha]) => red === alpha && green + blue === 0)).toBe(true);
});
