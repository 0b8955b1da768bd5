async function folderAt(names, options) {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, options);
  return folder;
}

async function locate(path, options) {
  const names = path.split("/");
  const name = names.pop();
  return { folder: await folderAt(names, options), name };
}

async function handleAt(path, options) {
  const { folder, name } = await locate(path, options);
  return folder.getFileHandle(name, options);
}

function nullIfMissing(error) {
  if (error.name !== "NotFoundError") throw error;
  return null;
}

const blobAt = (path) =>
  handleAt(path)
    .then((handle) => handle.getFile())
    .catch(nullIfMissing);

export const files = {
  async write(path, bytes) {
    const stream = await (await handleAt(path, { create: true })).createWritable();
    await new Blob([bytes]).stream().pipeTo(stream);
  },

  async read(path) {
    const blob = await blobAt(path);
    return blob && new Uint8Array(await blob.arrayBuffer());
  },

  exists: async (path) => (await blobAt(path)) !== null,

  async open(path) {
    const blob = await blobAt(path);
    if (!blob) return null;
    const uri = URL.createObjectURL(blob);
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },

  async list(path) {
    const folder = await folderAt(path.split("/")).catch(nullIfMissing);
    return folder ? Array.fromAsync(folder.keys()) : [];
  },

  async remove(path) {
    await locate(path)
      .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
      .catch(nullIfMissing);
  },

  async freeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
};
