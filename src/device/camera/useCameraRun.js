import { useEffect, useEffectEvent, useRef } from "react";
import { createCamera } from "./createCamera";

/**
 * Announces a new camera whenever `run` changes, and its end. `run` is null while no picture is coming.
 * The torch is set at every start, since a stop puts it out.
 */
export function useCameraRun(run, createDriver, { torch, onStarted, onStopped }) {
  const running = useRef(null);

  const start = useEffectEvent(() => {
    running.current = createCamera(createDriver());
    running.current.setTorch(torch);
    onStarted(running.current);
  });
  const stop = useEffectEvent(() => {
    running.current.markStopped();
    running.current = null;
    onStopped();
  });

  useEffect(() => running.current?.setTorch(torch), [torch]);

  useEffect(() => {
    if (run === null) return;
    start();
    return () => stop();
  }, [run]);
}
