import { useRef, useState } from "react";
import { dismissToast, report } from "../state/notices";

/** Runs one task at a time, so that a double tap starts one, and reports its failure. */
export function useTask() {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function run(task, fallbackError) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    // The last attempt's failure would read as this one's.
    dismissToast();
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
