// Expo's command line, after the set-up, offline and without telemetry.
import "./setUp.mjs";
import { run } from "./run.mjs";

run(["npx expo", ...process.argv.slice(2).map((argument) => JSON.stringify(argument))].join(" "));
