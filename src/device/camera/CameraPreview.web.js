import { Asset } from "expo-asset";
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { browserDriver } from "./browserDriver.web";
import demoDesk from "./demoDesk.jpg";
import { useCameraRun } from "./useCameraRun";
import { closeWebcam, hasWebcam, openWebcam } from "./webcam.web";

const FILL = { position: "absolute", inset: 0, pointerEvents: "none" };

async function playDemoDesk(show) {
  const element = Object.assign(new Image(), { src: Asset.fromModule(demoDesk).uri, alt: "" });
  await element.decode();
  show({ element, width: element.naturalWidth, height: element.naturalHeight });
}

async function playWebcam(show, fail, signal) {
  const stream = await openWebcam();
  if (signal.aborted) return closeWebcam(stream);
  signal.addEventListener("abort", () => closeWebcam(stream));

  const [track] = stream.getVideoTracks();
  const element = Object.assign(document.createElement("video"), { srcObject: stream, muted: true, playsInline: true });
  const showVideo = () => show({ element, width: element.videoWidth, height: element.videoHeight, track });
  track.addEventListener("ended", () => fail(new Error("The camera was disconnected")), { signal });
  await element.play();
  showVideo();
  element.addEventListener("resize", showVideo, { signal });
  track.addEventListener("mute", () => show(null), { signal });
  track.addEventListener("unmute", showVideo, { signal });
}

// Layout would snap the picture to whole pixels and put it off the overlay. A transform does not.
function stretchOver(box, { element, width, height }) {
  Object.assign(element.style, { position: "absolute", width: `${width}px`, height: `${height}px` });
  element.style.transformOrigin = "0 0";
  const observer = new ResizeObserver(([{ contentRect }]) => {
    element.style.transform = `scale(${contentRect.width / width}, ${contentRect.height / height})`;
  });
  observer.observe(box);
  if (element.parentNode !== box) box.replaceChildren(element);
  return () => observer.disconnect();
}

/** The webcam's whole frame, or the demo desk where there is none, filling a parent that has the frame's aspect. */
export function CameraPreview({ active, torch, onStarted, onStopped, onError }) {
  const box = useRef(null);
  const [picture, setPicture] = useState(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!active) return;
    const playing = new AbortController();
    const { signal } = playing;
    const show = (next) => signal.aborted || setPicture(next);
    const fail = (error) => {
      show(null);
      if (!signal.aborted) reportError(error);
    };
    hasWebcam()
      .then((exists) => (exists ? playWebcam(show, fail, signal) : playDemoDesk(show)))
      .catch(fail);
    return () => {
      show(null);
      playing.abort();
    };
  }, [active]);

  useLayoutEffect(() => (picture ? stretchOver(box.current, picture) : undefined), [picture]);
  useCameraRun(active ? picture : null, () => browserDriver(picture), { torch, onStarted, onStopped });

  return <div ref={box} style={FILL} aria-hidden />;
}
