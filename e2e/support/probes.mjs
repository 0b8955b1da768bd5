/** Runs in the page before the app. Counts what the app does through the browser's own interfaces. */
export function installProbes() {
  const counts = { renders: 0, writes: 0, draws: 0, wakeLocks: 0, intervals: 0 };
  const faults = { failWrites: false };

  function watch(owner, name, before) {
    const original = owner[name];
    owner[name] = function (...args) {
      before(...args);
      return original.apply(this, args);
    };
  }

  // React reports every commit to its developer tools, in production builds too.
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot: () => counts.renders++,
  };

  const onWrite = () => {
    if (faults.failWrites) throw new DOMException("Full", "QuotaExceededError");
    counts.writes++;
  };
  watch(Storage.prototype, "setItem", onWrite);
  watch(FileSystemFileHandle.prototype, "createWritable", onWrite);
  for (const name of ["drawArrays", "drawElements", "drawRangeElements", "drawArraysInstanced", "clear"]) {
    watch(WebGL2RenderingContext.prototype, name, () => counts.draws++);
  }

  const intervals = new Set();
  const { setInterval: start } = window;
  window.setInterval = (...args) => {
    const timer = start(...args);
    counts.intervals = intervals.add(timer).size;
    return timer;
  };
  watch(window, "clearInterval", (timer) => intervals.delete(timer) && counts.intervals--);

  // Headless Chromium has no screen to keep on, and refuses a real lock.
  navigator.wakeLock.request = async () => {
    counts.wakeLocks++;
    return Object.assign(new EventTarget(), { release: async () => void counts.wakeLocks-- });
  };

  async function locate(path) {
    const names = path.split("/");
    let folder = await navigator.storage.getDirectory();
    for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
    return [folder, names.at(-1)];
  }

  async function filesBelow(folder, prefix) {
    const paths = [];
    for await (const [name, entry] of folder.entries()) {
      paths.push(...(entry.kind === "file" ? [prefix + name] : await filesBelow(entry, `${prefix}${name}/`)));
    }
    return paths.sort();
  }

  window.probes = {
    counts,
    faults,
    storedFiles: async () => filesBelow(await navigator.storage.getDirectory(), ""),
    removeStored: (path) => locate(path).then(([folder, name]) => folder.removeEntry(name)),
    async readStored(path) {
      const [folder, name] = await locate(path);
      const bytes = new Uint8Array(await (await (await folder.getFileHandle(name)).getFile()).arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
    },
  };
}
