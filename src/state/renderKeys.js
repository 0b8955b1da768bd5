// A cached file is current while its key equals that of the record's settings.
import { DEFAULT_EDIT } from "../imaging/editSettings";

const photoSettings = ({ crop, rotation, mirrored, brightness, contrast }) =>
  [crop.x, crop.y, crop.w, crop.h, rotation, mirrored, brightness, contrast].join();

const fileName = (path) => path.split("/").pop();

const sourceKey = ({ drawing, edit }) => `${fileName(drawing.imagePath)},${photoSettings(edit)}`;

/** Null where the source can be shown as it is. */
export const photoKey = (record) =>
  photoSettings(record.edit) === photoSettings(DEFAULT_EDIT) ? null : sourceKey(record);

/** Null while pencil is off. */
export function inkKey(record) {
  const { pencil, lineStyle, detail, strength, shading } = record.edit;
  return pencil ? [sourceKey(record), lineStyle, detail, strength, shading].join() : null;
}

export const thumbKeyOf = (record) =>
  record.lesson ? [record.lesson.yaw, record.lesson.pitch].join() : (inkKey(record) ?? sourceKey(record));
