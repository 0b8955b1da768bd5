import { readFileSync } from "node:fs";
import { PNG } from "pngjs";
import { expect, test } from "./support/appTest.mjs";
import { crossNear, dotNear, edgeWidth, gap, worstDotError } from "./support/pixels.mjs";
import { readVideo } from "./support/readVideo.mjs";

const part = (artist, kind) => expect.poll(async () => (await artist.record())[kind]);

async function recordEverySecond(artist, desk) {
  await artist.tap("Settings");
  await artist.setSlider("Timelapse interval", 0);
  await artist.tap("Back");
  await artist.startTracing();
  await artist.fitDesk(desk);
  await artist.lock();
  await artist.tap("Record");
}

test("check 1: first launch", async ({ artist }) => {
  await expect(artist.text("No drawings yet")).toBeVisible();
  await expect(artist.button("New from gallery")).toBeVisible();
  await expect(artist.button("Practice figures")).toBeVisible();
});

test("check 3: pencil edit", async ({ artist }) => {
  await artist.tap("Practice figures", "Pear");
  await artist.togglePencil();
  await artist.setSlider("Detail", 1);
  await part(artist, "edit").toMatchObject({ pencil: true, detail: 100 });

  const clip = { x: 100, y: 120, width: 190, height: 340 };
  const describePreview = async () => {
    const { data } = await artist.look({ clip });
    const pixels = Array.from({ length: data.length / 4 }, (_, index) => data.subarray(index * 4, index * 4 + 3));
    return {
      isGrey: pixels.every(([red, , blue]) => Math.abs(red - blue) < 4),
      hasLines: pixels.filter(([red]) => red < 128).length > 200,
      isMostlyPaper: pixels.filter(([red]) => red > 230).length > 0.8 * pixels.length,
    };
  };
  await expect.poll(describePreview).toEqual({ isGrey: true, hasLines: true, isMostlyPaper: true });
});

for (const desk of ["tilt-20", "tilt-40"]) {
  test(`check 4: corner warp on ${desk}`, async ({ artist, showDesk }) => {
    showDesk(desk);
    await artist.startTracing();
    const { corners, marks } = await artist.fitDesk(desk);
    const error = worstDotError(await artist.look(), marks);
    console.log(`${desk}: the worst dot is ${error.toFixed(2)} pt from its cross`);
    expect(error).toBeLessThan(1);

    await artist.drag(corners[0], { x: corners[1].x + 25, y: corners[1].y + 90 });
    await expect(artist.text("Corners must form a shape without crossings")).toBeVisible();
    expect(gap((await artist.handles())[0], corners[0])).toBeLessThan(0.5);
  });
}

test("check 5: lock and magnifier", async ({ artist }) => {
  await artist.startTracing();
  const { marks } = await artist.fitDesk("tilt-20");
  await artist.lock();
  const { alignment } = await artist.record();
  const centre = marks[17];
  await artist.drag(centre, { x: centre.x + 40, y: centre.y + 40 });
  const unzoomed = await artist.look();
  expect(worstDotError(unzoomed, marks)).toBeLessThan(1);

  await artist.pinch(centre, 3);
  const zoomed = await artist.look();
  await artist.tap("Hide overlay");
  const bare = await artist.look();
  const inView = [11, 12, 16, 17, 21, 22].map((index) => ({
    x: centre.x + (marks[index].x - centre.x) * 3,
    y: centre.y + (marks[index].y - centre.y) * 3,
  }));
  const error = Math.max(...inView.map((spot) => gap(dotNear(zoomed, spot, 22), crossNear(bare, spot, 22))));
  const edges = [edgeWidth(unzoomed, marks[17]), edgeWidth(zoomed, marks[17])];
  console.log(`3x: the worst dot is ${error.toFixed(2)} pt from its cross; edges at 1x and 3x: ${edges} px`);
  expect(error).toBeLessThan(1.5);
  expect(edges[1]).toBeLessThanOrEqual(edges[0] + 1);
  expect((await artist.record()).alignment).toEqual({ ...alignment, overlayVisible: false });
});

test("check 6: keep-awake", async ({ artist }) => {
  const wakeLocks = () => expect.poll(async () => (await artist.counts()).wakeLocks);
  await artist.startTracing();
  await artist.lock();
  await wakeLocks().toBe(1);
  await artist.setForeground(false);
  await wakeLocks().toBe(0);
  await artist.setForeground(true);
  await wakeLocks().toBe(1);
  await artist.unlock();
  await wakeLocks().toBe(0);
});

test("check 7: hide overlay", async ({ artist }) => {
  await artist.startTracing();
  await artist.setSlider("Opacity", 0.6);
  await artist.tap("Hide overlay");
  await expect(artist.page.getByTestId("overlay")).toHaveCSS("opacity", "0");
  await artist.tap("Show overlay");
  await expect(artist.page.getByTestId("overlay")).toHaveCSS("opacity", "0.6");
});

