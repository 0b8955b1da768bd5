import { useState } from "react";
import { useLoaded } from "../../components/skiaImages";
import { useRecordPart } from "../../state/drawingsStore";
import { loadRender } from "../../state/renders";

/** The image to lay over the camera. Under pencil, the photo is loaded at the first swap and then kept. */
export function useOverlay(id) {
  const { pencil } = useRecordPart(id, "edit");
  const isLesson = useRecordPart(id, "drawing").source === "lesson";
  const [swaps, setSwaps] = useState(0);

  const ink = useLoaded((options) => loadRender(id, "ink", options), pencil);
  const photo = useLoaded((options) => loadRender(id, "photo", options), !isLesson && (!pencil || swaps > 0));
  const showsInk = pencil && (swaps % 2 === 0 || !photo.loaded);
  const { loaded: image, progress } = showsInk ? ink : photo;

  return {
    image,
    progress,
    error: ink.error ?? photo.error,
    hasInk: pencil,
    showsInk,
    swap: () => setSwaps(swaps + 1),
  };
}
