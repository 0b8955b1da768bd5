import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { drawFiles, drawingPath } from "./pencil/drawFiles.mjs";
import { withImagingPage } from "./pencil/harness.mjs";

const USAGE = `Usage: npm run pencil -- --out DIR [--style sketch|outline] [--detail 0-100] [--strength 0-100]
                         [--shading none|tones|hatch] [--size LONG_SIDE] FILE...
Writes DIR/STEM.png for each file, as dark ink on white.`;

const TEXT = { type: "string" };
const OPTIONS = { out: TEXT, style: TEXT, detail: TEXT, strength: TEXT, shading: TEXT, size: TEXT };

const fromCaller = (path) => resolve(process.env.INIT_CWD ?? ".", path);

function checkOutputs(out, files) {
  const taken = new Map(files.map((file) => [file, `the input ${file}`]));
  for (const file of files) {
    const path = drawingPath(out, file);
    if (taken.has(path)) throw new Error(`The drawing of ${file} would overwrite ${taken.get(path)}.`);
    taken.set(path, `that of ${file}`);
  }
}

function readArguments() {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });

  function choice(name, choices) {
    if (name in values && !choices.includes(values[name])) throw new Error(`--${name} takes ${choices.join(", ")}.`);
    return values[name];
  }
  function whole(name, least, most) {
    if (!(name in values)) return undefined;
    const number = Number(values[name]);
    if (/^\d+$/.test(values[name]) && number >= least && number <= most) return number;
    throw new Error(`--${name} takes a whole number from ${least} to ${most}.`);
  }

  const given = Object.entries({
    lineStyle: choice("style", ["sketch", "outline"]),
    shading: choice("shading", ["none", "tones", "hatch"]),
    detail: whole("detail", 0, 100),
    strength: whole("strength", 0, 100),
  }).filter(([, value]) => value !== undefined);
  if (!values.out) throw new Error("--out is missing.");
  if (positionals.length === 0) throw new Error("Name at least one picture.");

  const out = fromCaller(values.out);
  const files = [...new Set(positionals.map(fromCaller))];
  checkOutputs(out, files);
  return { files, out, settings: Object.fromEntries(given), longSide: whole("size", 1, 4096) ?? 1024 };
}

function fail(message, exitCode) {
  console.error(message);
  process.exit(exitCode);
}

let job;
try {
  job = readArguments();
} catch (error) {
  fail(`${error.message}\n\n${USAGE}`, 2);
}

const failures = await withImagingPage((page) => drawFiles(page, job.files, job)).catch((error) =>
  fail(error.message, 1),
);
console.log(`Drew ${job.files.length - failures.length} of ${job.files.length} in ${job.out}`);
if (failures.length > 0) fail(failures.join("\n"), 1);
