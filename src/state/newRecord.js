import { HOME_PLACEMENT } from "../geometry/placement";
import { DEFAULT_EDIT } from "../imaging/editSettings";
import { editedNow, freshPath } from "./drawingsStore";
import { useSettings } from "./settings";

export const THREE_QUARTER_VIEW = { yaw: 30, pitch: 0 };

export const emptyTimelapse = (drawingId) => ({
  drawingId,
  frameDir: freshPath(drawingId, "frames"),
  frameCount: 0,
  frameSize: null,
  intervalSec: useSettings.getState().timelapseInterval,
  state: "idle",
});

/** A drawing with the given fields, and its related records at their defaults. */
export function newRecord(fields) {
  const drawingId = fields.id;
  const isLesson = fields.source === "lesson";
  const { updatedAt } = editedNow();
  const unset = { imagePath: null, imageSize: null, figureId: null, lessonId: null };
  return {
    drawing: { ...unset, createdAt: updatedAt, updatedAt, ...fields },
    edit: { drawingId, ...DEFAULT_EDIT },
    alignment: {
      drawingId,
      ...HOME_PLACEMENT,
      corners: null,
      opacity: useSettings.getState().defaultOpacity,
      gridOn: false,
      overlayVisible: true,
      locked: false,
      screenAspect: null,
      frameAspect: null,
      sheetAspect: null,
      paper: null,
      // A stretched head would teach the wrong proportions.
      keepProportions: isLesson,
      everLocked: false,
      wholeFrame: false,
      ink: "graphite",
    },
    lesson: isLesson ? { drawingId, step: 1, ...THREE_QUARTER_VIEW } : null,
    timelapse: emptyTimelapse(drawingId),
    cache: { drawingId, photo: null, ink: null, thumbKey: "" },
  };
}
