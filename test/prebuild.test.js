import { spawnSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { LANGUAGE_NAMES } from "../src/i18n/languages";

const SOURCES = ["app.json", "app.config.js", "package.json", "assets", "plugins"];
const LANGUAGES = Object.keys(LANGUAGE_NAMES);
const PERMISSION_KEYS = [
  "NSCameraUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];
const MAIN_MANIFEST = "android/app/src/main/AndroidManifest.xml";
const RELEASE_MANIFEST = "android/app/src/release/AndroidManifest.xml";
const RESOURCES = "android/app/src/main/res";
const IOS_APP = "ios/TracingAid";

let project;
let output;

const read = (file) => readFileSync(join(project, file), "utf8");
const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const plistValue = (key) => read(`${IOS_APP}/Info.plist`).match(`<key>${key}</key>\\s*(<array>[^]*?</array>|.*)`)[1];
const plistStrings = (key) => captures(plistValue(key), /<string>(.*)<\/string>/g);

function permissions(manifest) {
  const tags = [...read(manifest).matchAll(/<uses-permission\s+android:name="android\.permission\.(\w+)"[^>]*>/g)];
  const named = (isRemoved) =>
    tags.filter(([tag]) => tag.includes('tools:node="remove"') === isRemoved).map(([, name]) => name);
  return { asked: named(false), removed: named(true) };
}

function prebuild() {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ["node_modules/expo/bin/cli", "prebuild", "--no-install"],
    {
      cwd: project,
      encoding: "utf8",
      env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
  if (status !== 0) throw new Error(stdout + stderr);
  return stdout + stderr;
}

beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), "tracing-aid-prebuild-"));
  SOURCES.forEach((source) => cpSync(source, join(project, source), { recursive: true }));
  symlinkSync(resolve("node_modules"), join(project, "node_modules"), "junction");
  output = prebuild();
});

afterAll(() => rmSync(project, { recursive: true }));

test("prebuild warns of nothing and leaves package.json and app.json as they are", () => {
  expect(output).not.toMatch(/»|›|warn/i);
  expect(read("package.json")).toBe(readFileSync("package.json", "utf8"));
  expect(read("app.json")).toBe(readFileSync("app.json", "utf8"));
});

