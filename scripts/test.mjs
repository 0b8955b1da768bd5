import "./setUp.mjs";
import { run } from "./run.mjs";

run("npx eslint . --max-warnings 0");
run("npx prettier --check .");
run("npx jest");
run("node scripts/expo.mjs export --platform android --platform ios --output-dir build/phone");
run("npm run build:web");
run("npx playwright test");
