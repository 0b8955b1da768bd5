import { Directory, File, Paths } from "expo-file-system";

const fileAt = (path) => new File(Paths.document, path);
const folderAt = (path) => new Directory(Paths.document, path);

export const files = {
  async write(path, bytes) {
    const file = fileAt(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    file.write(bytes);
    // On a nearly full disk, Android writes what fits and says nothing.
    if (file.size !== bytes.length) throw new Error(`Only part of ${path} was written`);
  },

  /** Null where there is no such file. */
  async read(path) {
    const file = fileAt(path);
    return file.exists ? file.bytes() : null;
  },

  exists: async (path) => fileAt(path).exists,

  /** An address that image components can load, as `{ uri, release }`, or null. */
  async open(path) {
    const file = fileAt(path);
    return file.exists ? { uri: file.uri, release() {} } : null;
  },

  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },

  /** A file or a whole folder, if it is there. */
  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (exists) (isDirectory ? folderAt(path) : fileAt(path)).delete();
  },

  freeBytes: async () => Paths.availableDiskSpace,
};
