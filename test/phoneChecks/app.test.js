import { readdirSync } from "node:fs";
import { resolve } from "node:path";
import { HERMES_RELEASE, findMissingBuiltIns } from "./builtIns";
import { findMissingImports } from "./imports";
import { findWorkletFaults } from "./worklets";

// On a phone these run in a web view, not in Hermes.
const ENCODER_PAGE = ["src/device/video/pageScript.js", "src/device/video/mp4Encoder.js"].map((file) => resolve(file));

const filesIn = (folder) => readdirSync(folder, { recursive: true }).map((file) => resolve(folder, file));

const PHONE_FILES = [resolve("index.js"), resolve("App.js"), ...filesIn("src"), ...filesIn("assets")].filter(
  (file) => /(?<!\.web|\.test)\.js$/.test(file) && !ENCODER_PAGE.includes(file),
);

test("there are files to check", () => {
  expect(PHONE_FILES).toContain(resolve("src/device/camera/CameraPreview.js"));
});

test("the list of built-ins was read from the installed Hermes release", () => {
  expect(require("react-native/package.json").dependencies["hermes-compiler"].split(".")[0]).toBe(HERMES_RELEASE);
});

test("the app uses only built-ins that Hermes has", () => {
  expect(PHONE_FILES.flatMap(findMissingBuiltIns)).toEqual([]);
});

describe.each(["ios", "android"])("on %s", (platform) => {
  test("every imported name is exported", () => {
    expect(PHONE_FILES.flatMap((file) => findMissingImports(file, platform))).toEqual([]);
  });

  test("worklets use only what their thread has", () => {
    expect(PHONE_FILES.flatMap((file) => findWorkletFaults(file, platform))).toEqual([]);
  });
});
