import { useMemo, useState } from "react";

const PORTRAIT_FOUR_THREE = 3 / 4;

/** What is known of the camera. `running` is null while it gives no picture; its traits outlast that. */
export function useCamera(lastFrameAspect) {
  const [running, setRunning] = useState(null);
  const [traits, setTraits] = useState({ frameAspect: lastFrameAspect ?? PORTRAIT_FOUR_THREE });
  const [torch, setTorch] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [attempt, setAttempt] = useState(0);

  const listeners = useMemo(
    () => ({
      onStarted(camera) {
        setRunning(camera);
        setTraits({ frameAspect: camera.frameAspect, hasTorch: camera.hasTorch, isDemo: camera.isDemo });
        setHasFailed(false);
      },
      onStopped: () => setRunning(null),
      onError: () => setHasFailed(true),
    }),
    [],
  );

  function retry() {
    setHasFailed(false);
    setAttempt(attempt + 1);
  }

  return { ...traits, running, torch, setTorch, hasFailed, attempt, retry, listeners };
}
