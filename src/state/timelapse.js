import { clearExports, encodeVideo } from "../device/video";
import { recordingSize } from "../geometry/headOn";
import { rectifyStill } from "../imaging/rectify";
import { framePath } from "../storage/paths";
import { repository } from "../storage/repository";
import { UserError } from "../utils/userError";
import { inTurn, publish, recordOf, withFiles } from "./drawingsStore";
import { emptyTimelapse } from "./newRecord";
import { report } from "./notices";
import { useSettings } from "./settings";
import { loadImage } from "./storedFiles";

export const FRAMES_PER_SECOND = 10;
const MOST_FRAMES = 3600;
const LEAST_FREE_MEGABYTES = 200;

const timelapseOf = (id) => recordOf(id).timelapse;

async function writeTimelapse(id, changes) {
  const timelapse = { ...timelapseOf(id), ...changes };
  await repository.saveRelated("timelapse", timelapse);
  publish({ ...recordOf(id), timelapse });
}

export const saveRecordingState = (id, state) =>
  inTurn(() => writeTimelapse(id, { state, intervalSec: useSettings.getState().timelapseInterval })).catch(report);

export async function requireRoomForFrame(id) {
  if (timelapseOf(id).frameCount >= MOST_FRAMES) throw new UserError("frameLimit", { limit: MOST_FRAMES });
  if ((await repository.files.freeBytes()) < LEAST_FREE_MEGABYTES * 1e6) {
    throw new UserError("storageLow", { limit: LEAST_FREE_MEGABYTES });
  }
}

/** The frame counts only once its file is whole. The still itself is never stored. */
export const addFrame = (id, still, area) =>
  withFiles(id, async () => {
    const { frameDir, frameCount, frameSize: storedSize } = timelapseOf(id);
    const frameSize = storedSize ?? recordingSize(area.aspect);
    await repository.files.write(framePath(frameDir, frameCount), rectifyStill(still, area, frameSize));
    await writeTimelapse(id, { frameCount: frameCount + 1, frameSize });
  });

export async function deleteRecording(id) {
  await withFiles(id, () => writeTimelapse(id, emptyTimelapse(id)));
  await clearExports();
}

export const loadFrame = (id, index) => loadImage(framePath(timelapseOf(id).frameDir, index));

/** Resolves with the video, or with null if `signal` cancels it. */
export function encodeRecording(id, { onProgress, signal }) {
  const { frameDir, frameCount, frameSize } = timelapseOf(id);
  return encodeVideo({
    name: recordOf(id).drawing.title,
    frameCount,
    ...frameSize,
    fps: FRAMES_PER_SECOND,
    readFrame: (index) => repository.files.read(framePath(frameDir, index)),
    onProgress,
    signal,
  });
}
