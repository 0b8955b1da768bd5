import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { haptics } from "../../device/haptics";
import { useForeground } from "../../device/useForeground";
import { recordedArea } from "../../geometry/headOn";
import { meterPoint } from "../../geometry/meterPoint";
import { rectContains } from "../../geometry/rect";
import { sheetQuad } from "../../geometry/sheet";
import { pictureOf, saveAlignment } from "../../state/changeDrawing";
import { useRecordPart } from "../../state/drawingsStore";
import { showToast } from "../../state/notices";
import { pt, WIDEST_PANEL } from "../../utils/theme";
import { Controls } from "./controls/Controls";
import { Stage } from "./stage/Stage";
import { useCamera } from "./useCamera";
import { useCameraLock } from "./useCameraLock";
import { useCorners } from "./useCorners";
import { useFit } from "./useFit";
import { useRecording } from "./useRecording";
import { useStageGesture } from "./useStageGesture";
import { useTilt } from "./useTilt";
import { useView } from "./useView";

const CORNER_ROW_HEIGHT = pt(84);

/** Only the screen's own Back button, which pops to the top, leaves while a stray swipe would do harm. */
function useGuardedExit(mode) {
  const navigation = useNavigation();
  usePreventRemove(mode === "locked" || mode === "corners", ({ data: { action } }) => {
    if (action.type === "POP_TO_TOP") navigation.dispatch(action);
    else showToast(mode === "locked" ? "trace.unlockToLeave" : "trace.backToLeave");
  });
}

/** Joins the parts of tracing into one `trace` object, which the stage shows and the controls change. */
export function Workspace({ id, size: { width, height }, overlay }) {
  const drawing = useRecordPart(id, "drawing");
  const edit = useRecordPart(id, "edit");
  const alignment = useRecordPart(id, "alignment");
  const lesson = useRecordPart(id, "lesson");
  const { locked } = alignment;
  const { imageSize, lessonId } = drawing;
  const insets = useSafeAreaInsets();
  const foreground = useForeground();

  const [tool, setTool] = useState(lesson ? "head" : "move");
  const [panel, setPanel] = useState({ isOpen: !locked, side: "right" });
  const mode = locked ? "locked" : tool;
  useGuardedExit(mode);

  const camera = useCamera(alignment.frameAspect);
  const { frameAspect, running, torch } = camera;
  const stage = useMemo(() => ({ width, height, frameAspect }), [width, height, frameAspect]);
  const picture = useMemo(() => pictureOf({ imageSize }, edit), [imageSize, edit]);
  const fit = useFit(id, alignment, stage);
  const view = useView(stage, alignment.wholeFrame, locked);
  const corners = useCorners({ fit, view, picture, stage });
  const opacity = useSharedValue(alignment.opacity);
  const yaw = useSharedValue(lesson?.yaw);
  const pitch = useSharedValue(lesson?.pitch);

  const tilt = useTilt(locked, foreground);
  const refocus = useCameraLock({ locked, foreground, camera: running, torch }, () =>
    meterPoint(fit.saved, picture, frameAspect),
  );
  const recording = useRecording(id, locked && foreground ? running : null, () =>
    recordedArea(fit.saved, tilt.slope(), frameAspect),
  );

  function set(changes) {
    // A buzz would move a propped phone.
    if (!locked) haptics.toggle();
    return saveAlignment(id, changes);
  }

  function chooseTool(next) {
    setTool(next);
    view.setChosen(null);
    const isOffScreen = (corner) => !rectContains(view.visible, corner);
    if (next === "corners" && fit.saved.corners && sheetQuad(fit.saved).some(isOffScreen)) set({ wholeFrame: true });
  }

  async function lock() {
    if (!(await fit.lock())) return;
    haptics.success();
    chooseTool(lesson ? "head" : "move");
    setPanel({ ...panel, isOpen: false });
  }

  async function unlock() {
    if (await set({ locked: false })) setPanel({ ...panel, isOpen: true });
  }

  function uncoverHandles(quadOnScreen) {
    const isUnderPanel = ({ x, y }) =>
      Math.abs(x - width / 2) < WIDEST_PANEL / 2 && y < height && y > height - insets.bottom - CORNER_ROW_HEIGHT;
    if (!view.chosen && quadOnScreen.some(isUnderPanel)) setPanel({ ...panel, isOpen: false });
  }

  const gesture = useStageGesture(mode, {
    alignment,
    fit,
    view,
    corners,
    picture,
    stage,
    onCornersDropped: uncoverHandles,
  });
  const head = lesson && { lessonId, ...lesson, live: { yaw, pitch } };
  const parts = { id, mode, alignment, stage, picture, overlay, head, opacity, camera, fit, view, corners };
  const trace = { ...parts, tilt, recording, panel, setPanel, set, chooseTool, lock, unlock, refocus };

  return (
    <>
      <Stage {...parts} gesture={gesture} foreground={foreground} />
      <Controls trace={trace} />
    </>
  );
}
