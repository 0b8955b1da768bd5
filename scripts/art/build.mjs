// Regenerates everything in assets/ from the sources beside this file.
import { writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { format, resolveConfig } from "prettier";
import { launchChromium } from "../chromium.mjs";
import { bird } from "./figures/bird.mjs";
import { cat } from "./figures/cat.mjs";
import { eye } from "./figures/eye.mjs";
import { house } from "./figures/house.mjs";
import { pear } from "./figures/pear.mjs";
import { solids } from "./figures/solids.mjs";
import { teapot } from "./figures/teapot.mjs";
import { tulip } from "./figures/tulip.mjs";
import { LESSON_DATA } from "./heads/lessons.mjs";
import { ICONS } from "./icons.mjs";

const FIGURES = { solids, pear, house, tulip, teapot, bird, cat, eye };
const FIGURE_LONG_SIDE = 1697;
const THUMBNAIL_LONG_SIDE = 320;

const asset = (path) => fileURLToPath(new URL(`../../assets/${path}`, import.meta.url));

async function writeLesson(lesson) {
  const filepath = asset(`lessons/${lesson.lessonId}.json`);
  const json = JSON.stringify(lesson, (_, value) => (typeof value === "number" ? Number(value.toFixed(3)) : value));
  await writeFile(filepath, await format(json, { ...(await resolveConfig(filepath)), filepath }));
}

async function writePicture(page, file, { width, height, draw }, longSide) {
  const toPixels = (length) => Math.round((length * longSide) / Math.max(width, height));
  const content = [draw()].flat(Infinity).join("");
  await page.setViewportSize({ width: toPixels(width), height: toPixels(height) });
  await page.setContent(`<svg viewBox="0 0 ${width} ${height}" style="position: fixed; inset: 0">${content}</svg>`);
  const encoding = file.endsWith(".jpg") ? { quality: 90 } : { omitBackground: true };
  await page.screenshot({ path: asset(file), timeout: 0, ...encoding });
}

await Promise.all(LESSON_DATA.map(writeLesson));

const browser = await launchChromium(["--disable-gpu"]);
const page = await browser.newPage();
for (const [id, figure] of Object.entries(FIGURES)) {
  await writePicture(page, `figures/${id}.jpg`, figure, FIGURE_LONG_SIDE);
  await writePicture(page, `figures/thumbnails/${id}.jpg`, figure, THUMBNAIL_LONG_SIDE);
}
for (const [name, icon] of Object.entries(ICONS)) await writePicture(page, `icons/${name}.png`, icon, icon.width);
await browser.close();
