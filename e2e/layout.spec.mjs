import { Buffer } from "node:buffer";
import { readFileSync } from "node:fs";
import { expect, test } from "./support/appTest.mjs";
import { TARGET } from "./support/desks.mjs";
import { findLayoutFaults } from "./support/layoutFaults.mjs";

const SMALL_PHONE = { width: 360, height: 640 };
const TABLET = { width: 820, height: 1180 };
const LARGE_TEXT = "* { text-size-adjust: 130% } [style*=ionicons] { text-size-adjust: 100% }";
const NOT_A_PICTURE = { name: "notes.jpg", mimeType: "image/jpeg", buffer: Buffer.from("notes") };

// Set TOUR_LANGUAGES to look at others. Each stop leaves a screenshot in the test's output folder.
const LANGUAGES = process.env.TOUR_LANGUAGES?.split(",") ?? ["ru"];
const TOURS = [...LANGUAGES.map((locale) => ({ locale, viewport: SMALL_PHONE })), { locale: "en", viewport: TABLET }];

/** Goes through every screen, panel and dialog by their translated `words`, and calls `stop` at each. */
async function tour(artist, words, stop) {
  const { common, home, figures, lessons, edit, trace, nudge, timelapse, settings, errors } = words;
  const stopAfter = async (name, ...taps) => artist.tap(...taps).then(() => stop(name));

  await stop("empty");
  await stopAfter("settings", settings.title);
  await stopAfter("figures", common.back, figures.title);
  await stopAfter("lessons", common.back, lessons.title);
  await artist.tap(lessons.man);
  await artist.cameraIsLive();
  await stopAfter("head", ...Array(5).fill(common.next));
  await stopAfter("head-move", trace.move, trace.ink);
  await stopAfter("head-locked", trace.lock);
  await artist.tap(trace.unlock, trace.unlock, trace.leave);

  await artist.choose(home.gallery, TARGET);
  await artist.page.getByRole("switch", { name: edit.pencil }).tap();
  await stop("adjust");
  await stopAfter("lines", edit.lines);
  await stopAfter("crop", edit.crop);
  await artist.tap(common.next);
  await artist.cameraIsLive();
  await stop("move");
  await artist.tap(trace.corners);
  await artist.settle();
  const [handle] = await artist.handles();
  await artist.drag(handle, { x: handle.x + 60, y: handle.y + 60 });
  await stop("corners");
  await artist.page.touchscreen.tap(handle.x + 60, handle.y + 60);
  await stop("nudge");
  await stopAfter("paper", nudge.done, trace.move, trace.paper);
  await artist.tap(trace.lock, trace.record);
  await expect.poll(async () => (await artist.records()).some((record) => record.timelapse.frameCount > 0)).toBe(true);
  await stop("recording");
  await stopAfter("locked", trace.showControls);
  await stopAfter("paused", trace.unlock, trace.unlock);
  await stopAfter("turn", trace.stop, edit.title, edit.crop, edit.rotate);
  await stopAfter("viewer", common.cancel, common.next, trace.timelapse, timelapse.pause);
  await stopAfter("delete-recording", timelapse.delete);

  await stopAfter("home", common.cancel, common.back, trace.leave);
  await stopAfter("menu", home.options);
  await stopAfter("rename", home.rename);
  await stopAfter("delete", common.cancel, home.options, common.delete);
  await artist.tap(common.cancel);
  await artist.choose(home.gallery, NOT_A_PICTURE);
  await expect(artist.text(errors.unreadablePicture)).toBeVisible();
  await stop("toast");
  await artist.removeStored((await artist.records()).find(({ lesson }) => !lesson).drawing.imagePath);
  await artist.tiles().first().tap();
  await expect(artist.text(errors.photoMissing)).toBeVisible();
  await stop("missing");
}

for (const { locale, viewport } of TOURS) {
  test.describe(`${locale} at ${viewport.width} × ${viewport.height}`, () => {
    test.use({ device: { locale, viewport, deviceScaleFactor: 1 } });

    test("every screen is usable with 130 % text", async ({ artist }) => {
      const words = JSON.parse(readFileSync(new URL(`../src/i18n/locales/${locale}.json`, import.meta.url), "utf8"));
      await artist.page.addStyleTag({ content: LARGE_TEXT });
      await expect(artist.text(words.home.emptyHelp)).toHaveCSS("font-size", viewport === TABLET ? "23.4px" : "19.5px");

      const faults = [];
      await tour(artist, words, async (name) => {
        await artist.settle();
        await artist.page.screenshot({ path: test.info().outputPath(`${name}.png`) });
        faults.push(...(await artist.page.evaluate(findLayoutFaults)).map((fault) => `${name}: ${fault}`));
      });
      expect(faults).toEqual([]);
    });
  });
}
