import * as v from "valibot";
import { DRAWINGS_FOLDER, folderOf, framePath, pathsInUse } from "./paths";
import { FORMAT_VERSION, recordSchema, settingsSchema } from "./schema";

const DRAWING_PREFIX = "drawing:";
const SETTINGS_KEY = "settings";

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Gives `{ record }`, or `{ problem }` for a row that must be left as it is. */
function readRow(id, text) {
  const row = parseJson(text);
  if (row?.version > FORMAT_VERSION) return { id, problem: "newer" };
  const { success, output } = v.safeParse(recordSchema, row);
  return success && output.drawing.id === id ? { id, record: output } : { id, problem: "damaged" };
}

/**
 * A drawing and its related records (edit, alignment, lesson, timelapse, cache) share one row, so that any change is
 * one write and a kill leaves the old state or the new. `rows` has async-storage's interface.
 */
export function createRepository({ rows, files }) {
  async function findRow(id) {
    const text = await rows.getItem(DRAWING_PREFIX + id);
    return text === null ? null : readRow(id, text);
  }

  async function saveParts(id, parts) {
    const row = await findRow(id);
    if (row?.problem) throw new Error(`The stored drawing is ${row.problem}`);
    const record = v.parse(recordSchema, { ...row?.record, ...parts, version: FORMAT_VERSION });
    await rows.setItem(DRAWING_PREFIX + id, JSON.stringify(record));
    return record;
  }

  const getDrawing = async (id) => (await findRow(id))?.record ?? null;

  return {
    files,
    getDrawing,

    async listDrawings() {
      const keys = (await rows.getAllKeys()).filter((key) => key.startsWith(DRAWING_PREFIX));
      const pairs = keys.length > 0 ? await rows.multiGet(keys) : [];
      const all = pairs.map(([key, text]) => readRow(key.slice(DRAWING_PREFIX.length), text));
      return { records: all.flatMap((row) => row.record ?? []), unreadable: all.filter((row) => row.problem) };
    },

    saveDrawing: (drawing, related) => saveParts(drawing.id, { ...related, drawing }),

    /** The row goes first. Files that outlive it are strays, which `tidy` removes. */
    async deleteDrawing(id) {
      await rows.removeItem(DRAWING_PREFIX + id);
      await files.remove(folderOf(id)).catch(() => {});
    },

    getRelated: async (kind, id) => (await getDrawing(id))?.[kind] ?? null,

    saveRelated: (kind, value) => saveParts(value.drawingId, { [kind]: value }),

    getSettings: async () => v.parse(settingsSchema, { ...parseJson(await rows.getItem(SETTINGS_KEY)) }),

    saveSettings: (settings) => rows.setItem(SETTINGS_KEY, JSON.stringify({ ...settings, version: FORMAT_VERSION })),

    listFolders: () => files.list(DRAWINGS_FOLDER),

    /** Removes the files of one drawing that its row does not refer to. */
    async tidy(id) {
      const row = await findRow(id);
      if (!row) return files.remove(folderOf(id));
      if (row.problem) return;
      const { frameDir, frameCount } = row.record.timelapse;
      const inUse = pathsInUse(row.record);
      const paths = (await files.list(folderOf(id))).map((name) => `${folderOf(id)}/${name}`);
      for (const path of paths) {
        if (!inUse.includes(path)) await files.remove(path);
        else if (path === frameDir) await files.remove(framePath(frameDir, frameCount));
      }
    },
  };
}
