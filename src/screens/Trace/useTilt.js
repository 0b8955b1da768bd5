import { useEffect, useRef, useState } from "react";
import { createStore } from "zustand";
import { watchTilt } from "../../device/tiltWatcher";

const LEVEL = { x: 0, y: 0 };

/** The readout has a store of its own, so that a new angle renders nothing but its badge. */
export function useTilt(locked, foreground) {
  const [readout] = useState(() => createStore(() => ({ degrees: undefined })));
  const [hasMoved, setHasMoved] = useState(false);
  const watcher = useRef(null);

  useEffect(() => {
    if (!foreground) return;
    watcher.current = watchTilt({
      onTilt: (degrees) => readout.setState({ degrees }),
      onMoved: () => setHasMoved(true),
    });
    return () => watcher.current.stop();
  }, [foreground, readout]);

  useEffect(() => {
    watcher.current?.setAnchored(locked);
    return () => setHasMoved(false);
  }, [locked, foreground]);

  function acceptMove() {
    setHasMoved(false);
    watcher.current.setAnchored(false);
    watcher.current.setAnchored(locked);
  }

  return { readout, hasMoved, acceptMove, slope: () => watcher.current?.slope() ?? LEVEL };
}
