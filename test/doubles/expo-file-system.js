import { Buffer } from "node:buffer";
import { posix } from "node:path";
import { Platform } from "react-native";
import { PathUtilities } from "../../node_modules/expo-file-system/src/pathUtilities";

const DOCUMENTS = "/app/documents";
const CACHE = "/app/cache";
const BUNDLE = "/app/bundle";
const DISK_SPACE = 64e9;
const LONGEST_NAME_IN_BYTES = 255;
const FOLDER = Symbol("folder");

/** Decoded path -> the file's bytes, or FOLDER. */
const disk = new Map();
const openHandles = new Set();

const isAndroid = () => Platform.OS === "android";
const isFolder = (path) => disk.get(path) === FOLDER;
const uriOf = (path) => `file://${path.split("/").map(encodeURIComponent).join("/")}`;
const below = (path) => [...disk.keys()].filter((other) => other.startsWith(`${path}/`));
const toBytes = (content, encoding) => Uint8Array.from(Buffer.from(content, encoding));

function fail(reason, path) {
  throw new Error(`${reason}: ${path}`);
}

function pathOf(uri) {
  // Android parses the address with java.net.URI, which refuses these characters.
  if (isAndroid() && /[[\]|^]/.test(uri)) fail("Illegal character in path", uri);
  if (!uri.startsWith("file://")) fail("Not a file URI", uri);
  return decodeURIComponent(new URL(uri).pathname).replace(/\/$/, "");
}

function announceWrite(operation, path) {
  if (![DOCUMENTS, CACHE].some((root) => `${path}/`.startsWith(`${root}/`))) fail("Missing write permission", path);
  double.beforeWrite?.({ operation, uri: uriOf(path) });
}

function store(path, entry) {
  if (!isFolder(posix.dirname(path))) fail("No such directory", posix.dirname(path));
  if (Buffer.byteLength(posix.basename(path)) > LONGEST_NAME_IN_BYTES) fail("File name too long", path);
  if (isFolder(path)) fail("Is a directory", path);
  disk.set(path, entry);
}

function makeFolders(path) {
  if (disk.has(path)) return;
  makeFolders(posix.dirname(path));
  store(path, FOLDER);
}

function read(path) {
  return disk.has(path) && !isFolder(path) ? disk.get(path) : fail("No such file", path);
}

function remove(path) {
  [path, ...below(path)].forEach((other) => disk.delete(other));
}

function overwritten(bytes, offset, patch) {
  const result = new Uint8Array(Math.max(bytes.length, offset + patch.length));
  result.set(bytes);
  result.set(patch, offset);
  return result;
}

export const FileMode = { ReadWrite: "rw", ReadOnly: "r", WriteOnly: "w", Append: "wa", Truncate: "wt" };
export const EncodingType = { UTF8: "utf8", Base64: "base64" };

class FileHandle {
  constructor(path, mode) {
    // Android's RandomAccessFile creates a missing file, where iOS throws.
    if (mode === FileMode.Truncate || (isAndroid() && mode !== FileMode.ReadOnly && !disk.has(path))) {
      if (!isAndroid()) read(path);
      announceWrite("create", path);
      store(path, new Uint8Array());
    }
    const { length } = read(path);
    Object.assign(this, { path, mode, offset: mode === FileMode.Append ? length : 0 });
    openHandles.add(this);
  }

  get size() {
    return openHandles.has(this) ? read(this.path).length : null;
  }

  readBytes(length) {
    if (!openHandles.has(this) || !this.mode.includes("r")) fail("Unable to read from the handle", this.path);
    const bytes = read(this.path).slice(this.offset, this.offset + length);
    this.offset += bytes.length;
    return bytes;
  }

  writeBytes(bytes) {
    if (!openHandles.has(this) || !this.mode.includes("w")) fail("Unable to write to the handle", this.path);
    if (!ArrayBuffer.isView(bytes)) fail("Expected a Uint8Array", this.path);
    announceWrite("write", this.path);
    // A handle outlives its deleted file, and writes to nowhere.
    if (disk.has(this.path)) store(this.path, overwritten(read(this.path), this.offset, bytes));
    this.offset += bytes.length;
  }

  close() {
    openHandles.delete(this);
    this.offset = null;
  }
}

class Entry {
  constructor(...uris) {
    this.address = PathUtilities.join(...uris).replace(/\/$/, "");
    if (!isAndroid()) pathOf(this.address);
  }

  get name() {
    return PathUtilities.basename(this.address);
  }

  get parentDirectory() {
    return new Directory(PathUtilities.join(this.address, ".."));
  }

  delete() {
    const path = pathOf(this.address);
    announceWrite("delete", path);
    if (!disk.has(path)) fail("Unable to delete what does not exist", path);
    remove(path);
  }

  copySync(destination, options) {
    relocate("copy", this, destination, options);
  }

  moveSync(destination, options) {
    this.address = uriOf(relocate("move", this, destination, options));
  }

  async copy(destination, options) {
    await null;
    this.copySync(destination, options);
  }

  async move(destination, options) {
    await null;
    this.moveSync(destination, options);
  }

  rename(name) {
    this.moveSync(new this.constructor(this.parentDirectory, name));
  }
}

