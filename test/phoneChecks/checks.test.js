import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { findMissingBuiltIns } from "./builtIns";
import { findMissingImports } from "./imports";
import { findWorkletFaults } from "./worklets";

const NEIGHBOURS = {
  "maths.js": `
    import { create } from "zustand";
    export function safe(x) { "worklet"; return x; }
    export const plain = (x) => x;
    export const tools = { safe, plain, method() {} };
    export const useStore = create(() => ({}));
    export function useTools() { return { safe, plain }; }
    export function useMoves({ onMove }) { useDerivedValue(() => onMove()); }`,
  "wholeFile.js": `"worklet"; export function fromWorkletFile() {}`,
  "barrel.js": `export * from "./maths"; export { plain as renamed } from "./maths";`,
  "twin.js": `export const onPhones = 1;`,
  "twin.web.js": `export const onTheWeb = 1;`,
};
const IMPORTS = `
  import { useCallback, useMemo, useState } from "react";
  import { Gesture } from "react-native-gesture-handler";
  import { useAnimatedReaction, useDerivedValue, useSharedValue, withSpring } from "react-native-reanimated";
  import { scheduleOnRN } from "react-native-worklets";
  import { impactAsync } from "expo-haptics";
  import * as maths from "./maths";
  import { plain, renamed, safe, tools, useMoves, useStore, useTools } from "./barrel";
  import { fromWorkletFile } from "./wholeFile";`;

let folder;
let sampleCount = 0;

// Inside the project, so that the samples reach its real packages.
beforeAll(() => {
  mkdirSync("build", { recursive: true });
  folder = mkdtempSync(resolve("build/phoneChecks-"));
  Object.entries(NEIGHBOURS).forEach(([name, code]) => writeFileSync(join(folder, name), code));
});
afterAll(() => rmSync(folder, { recursive: true }));

function check(find, code) {
  const file = join(folder, `sample${sampleCount++}.js`);
  writeFileSync(file, code);
  return find(file, "android");
}

const once = (text) => [expect.stringContaining(text)];

describe("the worklet check", () => {
  test.each([
    ["calls local,", `function local() {} function f() { "worklet"; local(); }`],
    ["calls plain,", `useDerivedValue(() => plain(1));`],
    ["calls renamed,", `Gesture.Pan().minDistance(0).onUpdate(() => renamed(1));`],
    ["calls maths.plain,", `withSpring(1, {}, () => maths.plain(1));`],
    ["calls tools.method,", `useAnimatedReaction(() => 1, () => tools.method());`],
    ["calls plain,", `const onEnd = () => [1].map((x) => plain(x)); Gesture.Tap().onEnd(onEnd);`],
    ["calls plain,", `useDerivedValue(() => [1].map(plain));`],
    ["calls impactAsync,", `useDerivedValue(() => impactAsync());`],
    ["calls useStore.getState,", `useDerivedValue(() => useStore.getState());`],
    ["calls set,", `function C() { const [, set] = useState(); useDerivedValue(() => set(1)); }`],
    ["calls save,", `function C() { const save = useCallback(() => {}, []); useDerivedValue(() => save()); }`],
    ["calls save,", `function C() { const save = useStore((s) => s.save); useDerivedValue(() => save()); }`],
    ["calls p,", `function C() { const { plain: p } = useTools(); useDerivedValue(() => p()); }`],
    ["calls onChange,", `function C({ onChange }) { Gesture.Pan().onEnd(() => onChange?.(1)); }`],
    ["in useMoves calls onMove,", `useMoves({ onMove() {} });`],
    ["timer with setTimeout", `Gesture.Tap().onEnd(() => setTimeout(() => {}, 1));`],
    ["made inside the worklet", `useDerivedValue(() => scheduleOnRN(() => {}));`],
    ["uses g before", `function f() { "worklet"; g(); } function g() { "worklet"; }`],
    ["uses LIMIT before", `function f() { "worklet"; return LIMIT; } const LIMIT = 1;`],
    ["uses f before", `const f = (n) => { "worklet"; return n && f(n - 1); };`],
    ["uses x before", `function C() { useDerivedValue(() => x.get()); const x = useSharedValue(0); }`],
    ["uses LIMIT in a default", `const LIMIT = 1; function f(x = LIMIT) { "worklet"; return x; }`],
  ])("finds that a worklet %s in: %s", (text, code) => {
    expect(check(findWorkletFaults, IMPORTS + code)).toEqual(once(text));
  });

  test.each([
    `useDerivedValue(() => withSpring(safe(maths.safe(tools.safe(fromWorkletFile(Math.abs(1)))))));`,
    `Gesture.Pan().onEnd(() => scheduleOnRN(plain, 1));`,
    `useMoves({ onMove: safe }); useMoves({ onMove() { "worklet"; } });`,
    `function useMode(mode) { const step = { safe }[mode]; useDerivedValue(() => step()); }`,
    `Gesture.Tap().onEnd(() => plain(1)).runOnJS(true);`,
    `function f(n, step, by = n) { "worklet"; const twice = (x) => 2 * x; return n && f(step(twice(by))); }`,
    `function useDrag(move) { const x = useSharedValue([]); useDerivedValue(() => move(x.get().map(safe))); }`,
    `function C() { const { safe: s } = useTools(); const m = useMemo(() => s, []); useDerivedValue(() => m()); }`,
    `function C() { useDerivedValue(() => LIMIT); } const LIMIT = 1;`,
    `function f() { "worklet"; scheduleOnRN(later); } function later() { setTimeout(plain); }`,
  ])("accepts: %s", (code) => {
    expect(check(findWorkletFaults, IMPORTS + code)).toEqual([]);
  });
});

describe("the built-in check", () => {
  test.each([
    ["toSorted", `[2, 1]?.toSorted();`],
    ["WebAssembly", `WebAssembly.compile();`],
    ["Object.groupBy", `Object.groupBy([], String);`],
    ["Intl.Segmenter", `new Intl.Segmenter();`],
    ["Iterator#map", `new Map().values().map(String);`],
    ["crypto", `crypto.randomUUID();`],
    ["window.localStorage", `window.localStorage.clear();`],
    ["navigator.language", `navigator.language;`],
  ])("finds %s", (name, code) => {
    expect(check(findMissingBuiltIns, code)).toEqual(once(`:1 Hermes has no ${name}`));
  });

  test("accepts what Hermes has, and names of the file's own", () => {
    const code = `const document = structuredClone([1].toReversed().at(-1));
      Object.values(document).map(String); new Intl.DateTimeFormat(); typeof WebAssembly; globalThis.crypto ??= {};`;
    expect(check(findMissingBuiltIns, code)).toEqual([]);
  });
});

describe("the import check", () => {
  test.each([
    ["useCameraFormat", `import { Camera, useCameraFormat } from "react-native-vision-camera";`],
    ["CameraRef", `import { CameraRef } from "react-native-vision-camera";`],
    ["Slider", `import { Slider, View } from "react-native";`],
    ["vibrate", `import * as Haptics from "expo-haptics"; Haptics.vibrate(Haptics.ImpactFeedbackStyle.Light);`],
    ["default", `import Sensors, { Accelerometer } from "expo-sensors";`],
    ["LoadSkiaWeb", `import { LoadSkiaWeb, Skia } from "@shopify/react-native-skia";`],
    ["SharedValue", `import Animated, { SharedValue, useSharedValue } from "react-native-reanimated";`],
    ["onTheWeb", `import { onPhones, onTheWeb } from "./twin";`],
  ])("finds %s", (name, code) => {
    expect(check(findMissingImports, code)).toEqual(once(`does not export ${name}`));
  });
});
