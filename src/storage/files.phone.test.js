import { double as disk } from "../../test/doubles/expo-file-system";
import { files } from "./files";

beforeEach(() => disk.reset());

test("a write that the disk has room for only in part fails", async () => {
  disk.largestWrite = 2;
  await expect(files.write("drawings/heron/picture.jpg", Uint8Array.of(1, 2, 3))).rejects.toThrow();
});
