// Installs the dependencies if they are missing or out of date, and builds what the app imports from build/.
import { statSync } from "node:fs";
import { join } from "node:path";
import { ROOT, run } from "./run.mjs";

const changedAt = (path) => statSync(join(ROOT, path), { throwIfNoEntry: false })?.mtimeMs ?? 0;

const installedAt = changedAt("node_modules/.package-lock.json");
const lockedAt = changedAt("package-lock.json");
// npm writes the two lock files moments apart. A packed tarball has neither.
if (!installedAt || lockedAt > installedAt + 5000) run(lockedAt ? "npm ci --include=dev" : "npm install --include=dev");

run("node scripts/encoderPage.mjs");
