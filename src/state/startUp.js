import { repository } from "../storage/repository";
import { inTurn, tidy, useDrawings } from "./drawingsStore";
import { loadSettings } from "./settings";
import { dropExports, saveRecordingState } from "./timelapse";

/** In turn, since Android can mount the app again while its last writes are under way. */
export const readStores = () =>
  inTurn(async () => {
    const [{ records, unreadable }] = await Promise.all([repository.listDrawings(), loadSettings()]);
    const byId = Object.fromEntries(records.map((record) => [record.drawing.id, record]));
    useDrawings.setState({ status: "ready", records: byId, unreadable });
    return records;
  });

export async function loadStores() {
  try {
    const records = await readStores();
    const cutShort = records.filter(({ timelapse }) => timelapse.state === "recording");
    await Promise.all(cutShort.map(({ drawing }) => saveRecordingState(drawing.id, "paused")));
  } catch {
    useDrawings.setState({ status: "failed" });
  }
}

/** Removes what a kill or a failed write left behind. It rests between drawings, so that the screen stays quick. */
export async function sweepStrayFiles(signal) {
  await dropExports();
  for (const id of await repository.listFolders()) {
    await new Promise((resolve) => setTimeout(resolve));
    if (signal.aborted) return;
    await inTurn(() => tidy(id));
  }
}
