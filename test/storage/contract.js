// What every repository must do, whatever holds its rows and files. Each case gets an empty store, as:
// `repository`; `rows`, the raw rows under it; `failNextWrite()`, which refuses one row write; and the runner's `expect`.
// The fixture is what version 1 wrote. Never edit it to suit a later schema.
import STORE_V1 from "../fixtures/storeV1.json";

const HERON = STORE_V1["drawing:heron"];
const HEAD = STORE_V1["drawing:head"];
const DEFAULT_SETTINGS = { language: null, defaultOpacity: 50, gridCells: 4, timelapseInterval: 5 };
const FRAMES = HERON.timelapse.frameDir;
const HERON_FILES = [
  HERON.drawing.imagePath,
  HERON.drawing.thumbPath,
  HERON.cache.photo.path,
  HERON.cache.ink.path,
  `${FRAMES}/0000.jpg`,
  `${FRAMES}/0001.jpg`,
];

const UNREADABLE_ROWS = [
  ["a row that is cut short", "damaged", JSON.stringify(HERON).slice(0, 200)],
  ["a row with a value out of range", "damaged", JSON.stringify({ ...HERON, edit: { ...HERON.edit, rotation: 45 } })],
  ["a row that holds another drawing", "damaged", JSON.stringify(HEAD)],
  ["a row from a newer version", "newer", JSON.stringify({ ...HERON, version: 2 })],
];

const save = (repository, { drawing, version, ...related }) => repository.saveDrawing(drawing, related);

async function writeFiles({ files }, paths) {
  for (const path of paths) await files.write(path, new Uint8Array(3));
}

async function existing({ files }, paths) {
  const found = await Promise.all(paths.map((path) => files.exists(path)));
  return paths.filter((_, index) => found[index]);
}

const drawingCases = {
  async "an empty store has no drawings"({ repository, expect }) {
    expect(await repository.listDrawings()).toEqual({ records: [], unreadable: [] });
    expect(await repository.listFolders()).toEqual([]);
    expect(await repository.getDrawing("heron")).toBeNull();
    expect(await repository.getRelated("edit", "heron")).toBeNull();
  },

  async "what version 1 stored is read whole"({ repository, rows, expect }) {
    for (const [key, row] of Object.entries(STORE_V1)) await rows.setItem(key, JSON.stringify(row));
    const { records, unreadable } = await repository.listDrawings();
    const { version, ...settings } = STORE_V1.settings;
    expect(records).toHaveLength(2);
    expect(records).toEqual(expect.arrayContaining([HERON, HEAD]));
    expect(unreadable).toEqual([]);
    expect(await repository.getSettings()).toEqual(settings);
  },

  async "a saved drawing is stored in version 1's format and read back"({ repository, rows, expect }) {
    expect(await save(repository, HERON)).toEqual(HERON);
    expect(JSON.parse(await rows.getItem("drawing:heron"))).toEqual(HERON);
    expect(await repository.getDrawing("heron")).toEqual(HERON);
  },

  async "saving a drawing again replaces it and keeps its related records"({ repository, expect }) {
    await save(repository, HERON);
    const drawing = { ...HERON.drawing, title: "Egret" };
    await repository.saveDrawing(drawing);
    expect((await repository.listDrawings()).records).toEqual([{ ...HERON, drawing }]);
  },

  async "a related record is saved without changing any other"({ repository, expect }) {
    await save(repository, HERON);
    await save(repository, HEAD);
    const changes = { edit: { detail: 5 }, alignment: { tx: 0.3 }, lesson: { step: 6 }, timelapse: { frameCount: 9 } };
    const expected = { ...HEAD };
    for (const [kind, change] of Object.entries(changes)) {
      expected[kind] = { ...HEAD[kind], ...change };
      await repository.saveRelated(kind, expected[kind]);
      expect(await repository.getRelated(kind, "head")).toEqual(expected[kind]);
      expect(await repository.getDrawing("head")).toEqual(expected);
    }
    expect(await repository.getDrawing("heron")).toEqual(HERON);
  },

  async "deleting takes a drawing's records and files, and no others"({ repository, expect }) {
    await save(repository, HERON);
    await save(repository, HEAD);
    const paths = [...HERON_FILES, HEAD.drawing.thumbPath];
    await writeFiles(repository, paths);
    await repository.deleteDrawing("heron");
    await repository.deleteDrawing("never-saved");
    expect(await repository.listDrawings()).toEqual({ records: [HEAD], unreadable: [] });
    expect(await repository.getRelated("alignment", "heron")).toBeNull();
    expect(await existing(repository, paths)).toEqual([HEAD.drawing.thumbPath]);
    expect(await repository.listFolders()).toEqual(["head"]);
  },

  async "a late save does not bring a deleted drawing back"({ repository, expect }) {
    await save(repository, HERON);
    await repository.deleteDrawing("heron");
    await expect(repository.saveRelated("edit", HERON.edit)).rejects.toThrow();
    expect(await repository.listDrawings()).toEqual({ records: [], unreadable: [] });
  },

  async "an invalid record is refused and the old one stays"({ repository, expect }) {
    await save(repository, HERON);
    await expect(repository.saveRelated("alignment", { ...HERON.alignment, tx: NaN })).rejects.toThrow();
    await expect(repository.saveDrawing({ ...HERON.drawing, imagePath: null })).rejects.toThrow();
    expect(await repository.getDrawing("heron")).toEqual(HERON);
  },

  async "a failed write keeps the old state, and can be retried"({ repository, failNextWrite, expect }) {
    await save(repository, HERON);
    const changed = { ...HERON, drawing: { ...HERON.drawing, title: "Egret" }, edit: { ...HERON.edit, detail: 5 } };
    await failNextWrite();
    await expect(save(repository, changed)).rejects.toThrow();
    expect(await repository.getDrawing("heron")).toEqual(HERON);
    await save(repository, changed);
    expect(await repository.getDrawing("heron")).toEqual(changed);
  },
};

