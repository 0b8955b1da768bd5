import { clearExports, encodeVideo } from "../device/video";
import { recordingSize } from "../geometry/headOn";
import { rectifyStill } from "../imaging/rectify";
import { framePath } from "../storage/paths";
import { repository } from "../storage/repository";
import { UserError } from "../utils/userError";
import { inTurn, publish, recordOf, tidy, useDrawings, withFiles } from "./drawingsStore";
import { emptyTimelapse } from "./newRecord";
import { useSettings } from "./settings";
import { loadImage } from "./storedFiles";

export const FRAMES_PER_SECOND = 10;
const MOST_FRAMES = 3600;
const LEAST_FREE_MEGABYTES = 200;

const timelapseOf = (id) => recordOf(id).timelapse;

export const useHasFrames = (id) => useDrawings(({ records }) => records[id]?.timelapse.frameCount > 0);

async function writeTimelapse(id, changes) {
  const timelapse = { ...timelapseOf(id), ...changes };
  await repository.saveRelated("timelapse", timelapse);
  publish({ ...recordOf(id), timelapse });
}

/** No frame depends on this write, and its failure would only hide the notice of a frame that failed too. */
export const saveRecordingState = (id, state) =>
  inTurn(() => writeTimelapse(id, { state, intervalSec: useSettings.getState().timelapseInterval })).catch(() => {});

export async function requireRoomForFrame(id) {
  if (timelapseOf(id).frameCount >= MOST_FRAMES) throw new UserError("frameLimit", { limit: MOST_FRAMES });
  if ((await repository.files.freeBytes()) < LEAST_FREE_MEGABYTES * 1e6) {
    throw new UserError("storageLow", { limit: LEAST_FREE_MEGABYTES });
  }
}

/** The frame counts only once its file is whole. The still itself is never stored. */
export const addFrame = (id, still, area) =>
  inTurn(async () => {
    const { frameDir, frameCount, frameSize: storedSize } = timelapseOf(id);
    const frameSize = storedSize ?? recordingSize(area.aspect);
    try {
      await repository.files.write(framePath(frameDir, frameCount), rectifyStill(still, area, frameSize));
      await writeTimelapse(id, { frameCount: frameCount + 1, frameSize });
    } catch (error) {
      await tidy(id);
      throw error;
    }
  });

/** A video that cannot be removed now goes at the next export or start. */
export const dropExports = () => clearExports().catch(() => {});

export async function deleteRecording(id) {
  await withFiles(id, () => writeTimelapse(id, emptyTimelapse(id)));
  await dropExports();
}

export const loadFrame = (id, index) => loadImage(framePath(timelapseOf(id).frameDir, index));

/** Resolves with the video, or with null if `signal` cancels it. Lost frames are left out, as the viewer skips them. */
export async function encodeRecording(id, { onProgress, signal }) {
  const { frameDir, frameCount, frameSize } = timelapseOf(id);
  const stored = new Set((await repository.files.list(frameDir)).map((name) => `${frameDir}/${name}`));
  const counted = Array.from({ length: frameCount }, (_, index) => framePath(frameDir, index));
  const paths = counted.filter((path) => stored.has(path));
  return encodeVideo({
    name: recordOf(id).drawing.title,
    frameCount: paths.length,
    ...frameSize,
    fps: FRAMES_PER_SECOND,
    readFrame: (index) => repository.files.read(paths[index]),
    onProgress,
    signal,
  });
}
