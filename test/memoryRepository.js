import { createRepository } from "../src/storage/createRepository";

const DISK_SPACE = 64e9;

/** The part of async-storage's interface that the repository uses. */
export function createMemoryRows() {
  const texts = new Map();
  return {
    getItem: async (key) => texts.get(key) ?? null,
    setItem: async (key, text) => void texts.set(key, text),
    removeItem: async (key) => void texts.delete(key),
    getAllKeys: async () => [...texts.keys()],
    multiGet: async (keys) => keys.map((key) => [key, texts.get(key) ?? null]),
  };
}

/** Keeps only each file's size, so a file reads back as zeros. */
function createMemoryFiles() {
  const sizes = new Map();
  const below = (folder) => [...sizes.keys()].filter((path) => path.startsWith(`${folder}/`));
  return {
    write: async (path, bytes) => void sizes.set(path, bytes.length),
    read: async (path) => (sizes.has(path) ? new Uint8Array(sizes.get(path)) : null),
    exists: async (path) => sizes.has(path),
    open: async (path) => (sizes.has(path) ? { uri: `memory:${path}`, release() {} } : null),
    list: async (folder) => [...new Set(below(folder).map((path) => path.slice(folder.length + 1).split("/")[0]))],
    remove: async (path) => [path, ...below(path)].forEach((other) => sizes.delete(other)),
    freeBytes: async () => [...sizes.values()].reduce((free, size) => free - size, DISK_SPACE),
  };
}

export function createMemoryRepository(rows = createMemoryRows()) {
  return createRepository({ rows, files: createMemoryFiles() });
}
