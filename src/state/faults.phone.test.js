import AsyncStorage from "@react-native-async-storage/async-storage";
import { double as disk, Paths } from "expo-file-system";
import { readFileSync } from "node:fs";
import { filesOf } from "../../test/filesOf";
import { pickPicture } from "../device/pictures";
import { cornersOf } from "../geometry/rect";
import { repository } from "../storage/repository";
import { deleteDrawing, saveEdit } from "./changeDrawing";
import { createFromGallery, pickAgain } from "./createDrawing";
import { publish, recordOf, useDrawings } from "./drawingsStore";
import { startRecorder } from "./recorder";
import { refreshThumbnail } from "./renders";
import { loadStores, sweepStrayFiles } from "./startUp";
import { addFrame } from "./timelapse";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => ({ getRandomValues: (bytes) => require("node:crypto").randomFillSync(bytes) }));

const STILL = new Uint8Array(readFileSync("assets/figures/thumbnails/pear.jpg"));
const STRIP = { quad: cornersOf({ x: -0.3, y: -0.02, w: 0.6, h: 0.04 }), aspect: 15 };

let beforeWrite = () => {};
for (const name of ["setItem", "removeItem"]) {
  const write = AsyncStorage[name];
  AsyncStorage[name] = async (...args) => {
    beforeWrite();
    return write(...args);
  };
}

async function restart() {
  beforeWrite = () => {};
  await loadStores();
  await sweepStrayFiles(new AbortController().signal);
  return Object.values(useDrawings.getState().records);
}

async function installWithOneDrawing() {
  disk.reset();
  disk.beforeWrite = () => beforeWrite();
  await AsyncStorage.clear();
  await restart();
  return createFromGallery(await pickPicture());
}

const storedFiles = () => Object.keys(disk.files()).flatMap((uri) => uri.match(/drawings\/.*/) ?? []);

const CHANGES = {
  create: async () => createFromGallery(await pickPicture()),
  edit: (id) => saveEdit(id, { rotation: 90 }).then(() => refreshThumbnail(id)),
  "re-pick": async (id) => pickAgain(id, await pickPicture()),
  record: (id) => addFrame(id, STILL, STRIP),
  delete: deleteDrawing,
};

// After a kill no later write happens either, so nothing can clear up.
const FAULTS = { fails: (write, at) => write === at, "is killed": (write, at) => write >= at };

describe.each(Object.keys(CHANGES))("%s", (change) => {
  test.each(Object.keys(FAULTS))("leaves whole drawings and no stray file when each write %s", async (fault) => {
    let at = 0;
    let writes;
    do {
      at++;
      const id = await installWithOneDrawing();
      writes = 0;
      beforeWrite = () => {
        if (FAULTS[fault](++writes, at)) throw new Error("The disk is gone");
      };
      await CHANGES[change](id).catch(() => {});

      const records = await restart();
      expect(useDrawings.getState().unreadable).toEqual([]);
      expect(storedFiles().sort()).toEqual(records.flatMap(filesOf).sort());
      expect(Boolean(recordOf(id)) || change === "delete").toBe(true);
    } while (writes >= at);
    expect(at).toBeGreaterThan(1);
  });
});

test("a lost render and thumbnail are made again, and current ones are not", async () => {
  const id = await installWithOneDrawing();
  await CHANGES.edit(id);
  const rendered = recordOf(id);
  await refreshThumbnail(id);
  expect(recordOf(id)).toBe(rendered);

  await repository.files.remove(rendered.cache.photo.path);
  await repository.files.remove(rendered.drawing.thumbPath);
  await refreshThumbnail(id);
  expect(storedFiles().sort()).toEqual(filesOf(recordOf(id)).sort());
  expect(storedFiles()).toHaveLength(3);
});

test("a frame lists no folder, and one whose row fails is removed at once", async () => {
  const id = await installWithOneDrawing();
  const list = jest.spyOn(repository.files, "list");
  await CHANGES.record(id);
  expect(list).not.toHaveBeenCalled();

  jest.spyOn(repository, "saveRelated").mockRejectedValueOnce(new Error("The disk is full"));
  await expect(CHANGES.record(id)).rejects.toThrow("The disk is full");
  expect(storedFiles().sort()).toEqual(filesOf(recordOf(id)).sort());
});

test("loading again during a write does not bring back the state before it", async () => {
  const id = await installWithOneDrawing();
  const { listDrawings } = repository;
  const slowly = (rows) => new Promise((resolve) => setTimeout(resolve, 0, rows));
  jest.spyOn(repository, "listDrawings").mockImplementationOnce(() => listDrawings().then(slowly));
  await Promise.all([loadStores(), saveEdit(id, { brightness: 30 })]);
  expect(recordOf(id).edit.brightness).toBe(30);
});

describe("a recording stops", () => {
  const recordUntilFailure = (id, capture) =>
    new Promise((onFailure) => startRecorder(id, { intervalSec: 0.01, capture, getArea: () => STRIP, onFailure }));

  test("at 3,600 frames", async () => {
    const id = await installWithOneDrawing();
    publish({ ...recordOf(id), timelapse: { ...recordOf(id).timelapse, frameCount: 3598 } });
    expect(await recordUntilFailure(id, async () => STILL)).toMatchObject({ code: "frameLimit" });
    expect(recordOf(id).timelapse.frameCount).toBe(3600);
  });

  test("when free storage falls below 200 MB", async () => {
    const id = await installWithOneDrawing();
    async function captureAndFillDisk() {
      Paths.availableDiskSpace = 199e6;
      return STILL;
    }
    expect(await recordUntilFailure(id, captureAndFillDisk)).toMatchObject({ code: "storageLow" });
    expect(recordOf(id).timelapse.frameCount).toBe(1);
  });

  test("when the camera keeps giving no still", async () => {
    const id = await installWithOneDrawing();
    const failure = await recordUntilFailure(id, () => Promise.reject(new Error("Stopped")));
    expect(failure).toMatchObject({ code: "captureFailed" });
  });
});
