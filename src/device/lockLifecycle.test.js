import * as fc from "fast-check";
import { createCamera } from "./camera/createCamera";
import { createLockLifecycle } from "./lockLifecycle";

const POINT = { x: 0.2, y: 0.7 };

async function settle() {
  for (let turn = 0; turn < 30; turn++) await null;
}

// Like a phone's, this lens is shared by every run of the camera and remembers its lock between them.
function setUp() {
  const lens = { isLocked: false, calls: [], focusing: async () => {}, holding: async () => {} };
  const screen = { isAwake: false };
  const onError = jest.fn();
  const lifecycle = createLockLifecycle({
    keepAwake: { activate: () => (screen.isAwake = true), deactivate: () => (screen.isAwake = false) },
    getMeterPoint: () => POINT,
    onError,
  });
  const newCamera = (overrides) =>
    createCamera({
      focus: (point) => (lens.calls.push(["focus", point]), lens.focusing()),
      hold: () => (lens.calls.push(["hold"]), (lens.isLocked = true), lens.holding()),
      release: async () => void (lens.isLocked = false),
      ...overrides,
    });
  let state = { locked: false, foreground: true, camera: newCamera(), torch: false };

  function change(changes) {
    state = { ...state, ...changes };
    lifecycle.update(state);
    return state;
  }
  async function step(changes) {
    lens.calls = [];
    change(changes);
    await settle();
    return { calls: lens.calls, isLocked: lens.isLocked, isAwake: screen.isAwake };
  }
  return { lens, screen, onError, lifecycle, newCamera, change, step };
}

async function setUpLocked() {
  const rig = setUp();
  await rig.step({});
  await rig.step({ locked: true });
  return rig;
}

const RELEASED = { calls: [], isLocked: false, isAwake: false };
const AWAKE_ONLY = { calls: [], isLocked: false, isAwake: true };
const REFOCUSED = { calls: [["focus", POINT], ["hold"]], isLocked: true, isAwake: true };

test("nothing is held while unlocked", async () => {
  const { step, newCamera, lifecycle, lens } = setUp();
  for (const changes of [{}, { torch: true }, { camera: newCamera() }, { foreground: false }, { foreground: true }]) {
    expect(await step(changes)).toEqual(RELEASED);
  }
  await lifecycle.refocus();
  expect(lens.calls).toEqual([]);
});

test("Lock holds the present values, a repeat does nothing, and Unlock releases", async () => {
  const { step } = setUp();
  await step({});
  expect(await step({ locked: true })).toEqual({ calls: [["hold"]], isLocked: true, isAwake: true });
  expect(await step({})).toEqual({ calls: [], isLocked: true, isAwake: true });
  expect(await step({ locked: false })).toEqual(RELEASED);
});

test("a drawing that opens locked stays awake, and refocuses once its camera starts", async () => {
  const { step, newCamera } = setUp();
  expect(await step({ locked: true, camera: null })).toEqual(AWAKE_ONLY);
  expect(await step({ camera: newCamera() })).toEqual(REFOCUSED);
});

test("the background releases everything, and the return refocuses", async () => {
  const { step } = await setUpLocked();
  expect(await step({ foreground: false })).toEqual(RELEASED);
  expect(await step({ torch: true })).toEqual(RELEASED);
  expect(await step({ foreground: true })).toEqual(REFOCUSED);
});

test("an interruption keeps the screen awake, and its end refocuses", async () => {
  const { step, newCamera } = await setUpLocked();
  expect(await step({ camera: null })).toEqual(AWAKE_ONLY);
  expect(await step({ camera: newCamera() })).toEqual(REFOCUSED);
});

test("a camera replaced in one step refocuses", async () => {
  const { step, newCamera } = await setUpLocked();
  expect(await step({ camera: newCamera() })).toEqual(REFOCUSED);
});

test("a change of torch refocuses", async () => {
  const { step } = await setUpLocked();
  expect(await step({ torch: true })).toEqual(REFOCUSED);
  expect(await step({ torch: false })).toEqual(REFOCUSED);
});

test("metering waits for the torch", async () => {
  const { step, newCamera, lens } = await setUpLocked();
  let light;
  const camera = newCamera({ hasTorch: true, setTorch: () => new Promise((resolve) => (light = resolve)) });
  camera.setTorch(true);
  expect(await step({ camera, torch: true })).toEqual(AWAKE_ONLY);
  light();
  await settle();
  expect(lens.calls).toEqual(REFOCUSED.calls);
});

test("Refocus focuses once and locks, even when focusing fails", async () => {
  const { lifecycle, lens, onError } = await setUpLocked();
  Object.assign(lens, { calls: [], focusing: () => Promise.reject(new Error("Timed out")) });
  await lifecycle.refocus();
  expect(lens).toMatchObject({ calls: REFOCUSED.calls, isLocked: true });
  expect(onError).not.toHaveBeenCalled();
});

test("a lock that fails is reported once, with the screen still awake", async () => {
  const { step, lens, onError } = setUp();
  const error = new Error("Busy");
  lens.holding = () => Promise.reject(error);
  await step({ locked: true });
  expect(await step({})).toMatchObject({ calls: [], isAwake: true });
  expect(onError.mock.calls).toEqual([[error]]);
});

test("a camera that refuses to unlock is no error, and the screen may still sleep", async () => {
  const { step, newCamera, onError } = setUp();
  await step({ locked: true, camera: newCamera({ release: () => Promise.reject(new Error("Closed")) }) });
  expect(await step({ locked: false })).toMatchObject({ isAwake: false });
  expect(onError).not.toHaveBeenCalled();
});

test("leaving releases everything for good", async () => {
  const { step, lifecycle } = await setUpLocked();
  lifecycle.dispose();
  expect(await step({ torch: true })).toEqual(RELEASED);
});

test.each(["focusing", "holding"])("%s that fails or ends after the user has left changes nothing", async (stage) => {
  for (const outcome of ["resolve", "reject"]) {
    const { step, lifecycle, lens, onError } = setUp();
    let late;
    lens[stage] = () => new Promise((resolve, reject) => (late = { resolve, reject }));
    await step({ locked: true });
    lifecycle.dispose();
    late[outcome](new Error("Late"));
    expect(await step({})).toEqual(RELEASED);
    expect(onError).not.toHaveBeenCalled();
  }
});

test("in any order of events and late answers, the lens and the screen end up as the last state asks", async () => {
  const events = fc.array(
    fc.constantFrom("locked", "foreground", "torch", "start", "stop", "refocus", "answer", "wait"),
  );
  const property = fc.asyncProperty(events, async (names) => {
    const { change, newCamera, lifecycle, lens, screen } = setUp();
    const unanswered = [];
    lens.focusing = lens.holding = () => new Promise((resolve) => unanswered.push(resolve));
    let state = change({});
    const actions = {
      start: () => (state = change({ camera: newCamera() })),
      stop: () => (state = change({ camera: null })),
      refocus: () => void lifecycle.refocus(),
      answer: () => unanswered.pop()?.(),
      wait: settle,
    };
    for (const name of names) await (actions[name] ?? (() => (state = change({ [name]: !state[name] }))))();
    do {
      actions.answer();
      await settle();
    } while (unanswered.length > 0);
    expect(screen.isAwake).toBe(state.locked && state.foreground);
    expect(lens.isLocked).toBe(screen.isAwake && state.camera !== null);
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});
