import { useRef, useState } from "react";
import { report } from "../state/notices";

export const DOUBLE_TAP_MILLISECONDS = 300;

/** Runs one task at a time, so that a double tap starts one, and reports its failure. */
export function useTask() {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function run(task, fallbackError) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await task();
    } catch (error) {
      report(error, fallbackError);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { run, isBusy };
}
