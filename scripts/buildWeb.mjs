import "./setUp.mjs";
import { run } from "./run.mjs";

process.env.RELATIVE_URLS = "1";
run("npx expo export --platform web --output-dir dist");