function relocate(operation, source, destination, { overwrite = false } = {}) {
  if (source instanceof Directory && destination instanceof File) fail("Not a directory", destination.uri);
  const goesInside = destination instanceof Directory && (source instanceof File || destination.exists);
  const from = pathOf(source.address);
  const to = posix.join(pathOf(destination.address), goesInside ? source.name : "");
  announceWrite(operation, to);
  if (!source.exists) fail("No such file or directory", from);
  if (disk.has(to) && !overwrite) fail("Destination already exists", to);
  remove(to);
  [from, ...below(from)].forEach((path) => store(to + path.slice(from.length), disk.get(path)));
  if (operation === "move") remove(from);
  return to;
}

export class File extends Entry {
  get uri() {
    return this.address;
  }

  get extension() {
    return PathUtilities.extname(this.address);
  }

  get exists() {
    const path = pathOf(this.address);
    return disk.has(path) && !isFolder(path);
  }

  get size() {
    return this.exists ? read(pathOf(this.address)).length : null;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    const path = pathOf(this.address);
    announceWrite("create", path);
    if (disk.has(path) && !overwrite) fail("Already exists", path);
    if (intermediates) makeFolders(posix.dirname(path));
    // iOS ignores the result of createFile, so there the missing parent shows only at the next write.
    if (isAndroid() || isFolder(posix.dirname(path))) store(path, new Uint8Array());
  }

  write(content, { append = false, encoding } = {}) {
    const path = pathOf(this.address);
    if (typeof content !== "string" && !ArrayBuffer.isView(content)) fail("Expected text or a typed array", path);
    announceWrite("write", path);
    const kept = append && this.exists ? read(path) : new Uint8Array();
    const bytes = toBytes(content, encoding);
    store(path, overwritten(kept, kept.length, bytes.subarray(0, double.largestWrite)));
    // Android makes one call to its file channel, and ignores how much that wrote.
    if (!isAndroid() && bytes.length > double.largestWrite) fail("No space left on device", path);
  }

  open(mode = FileMode.ReadWrite) {
    return new FileHandle(pathOf(this.address), mode);
  }

  bytesSync() {
    return read(pathOf(this.address)).slice();
  }

  textSync() {
    return Buffer.from(this.bytesSync()).toString();
  }

  base64Sync() {
    return Buffer.from(this.bytesSync()).toString("base64");
  }

  async bytes() {
    return this.bytesSync();
  }

  async text() {
    return this.textSync();
  }

  async base64() {
    return this.base64Sync();
  }

  async arrayBuffer() {
    return this.bytesSync().buffer;
  }
}

export class Directory extends Entry {
  get uri() {
    return `${this.address}/`;
  }

  get exists() {
    return isFolder(pathOf(this.address));
  }

  get size() {
    return this.list().reduce((sum, entry) => sum + entry.size, 0);
  }

  create({ intermediates = false, overwrite = false, idempotent = false } = {}) {
    const path = pathOf(this.address);
    if (this.exists && idempotent) return;
    announceWrite("create", path);
    if (disk.has(path) && !overwrite) fail("Already exists", path);
    remove(path);
    if (intermediates) makeFolders(posix.dirname(path));
    store(path, FOLDER);
  }

  list() {
    const path = pathOf(this.address);
    if (!this.exists && !isAndroid()) fail("No such directory", path);
    const children = below(path).filter((other) => posix.dirname(other) === path);
    return children.map((child) => new (isFolder(child) ? Directory : File)(uriOf(child)));
  }
}

export class Paths extends PathUtilities {
  static totalDiskSpace = DISK_SPACE;
  static availableDiskSpace = DISK_SPACE;

  static get document() {
    return new Directory(uriOf(DOCUMENTS));
  }

  static get cache() {
    return new Directory(uriOf(CACHE));
  }

  static get bundle() {
    return new Directory(uriOf(BUNDLE));
  }

  static info(...uris) {
    const path = pathOf(uris.join("/"));
    return { exists: disk.has(path), isDirectory: disk.has(path) ? isFolder(path) : null };
  }
}

export const double = {
  /** Called with `{ operation, uri }` before each create, write, copy, move and delete. Throw to fail it. */
  beforeWrite: null,
  /** How many bytes of a file's content still fit on the disk. */
  largestWrite: Infinity,

  reset() {
    disk.clear();
    openHandles.clear();
    ["/app", DOCUMENTS, CACHE, BUNDLE].forEach((path) => disk.set(path, FOLDER));
    Paths.availableDiskSpace = DISK_SPACE;
    double.beforeWrite = null;
    double.largestWrite = Infinity;
  },

  /** Every file, as `{ [uri]: size }`. */
  files() {
    const files = [...disk].filter(([, entry]) => entry !== FOLDER);
    return Object.fromEntries(files.map(([path, bytes]) => [uriOf(path), bytes.length]));
  },

  /** Puts a file anywhere, with its folders and without the hook, as a native library would. */
  put(uri, content) {
    makeFolders(posix.dirname(pathOf(uri)));
    store(pathOf(uri), toBytes(content));
    return uri;
  },

  openHandleCount: () => openHandles.size,
};

double.reset();
