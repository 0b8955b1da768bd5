// Regenerates everything in assets/ from the sources beside this file.
import { writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { format, resolveConfig } from "prettier";
import { LESSON_DATA } from "./heads/lessons.mjs";

const asset = (path) => fileURLToPath(new URL(`../../assets/${path}`, import.meta.url));

async function writeLesson(lesson) {
  const filepath = asset(`lessons/${lesson.lessonId}.json`);
  const json = JSON.stringify(lesson, (_, value) => (typeof value === "number" ? Number(value.toFixed(3)) : value));
  await writeFile(filepath, await format(json, { ...(await resolveConfig(filepath)), filepath }));
}

await Promise.all(LESSON_DATA.map(writeLesson));
