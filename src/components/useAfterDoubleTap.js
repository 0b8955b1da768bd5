import { useEffect, useState } from "react";

export const DOUBLE_TAP_MILLISECONDS = 300;

/** For a button that appears where another was just tapped: true once a second tap can no longer land on it. */
export function useAfterDoubleTap(isShown = true) {
  const [hasPassed, setHasPassed] = useState(false);

  useEffect(() => {
    if (!isShown) return;
    const timer = setTimeout(() => setHasPassed(true), DOUBLE_TAP_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [isShown]);

  return hasPassed;
}