describe("Android", () => {
  test("every build removes the microphone, location, activity and media permissions", () => {
    expect(permissions(MAIN_MANIFEST).removed).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_MEDIA_LOCATION",
      "ACTIVITY_RECOGNITION",
      "READ_MEDIA_AUDIO",
      "READ_MEDIA_IMAGES",
      "READ_MEDIA_VIDEO",
      "READ_MEDIA_VISUAL_USER_SELECTED",
      "RECORD_AUDIO",
    ]);
  });

  test("only the release build loses the network", () => {
    expect(permissions(RELEASE_MANIFEST).removed).toEqual(["INTERNET", "ACCESS_NETWORK_STATE", "SYSTEM_ALERT_WINDOW"]);
    expect(permissions(MAIN_MANIFEST).asked).toContain("INTERNET");
  });

  test("with the libraries' manifests, a release asks for the camera, fast sensors, vibration and old storage alone", () => {
    const libraries = Object.keys(JSON.parse(readFileSync("package-lock.json", "utf8")).packages)
      .map((folder) => join(folder, "android/src/main/AndroidManifest.xml"))
      .filter((manifest) => existsSync(join(project, manifest)));
    const all = [MAIN_MANIFEST, RELEASE_MANIFEST, ...libraries].map(permissions);
    const removed = all.flatMap((each) => each.removed);
    const kept = all.flatMap(({ asked }) => asked).filter((name) => !removed.includes(name));

    expect(libraries).toContain(join("node_modules/expo-sensors/android/src/main/AndroidManifest.xml"));
    expect(new Set(kept)).toEqual(
      new Set(["CAMERA", "HIGH_SAMPLING_RATE_SENSORS", "READ_EXTERNAL_STORAGE", "VIBRATE", "WRITE_EXTERNAL_STORAGE"]),
    );
  });

  test("external storage ends with Android 12", () => {
    expect(captures(read(MAIN_MANIFEST), /_EXTERNAL_STORAGE" android:maxSdkVersion="(\d+)"/g)).toEqual(["32", "32"]);
  });

  test("backups and transfers to another device are off", () => {
    expect(read(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
    expect(read(MAIN_MANIFEST)).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    for (const section of ["cloud-backup", "device-transfer"]) {
      const [rules] = read(`${RESOURCES}/xml/data_extraction_rules.xml`).match(`<${section}>[^]*</${section}>`);
      expect(captures(rules, /<exclude domain="(\w+)" path="\."/g)).toEqual([
        "root",
        "file",
        "database",
        "sharedpref",
        "external",
      ]);
    }
  });

  test("the app is named, light, edge to edge, and upright on tablets too", () => {
    expect(read("android/app/build.gradle")).toContain("applicationId 'org.tracingaid.app'");
    expect(read(`${RESOURCES}/values/strings.xml`)).toContain('"app_name">Tracing Aid<');
    expect(read(`${RESOURCES}/values/strings.xml`)).toMatch(/user_interface_style.*>light</);
    expect(read("android/gradle.properties")).toContain("edgeToEdgeEnabled=true");
    expect(read(MAIN_MANIFEST)).toContain('android:scheme="tracingaid"');
    expect(read(MAIN_MANIFEST)).toContain('android:screenOrientation="portrait"');
    expect(read(MAIN_MANIFEST)).toContain('ALLOW_RESTRICTED_RESIZABILITY" android:value="true"');
  });

  test("the app's languages are declared, Indonesian under Android's own code", () => {
    const declared = captures(read(`${RESOURCES}/xml/locales_config.xml`), /android:name="(\w+)"/g);
    expect(declared).toEqual(LANGUAGES.map((code) => (code === "id" ? "in" : code)));
  });

  test("the icon is adaptive, and it and the splash are in the app's colours", () => {
    const icon = read(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`);
    expect(captures(icon, /<(\w+) android:drawable/g)).toEqual(["background", "foreground", "monochrome"]);
    expect(read(`${RESOURCES}/values/colors.xml`)).toContain('"iconBackground">#007AFF<');
    expect(read(`${RESOURCES}/values/colors.xml`)).toContain('"splashscreen_background">#E8E8ED<');
  });
});

describe("iOS", () => {
  const textsIn = (language) => {
    const strings = read(`${IOS_APP}/Supporting/${language}.lproj/InfoPlist.strings`);
    return Object.fromEntries([...strings.matchAll(/^(\w+) = "([^"]+)";$/gm)].map(([, key, text]) => [key, text]));
  };

  test("the only permission texts are ours, but for one that release builds strip", () => {
    const keys = captures(read(`${IOS_APP}/Info.plist`), /<key>(\w+UsageDescription)</g);

    expect(new Set(keys)).toEqual(new Set([...PERMISSION_KEYS, "NSLocalNetworkUsageDescription"]));
    PERMISSION_KEYS.forEach((key) => expect(plistStrings(key)).toEqual([textsIn("en")[key]]));
    // The development client's build phase recognises its text by these words.
    expect(plistValue("NSLocalNetworkUsageDescription")).toContain("Expo Dev Launcher");
    expect(read(`${IOS_APP}.xcodeproj/project.pbxproj`)).toContain("Strip Local Network Keys for Release");
    expect(JSON.parse(read("ios/Podfile.properties.json")).MOTION_PERMISSION).toBe("false");
  });

  test.each(PERMISSION_KEYS)("%s has a text of its own in each language", (key) => {
    const texts = LANGUAGES.map((language) => textsIn(language)[key]);
    expect(new Set(texts.filter(Boolean)).size).toBe(8);
  });

  test("Documents is excluded from backups at launch, and async-storage keeps its default of the same", () => {
    expect(read(`${IOS_APP}/AppDelegate.swift`)).toMatch(
      /didFinishLaunchingWithOptions[^}]*\.documentDirectory[^}]*isExcludedFromBackup = true[^}]*setResourceValues/,
    );
    expect(read(`${IOS_APP}/Info.plist`)).not.toContain("RCTAsyncStorageExcludeFromBackup");
  });

  test("the app is named, light, upright, full screen on tablets, and declares its languages", () => {
    const xcodeProject = read(`${IOS_APP}.xcodeproj/project.pbxproj`);

    expect(xcodeProject).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?org\.tracingaid\.app/);
    expect(xcodeProject).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(plistStrings("CFBundleDisplayName")).toEqual(["Tracing Aid"]);
    expect(plistStrings("UIUserInterfaceStyle")).toEqual(["Light"]);
    expect(plistValue("UISupportedInterfaceOrientations")).not.toContain("Landscape");
    expect(plistStrings("UISupportedInterfaceOrientations~ipad")).toEqual(["UIInterfaceOrientationPortrait"]);
    expect(plistValue("UIRequiresFullScreen")).toBe("<true/>");
    expect(plistStrings("CFBundleLocalizations")).toEqual(LANGUAGES);
  });

  test("there is an icon and a splash", () => {
    const filesOf = (set) => readdirSync(join(project, IOS_APP, "Images.xcassets", set));
    expect(filesOf("AppIcon.appiconset")).toContain("App-Icon-1024x1024@1x.png");
    expect(filesOf("SplashScreenLogo.imageset")).toContain("image@3x.png");
  });
});
