import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join, parse } from "node:path";

export const drawingPath = (out, file) => join(out, `${parse(file).name}.png`);

/** Writes each file's drawing to `out`. Returns a message for each file that failed; the others are still drawn. */
export async function drawFiles(page, files, { out, settings, longSide }) {
  await mkdir(out, { recursive: true });
  const failures = [];
  for (const file of files) {
    try {
      const job = { base64: await readFile(file, "base64"), settings, longSide };
      const drawing = await page.evaluate((job) => globalThis.imaging.drawOnWhite(job), job);
      if (!drawing) throw new Error("not a picture that Chromium can read (JPEG, PNG, WebP, AVIF, GIF or BMP)");
      await writeFile(drawingPath(out, file), drawing, "base64");
    } catch (error) {
      failures.push(`${file}: ${error.code === "ENOENT" ? "no such file" : error.message}`);
    }
  }
  return failures;
}
