// Without `resizeMode` the browser would crop the frame to the size asked for.
const WHOLE_BACK_FRAME = { facingMode: "environment", width: 1920, height: 1440, resizeMode: { exact: "none" } };

export async function hasWebcam() {
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  return devices.some(({ kind }) => kind === "videoinput");
}

export const openWebcam = () => navigator.mediaDevices.getUserMedia({ video: WHOLE_BACK_FRAME });

export const closeWebcam = (stream) => stream.getTracks().forEach((track) => track.stop());
