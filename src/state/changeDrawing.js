import { HEAD_ASPECT } from "../geometry/headGuide";
import { repository } from "../storage/repository";
import { editedNow, inTurn, recordOf, saveChanges, useDrawings, writeChanges } from "./drawingsStore";
import { report } from "./notices";
import { dropExports } from "./timelapse";

export const renameDrawing = (id, title) => inTurn(() => writeChanges(id, { drawing: { title, ...editedNow() } }));

export async function deleteDrawing(id) {
  await inTurn(async () => {
    await repository.deleteDrawing(id);
    useDrawings.setState(({ records: { [id]: deleted, ...records }, unreadable }) => ({
      records,
      unreadable: unreadable.filter((row) => row.id !== id),
    }));
  });
  dropExports();
}

export const saveAlignment = (id, alignment) => saveChanges(id, () => ({ alignment }));

export const saveLesson = (id, lesson) => saveChanges(id, () => ({ lesson }));

/** Once a drawing has been locked, its placement goes on positioning the crop of that time, so no line moves. */
export const saveEdit = (id, edit) =>
  saveChanges(id, (record) => {
    const { everLocked, anchorCrop } = record.alignment;
    const needsAnchor = edit.crop && everLocked && !anchorCrop;
    return needsAnchor ? { edit, alignment: { anchorCrop: record.edit.crop } } : { edit };
  });

/** What the geometry needs to know of a drawing's picture. */
export function pictureOf({ imageSize }, { crop, rotation, mirrored }) {
  return { sourceAspect: imageSize ? imageSize.width / imageSize.height : HEAD_ASPECT, crop, rotation, mirrored };
}

export function unlockOnLeaving(id) {
  inTurn(() => recordOf(id)?.alignment.locked && writeChanges(id, { alignment: { locked: false } })).catch(report);
}
