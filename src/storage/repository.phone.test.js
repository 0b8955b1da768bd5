import AsyncStorage from "@react-native-async-storage/async-storage";
import { double as disk } from "../../test/doubles/expo-file-system";
import STORE_V1 from "../../test/fixtures/storeV1.json";
import { STORAGE_CONTRACT } from "../../test/storage/contract";
import { repository } from "./repository";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const failNextWrite = () => AsyncStorage.setItem.mockRejectedValueOnce(new Error("The disk is full"));

beforeEach(async () => {
  disk.reset();
  await AsyncStorage.clear();
});

test.each(STORAGE_CONTRACT)("%s", (_, run) => run({ repository, rows: AsyncStorage, failNextWrite, expect }));

test("a file keeps its bytes, in the documents folder", async () => {
  await repository.files.write("drawings/heron/picture.jpg", Uint8Array.of(0, 255, 7));
  expect([...(await repository.files.read("drawings/heron/picture.jpg"))]).toEqual([0, 255, 7]);
  const { uri } = await repository.files.open("drawings/heron/picture.jpg");
  expect(uri).toBe("file:///app/documents/drawings/heron/picture.jpg");
});

test("files that could not be deleted with their drawing go at the next tidy", async () => {
  const { drawing, ...related } = STORE_V1["drawing:heron"];
  await repository.saveDrawing(drawing, related);
  await repository.files.write(drawing.imagePath, new Uint8Array(3));
  disk.beforeWrite = () => {
    throw new Error("The file is busy");
  };
  await repository.deleteDrawing(drawing.id);
  expect(await repository.getDrawing(drawing.id)).toBeNull();
  expect(await repository.listFolders()).toEqual([drawing.id]);

  disk.beforeWrite = null;
  await repository.tidy(drawing.id);
  expect(disk.files()).toEqual({});
});
