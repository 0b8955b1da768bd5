// What an artist does to the app, by the names that a screen reader gives its controls.
import { launch, wait } from "./phone";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { TouchEventType } from "react-native-gesture-handler/src/TouchEventType";

const BETWEEN_TAPS_MILLISECONDS = 100;

export const control = (name) => screen.getByLabelText(name);
export const hasControl = (name) => screen.queryByLabelText(name) !== null;
export const shows = (text) => screen.queryAllByText(text).length > 0;
export const isHome = () => screen.queryByRole("heading", { name: "Drawings" }) !== null;
export const tiles = () => screen.queryAllByTestId("drawing-tile");

/** A press that gives the app no time to answer. */
export const tap = (name) => fireEvent.press(control(name));

export async function press(...names) {
  for (const name of names) {
    tap(name);
    await wait();
  }
}

/** Two taps on one spot within a frame, and a third just after, on whatever that button has become. */
export async function tapHastily(name) {
  const button = control(name);
  act(() => [button, button].forEach((same) => fireEvent.press(same)));
  await wait(BETWEEN_TAPS_MILLISECONDS);
  if (screen.UNSAFE_root.findAll((node) => node === button).length > 0) fireEvent.press(button);
  await wait();
}

function sendTouches(view, eventType, points) {
  let detector = view;
  while (detector.type !== GestureDetector) detector = detector.parent;
  const changedTouches = points.map((point, id) => ({ id, ...point }));
  for (const { handlerTag } of detector.props.gesture.toGestureArray()) {
    act(() => DeviceEventEmitter.emit("onGestureHandlerEvent", { handlerTag, eventType, changedTouches }));
  }
}

/** Moves one finger for each point of `from` to that of `to`, through the view's attached gesture handler. */
export async function drag(view, from, to) {
  sendTouches(view, TouchEventType.TOUCHES_DOWN, [from].flat());
  await wait(300);
  sendTouches(view, TouchEventType.TOUCHES_MOVE, [to].flat());
  await wait(50);
  sendTouches(view, TouchEventType.TOUCHES_UP, [to].flat());
  await wait();
}

export const dragOnStage = (from, to) => drag(screen.getByTestId("stage"), from, to);

/** Drags a slider, whether it lies or stands, past its lower or its upper end. */
export const slideToEnd = (name, end) =>
  drag(control(name), { x: 100, y: 100 }, end === "max" ? { x: 2000, y: -2000 } : { x: -2000, y: 2000 });

export async function openTile(index = 0) {
  fireEvent.press(tiles()[index]);
  await wait();
}

export async function startTracing() {
  await launch();
  await press("New from gallery", "Next");
}

/** Ends on Trace, unlocked, with a recording of one frame. */
export async function recordOneFrame() {
  await startTracing();
  await press("Lock", "Record", "Stop", "Unlock", "Unlock");
}
