import { getRandomValues } from "expo-crypto";
import pLimit from "p-limit";
import { v4 } from "uuid";
import { create } from "zustand";
import { folderOf } from "../storage/paths";
import { repository } from "../storage/repository";
import { report } from "./notices";

/** What is stored, by id. A record appears or changes here only once it has been written. */
export const useDrawings = create(() => ({ status: "loading", records: {}, unreadable: [] }));

/** One part of a record, such as its "alignment". It keeps its identity until that part changes. */
export const useRecordPart = (id, kind) => useDrawings((state) => state.records[id]?.[kind]);

export const recordOf = (id) => useDrawings.getState().records[id];

/** Writes take turns, so each starts from the result of the last and no sweep meets a file before its row. */
export const inTurn = pLimit(1);

export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });

export const freshPath = (id, name) => `${folderOf(id)}/${name}-${newId().slice(0, 8)}`;

export function publish(record) {
  useDrawings.setState(({ records }) => ({ records: { ...records, [record.drawing.id]: record } }));
}

/** Overwriting is not atomic, so every picture gets a name of its own. */
export async function storePicture(id, name, { bytes, extension }) {
  const path = `${freshPath(id, name)}.${extension}`;
  await repository.files.write(path, bytes);
  return path;
}

/** A failure is left to the sweep at the next start. */
export const tidy = (id) => repository.tidy(id).catch(() => {});

/** Runs a write that adds or drops files, then removes those that it replaced or failed to use. */
export const withFiles = (id, write) => inTurn(() => write().finally(() => tidy(id)));

/** Merges `{ drawing: {…}, edit: {…}, … }` into a record in one write. Call it in turn. */
export async function writeChanges(id, changes) {
  const record = recordOf(id);
  const { drawing = record.drawing, ...related } = Object.fromEntries(
    Object.entries(changes).map(([kind, fields]) => [kind, { ...record[kind], ...fields }]),
  );
  await repository.saveDrawing(drawing, related);
  publish({ ...record, drawing, ...related });
}

export const editedNow = () => ({ updatedAt: new Date().toISOString() });

/** Saves the artist's change, or says that it could not. Resolves to whether it was saved. */
export async function saveChanges(id, changesTo) {
  try {
    await inTurn(() => writeChanges(id, { ...changesTo(recordOf(id)), drawing: editedNow() }));
    return true;
  } catch (error) {
    report(error);
    return false;
  }
}
