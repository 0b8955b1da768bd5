// Paths are relative to the app's storage, since iOS moves that on updates.
export const DRAWINGS_FOLDER = "drawings";

export const folderOf = (id) => `${DRAWINGS_FOLDER}/${id}`;

export const framePath = (frameDir, index) => `${frameDir}/${String(index).padStart(4, "0")}.jpg`;

/** Every file and folder in a drawing's folder that its record refers to. */
export function pathsInUse({ drawing, cache, timelapse }) {
  return [drawing.imagePath, drawing.thumbPath, cache.photo?.path, cache.ink?.path, timelapse.frameDir];
}