const unreadableCases = Object.fromEntries(
  UNREADABLE_ROWS.map(([name, problem, text]) => [
    `${name} is listed as ${problem}, and kept until it is deleted`,
    async ({ repository, rows, expect }) => {
      await save(repository, HEAD);
      await rows.setItem("drawing:heron", text);
      await writeFiles(repository, HERON_FILES);
      expect(await repository.listDrawings()).toEqual({ records: [HEAD], unreadable: [{ id: "heron", problem }] });
      expect(await repository.getDrawing("heron")).toBeNull();

      await expect(save(repository, HERON)).rejects.toThrow(problem);
      await repository.tidy("heron");
      expect(await rows.getItem("drawing:heron")).toBe(text);
      expect(await existing(repository, HERON_FILES)).toEqual(HERON_FILES);

      await repository.deleteDrawing("heron");
      expect(await repository.listDrawings()).toEqual({ records: [HEAD], unreadable: [] });
      expect(await existing(repository, HERON_FILES)).toEqual([]);
    },
  ]),
);

const settingsCases = {
  async "absent and damaged settings take their defaults, one by one"({ repository, rows, expect }) {
    expect(await repository.getSettings()).toEqual(DEFAULT_SETTINGS);
    await rows.setItem("settings", '{"gridCe');
    expect(await repository.getSettings()).toEqual(DEFAULT_SETTINGS);
    await rows.setItem("settings", JSON.stringify({ gridCells: 99, defaultOpacity: 20 }));
    expect(await repository.getSettings()).toEqual({ ...DEFAULT_SETTINGS, defaultOpacity: 20 });
  },

  async "saved settings stay through a failed write"({ repository, failNextWrite, expect }) {
    const settings = { ...DEFAULT_SETTINGS, language: "es", gridCells: 12 };
    await repository.saveSettings(settings);
    await failNextWrite();
    await expect(repository.saveSettings(DEFAULT_SETTINGS)).rejects.toThrow();
    expect(await repository.getSettings()).toEqual(settings);
  },
};

const fileCases = {
  async "a file is missing, written, replaced by a shorter one, and removed"({ repository: { files }, expect }) {
    const path = "drawings/heron/picture.jpg";
    expect(await files.read(path)).toBeNull();
    expect(await files.open(path)).toBeNull();
    await files.write(path, new Uint8Array(9));
    await files.write(path, new Uint8Array(4));
    expect(await files.read(path)).toHaveLength(4);
    expect(await files.list("drawings/heron")).toEqual(["picture.jpg"]);
    await files.remove(path);
    await files.remove(path);
    expect(await files.exists(path)).toBe(false);
  },

  async "tidy removes strays and the uncounted frame, and keeps what is in use"({ repository, expect }) {
    await save(repository, HERON);
    const strays = ["drawings/heron/thumb-old.jpg", "drawings/heron/frames-old/0000.jpg", `${FRAMES}/0002.jpg`];
    const kept = [...HERON_FILES, HEAD.drawing.thumbPath];
    await writeFiles(repository, [...kept, ...strays]);
    await repository.tidy("heron");
    expect(await existing(repository, [...kept, ...strays])).toEqual(kept);
  },

  async "tidy removes a folder that has no row"({ repository, expect }) {
    await writeFiles(repository, HERON_FILES);
    expect(await repository.listFolders()).toEqual(["heron"]);
    await repository.tidy("heron");
    expect(await repository.listFolders()).toEqual([]);
  },
};

/** `[name, run]` pairs. */
export const STORAGE_CONTRACT = Object.entries({ ...drawingCases, ...unreadableCases, ...settingsCases, ...fileCases });
