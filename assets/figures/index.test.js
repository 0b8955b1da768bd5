import { readFileSync } from "node:fs";
import { imageSize } from "image-size";
import { FIGURES } from ".";

const sizeOf = (file) => imageSize(readFileSync(`assets/figures/${file}`));

test.each(FIGURES)("$id has the size that it declares, and a thumbnail", ({ id, width, height }) => {
  const thumbnail = sizeOf(`thumbnails/${id}.jpg`);

  expect(sizeOf(`${id}.jpg`)).toMatchObject({ width, height });
  expect([thumbnail.width, thumbnail.height]).toEqual(width > height ? [320, 226] : [226, 320]);
});
