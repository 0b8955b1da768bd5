import { Directory, File, Paths } from "expo-file-system";

const exportFolder = () => new Directory(Paths.cache, "exports");

export async function createExportFile(name) {
  const file = new File(exportFolder(), name);
  file.create({ intermediates: true });
  const handle = file.open();
  return {
    write(position, bytes) {
      handle.offset = position;
      handle.writeBytes(bytes);
    },
    finish() {
      handle.close();
      return { uri: file.uri, name };
    },
    abandon: () => handle.close(),
  };
}

export async function removeExportFiles() {
  const folder = exportFolder();
  if (folder.exists) folder.delete();
}
