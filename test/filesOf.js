import { framePath } from "../src/storage/paths";

/** Every file that a drawing's record counts on. */
export const filesOf = ({ drawing, cache, timelapse }) => [
  ...[drawing.imagePath, drawing.thumbPath, cache.photo?.path, cache.ink?.path].filter(Boolean),
  ...Array.from({ length: timelapse.frameCount }, (_, index) => framePath(timelapse.frameDir, index)),
];
