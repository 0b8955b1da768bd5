import { useCallback, useEffect, useState } from "react";
import { useCameraPermission } from "react-native-vision-camera";

/** Whether the camera may be used. Asks once on mount, and reads again on return from the system's settings. */
export function useCameraAccess() {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const [awaitsFirstAnswer, setAwaitsFirstAnswer] = useState(canRequestPermission);
  // Android rejects when it has no activity to show the prompt in, which leaves the status as it was.
  const request = useCallback(() => requestPermission().catch(() => {}), [requestPermission]);

  useEffect(() => {
    if (awaitsFirstAnswer) request().then(() => setAwaitsFirstAnswer(false));
  }, [awaitsFirstAnswer, request]);

  if (hasPermission) return { status: "granted", request };
  if (awaitsFirstAnswer) return { status: "checking", request };
  return { status: canRequestPermission ? "askable" : "blocked", request };
}
