const EXPORT_FILE = "export.mp4";

let exportedUri;

export async function createExportFile(name) {
  const root = await navigator.storage.getDirectory();
  const handle = await root.getFileHandle(EXPORT_FILE, { create: true });
  const stream = await handle.createWritable();
  return {
    write: (position, data) => stream.write({ type: "write", position, data }),
    async finish() {
      await stream.close();
      exportedUri = URL.createObjectURL(await handle.getFile());
      return { uri: exportedUri, name };
    },
    abandon: () => stream.abort(),
  };
}

export async function removeExportFiles() {
  URL.revokeObjectURL(exportedUri);
  const root = await navigator.storage.getDirectory();
  // This fails when there is no such file, or while another tab is writing it.
  await root.removeEntry(EXPORT_FILE).catch(() => {});
}
