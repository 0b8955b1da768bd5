import { useState } from "react";
import { useLoadedImage } from "../../components/skiaImages";
import { useRecordPart } from "../../state/drawingsStore";
import { loadRender } from "../../state/renders";

/** The image to lay over the camera. Under pencil, the photo is loaded at the first swap and then kept. */
export function useOverlay(id) {
  const { pencil } = useRecordPart(id, "edit");
  const isLesson = useRecordPart(id, "drawing").source === "lesson";
  const [swaps, setSwaps] = useState(0);

  const ink = useLoadedImage((options) => loadRender(id, "ink", options), pencil);
  const photo = useLoadedImage((options) => loadRender(id, "photo", options), !isLesson && (!pencil || swaps > 0));
  const showsInk = pencil && (swaps % 2 === 0 || !photo.image);

  return {
    ...(showsInk ? ink : photo),
    error: ink.error ?? photo.error,
    hasInk: pencil,
    showsInk,
    swap: () => setSwaps(swaps + 1),
  };
}
