import { useCallback, useEffect, useState } from "react";
import { closeWebcam, hasWebcam, openWebcam } from "./webcam.web";

const STATUS_OF_PERMISSION = { granted: "granted", prompt: "askable", denied: "blocked" };

const readPermission = () => navigator.permissions.query({ name: "camera" });

async function ask() {
  try {
    if ((await hasWebcam()) && (await readPermission()).state !== "granted") closeWebcam(await openWebcam());
  } catch (error) {
    // Any other failure is not about permission, and the preview reports it.
    if (error.name === "NotAllowedError") return (await readPermission()).state === "denied" ? "blocked" : "askable";
  }
  return "granted";
}

/** Whether the camera may be used. Asks once on mount, and follows the browser's site settings. */
export function useCameraAccess() {
  const [status, setStatus] = useState("checking");
  const request = useCallback(() => ask().then(setStatus), []);

  useEffect(() => {
    const listening = new AbortController();
    const follow = (event) => setStatus(STATUS_OF_PERMISSION[event.target.state]);
    request();
    readPermission()
      .then((permission) => permission.addEventListener("change", follow, { signal: listening.signal }))
      .catch(() => {});
    return () => listening.abort();
  }, [request]);

  return { status, request };
}
