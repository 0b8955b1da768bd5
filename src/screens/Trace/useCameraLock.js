import { useEffect, useEffectEvent, useRef } from "react";
import { keepAwake } from "../../device/keepAwake";
import { createLockLifecycle } from "../../device/lockLifecycle";
import { report } from "../../state/notices";

/** Holds focus, exposure and the screen for as long as the drawing is locked. Returns "refocus". */
export function useCameraLock({ locked, foreground, camera, torch }, findMeterPoint) {
  const lifecycle = useRef(null);
  const getMeterPoint = useEffectEvent(findMeterPoint);

  useEffect(() => {
    const onError = (error) => report(error, "focusFailed");
    lifecycle.current = createLockLifecycle({ keepAwake, getMeterPoint: () => getMeterPoint(), onError });
    return () => lifecycle.current.dispose();
  }, []);

  useEffect(() => lifecycle.current.update({ locked, foreground, camera, torch }), [locked, foreground, camera, torch]);
  return () => lifecycle.current.refocus();
}