test("check 8: resume", async ({ artist }) => {
  await artist.startTracing();
  const { marks } = await artist.fitDesk("tilt-20");
  await artist.tap("Move", "Grid");
  await artist.setSlider("Opacity", 0.8);
  const moved = { x: marks[12].x + 15, y: marks[12].y - 14 };
  await artist.drag(marks[12], moved);
  const { alignment } = await artist.record();

  await artist.reopen();
  expect((await artist.record()).alignment).toEqual(alignment);
  expect(gap(dotNear(await artist.look(), moved), moved)).toBeLessThan(1);
  await expect(artist.slider("Opacity")).toHaveAttribute("aria-valuenow", "80");
  await expect(artist.page.getByTestId("grid")).toBeVisible();
});

test("check 9: lesson", async ({ artist }) => {
  await artist.tap("Lessons", "Woman’s head");
  for (const step of [2, 3, 4]) {
    await artist.tap("Next");
    await expect(artist.text(new RegExp(`^${step}/6`))).toBeVisible();
  }
  const dial = artist.slider("Yaw");
  const { x, y, width } = await dial.boundingBox();
  const onRim = (degrees) => ({
    x: x + width / 2 + 38 * Math.sin((degrees * Math.PI) / 180),
    y: y + width / 2 - 38 * Math.cos((degrees * Math.PI) / 180),
  });
  const guide = () => artist.page.getByTestId("head-guide").innerHTML();
  await artist.drag(onRim(30), onRim(350));
  await expect(dial).toHaveAttribute("aria-valuenow", "350");
  const before = await guide();
  await artist.drag(onRim(350), onRim(10));
  await expect(dial).toHaveAttribute("aria-valuenow", "10");
  expect(await guide()).not.toBe(before);
  await part(artist, "lesson").toMatchObject({ step: 4, yaw: 10 });
});

test("check 10: timelapse", async ({ artist, showDesk }) => {
  showDesk("tilt-40");
  await recordEverySecond(artist, "tilt-40");
  await artist.page.waitForTimeout(30_000);
  await artist.tap("Stop");
  await part(artist, "timelapse").toMatchObject({ state: "finished" });
  await artist.tap("Show controls", "Timelapse");
  const { frameCount, frameDir, frameSize } = (await artist.record()).timelapse;
  expect(Math.abs(frameCount - 30)).toBeLessThanOrEqual(6);
  await expect(artist.text(new RegExp(`^${frameCount} frames`))).toBeVisible();
  await artist.tap("Pause");

  const jpeg = (await artist.readStored(`${frameDir}/0000.jpg`)).toString("base64");
  const viewer = await artist.context.newPage();
  await viewer.setViewportSize(frameSize);
  await viewer.setContent(
    `<meta name="viewport" content="width=device-width"><body style="margin:0"><img src="data:image/jpeg;base64,${jpeg}">`,
  );
  const frame = Object.assign(PNG.sync.read(await viewer.screenshot({ scale: "css" })), { scale: 1 });
  await viewer.close();
  const errors = Array.from({ length: 35 }, (_, index) => {
    const spot = { x: (((index % 5) + 1) / 6) * frame.width, y: ((Math.floor(index / 5) + 1) / 8) * frame.height };
    return gap(crossNear(frame, spot, 40), spot) / frame.width;
  });
  console.log(
    `${frameCount} frames; the worst cross is off by ${(100 * Math.max(...errors)).toFixed(2)} % of the width`,
  );
  expect(Math.max(...errors)).toBeLessThan(0.005);

  const download = artist.page.waitForEvent("download");
  await artist.tap("Export to gallery");
  const video = readFileSync(await (await download).path());
  expect(await readVideo(artist.page, video)).toEqual({ codec: "avc", frames: frameCount, fps: 10, ...frameSize });
});

test("check 11: delete", async ({ artist }) => {
  await recordEverySecond(artist, "tilt-20");
  await expect.poll(async () => (await artist.record()).timelapse.frameCount).toBeGreaterThan(1);
  await artist.launch();
  await part(artist, "timelapse").toMatchObject({ state: "paused" });
  await artist.tiles().click({ delay: 1200 });
  await artist.tap("Delete", "Delete");
  await expect(artist.text("No drawings yet")).toBeVisible();
  expect(await artist.records()).toEqual([]);
  expect(await artist.storedFiles()).toEqual([]);
});

test("check 12: language", async ({ artist }) => {
  const { common, home } = JSON.parse(readFileSync(new URL("../src/i18n/locales/ja.json", import.meta.url), "utf8"));
  await artist.tap("Settings");
  await artist.page.getByRole("radio", { name: "日本語" }).tap();
  await artist.tap(common.back);
  await expect(artist.text(home.empty)).toBeVisible();
  expect(await artist.page.locator("body").innerText()).not.toMatch(/[a-z]{3}/i);
});
