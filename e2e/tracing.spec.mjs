import { expect, test } from "./support/appTest.mjs";
import { Artist } from "./support/artist.mjs";
import { deskOnScreen, TARGET } from "./support/desks.mjs";
import { dotNear, gap, worstDotError } from "./support/pixels.mjs";

test("a drag causes no React render and no storage write before its end", async ({ artist }) => {
  await artist.startTracing();
  await expect(artist.text("Tilt unavailable")).toBeVisible();
  await artist.settle();
  const before = await artist.counts();
  let during;
  await artist.drag(
    { x: 200, y: 300 },
    { x: 240, y: 360 },
    { whileDown: async () => (during = await artist.counts()) },
  );
  expect(during).toMatchObject({ renders: before.renders, writes: before.writes });
  expect(during.draws).toBeGreaterThan(before.draws);
  const after = await artist.counts();
  expect(after.writes).toBe(before.writes + 1);
  expect(after.renders).toBeGreaterThan(before.renders);
});

test("a locked screen does no work, and notices a bump", async ({ artist }) => {
  await artist.tiltTo(20);
  await artist.startTracing();
  await expect(artist.text("Tilt 20°")).toBeVisible();
  await artist.lock();
  await artist.page.waitForTimeout(2000);
  const before = await artist.counts();
  await artist.page.waitForTimeout(10_000);
  expect(await artist.counts()).toEqual(before);

  await artist.tiltTo(21);
  await artist.tap("Check corners");
  await expect(artist.page.getByTestId("corner-0")).toBeVisible();
  await expect(artist.text(/until the picture meets your lines/)).toBeVisible();
});

test("after a bump, four handles put the picture back on the paper", async ({ artist, showDesk }) => {
  await artist.startTracing();
  const { marks } = await artist.fitDesk("tilt-20");
  await artist.tap("Move");
  await artist.pinch(marks[22], 0.7, 25, 50);
  // The middle dot goes onto another cross, which is then a witness on the paper.
  const middle = dotNear(await artist.look(), { x: marks[17].x + 14, y: marks[17].y + 20 }, 14);
  await artist.drag(middle, marks[11]);
  expect(gap(dotNear(await artist.look(), marks[11]), marks[11])).toBeLessThan(0.8);

  showDesk("tilt-20-bumped");
  await artist.reopen();
  const witness = (await artist.fitDesk("tilt-20-bumped")).marks[11];
  // On this desk 0.5 mm is 0.7 pt.
  expect(gap(dotNear(await artist.look(), witness), witness)).toBeLessThan(0.7);
});

test("the whole frame fits a close sheet, and the fit survives another window", async ({ artist, showDesk }) => {
  showDesk("too-close");
  await artist.startTracing();
  await artist.tap("Whole frame");
  const { marks } = await artist.fitDesk("too-close", true);
  expect(worstDotError(await artist.look(), marks)).toBeLessThan(1);

  const viewport = { width: 500, height: 700 };
  await artist.tap("Whole frame");
  await artist.page.setViewportSize(viewport);
  await artist.settle();
  const inOpen = deskOnScreen("too-close", viewport).marks.slice(5);
  expect(worstDotError(await artist.look(), inOpen)).toBeLessThan(1);
});

test("a tapped corner is nudged by a third of a point, and undo takes that back", async ({ artist }) => {
  await artist.startTracing();
  const { corners } = await artist.fitDesk("tilt-20");
  const cornerX = () => expect.poll(async () => (await artist.record()).alignment.corners[1].x * 390);
  await cornerX().toBeCloseTo(corners[1].x, 1);
  await artist.page.touchscreen.tap(corners[1].x - 25, corners[1].y + 25);
  await artist.tap("Nudge right");
  await cornerX().toBeCloseTo(corners[1].x + 1 / 3, 1);
  await artist.tap("Undo");
  await cornerX().toBeCloseTo(corners[1].x, 1);
});

test("a new crop of a locked drawing moves no line, and a turn asks first", async ({ artist }) => {
  await artist.startTracing();
  const { marks } = await artist.fitDesk("tilt-20");
  await artist.lock();
  await artist.unlock();
  await artist.tap("Edit", "Crop", "Rotate 90°");
  await expect(artist.text("Already drawing this one?")).toBeVisible();
  await artist.tap("Cancel", "Square", "Next");
  await artist.cameraIsLive();
  expect((await artist.record()).edit.crop.h).toBeCloseTo(0.707, 2);
  expect(worstDotError(await artist.look(), marks.slice(5, 30))).toBeLessThan(0.7);
});

test("a missing photo is picked again with its alignment", async ({ artist }) => {
  await artist.startTracing();
  const { marks } = await artist.fitDesk("tilt-20");
  await artist.removeStored((await artist.record()).drawing.imagePath);
  await artist.launch();
  await artist.tiles().tap();
  await expect(artist.text("Photo missing — pick again")).toBeVisible();
  await artist.choose("Pick again", TARGET);
  await artist.cameraIsLive();
  expect(worstDotError(await artist.look(), marks)).toBeLessThan(1);
});

test("a failed write shows an error and keeps the previous state", async ({ artist }) => {
  await artist.startTracing();
  await artist.page.evaluate(() => (window.probes.faults.failWrites = true));
  await artist.setSlider("Opacity", 1);
  await expect(artist.text(/could not be saved/)).toBeVisible();
  await expect(artist.page.getByTestId("overlay")).toHaveCSS("opacity", "0.5");
});

test("a title stays text, and cannot be empty", async ({ artist }) => {
  await artist.pick();
  await artist.tap("Back", "Drawing options", "Rename");
  await artist.page.getByLabel("Title").fill(" ");
  await artist.tap("Save");
  await expect(artist.text("A title needs 1 to 60 characters.")).toBeVisible();
  await artist.page.getByLabel("Title").fill("../x <b> {{a}}");
  await artist.tap("Save", "Drawing options", "Delete");
  await expect(artist.text("Delete “../x <b> {{a}}”?")).toBeVisible();
});

test("a swipe leaves the panel as a tab on that edge", async ({ artist }) => {
  await artist.startTracing();
  const { x, y, height } = await artist.text(/^Drag, pinch/).boundingBox();
  await artist.drag({ x: x + 220, y: y + height / 2 }, { x, y: y + height / 2 }, { steps: 8 });
  expect((await artist.button("Show controls").boundingBox()).x).toBe(0);
  await artist.tap("Show controls");
  await expect(artist.button("Lock")).toBeVisible();
});

test("a stretched picture says so, and can keep its proportions", async ({ artist }) => {
  await artist.tap("Practice figures", "Teapot", "Next");
  await artist.cameraIsLive();
  await artist.fitDesk("tilt-20");
  await expect(artist.text("Filling the sheet stretches the picture by 100 %.")).toBeVisible();
  await artist.tap("Keep proportions", "Move", "Paper", "A-series");
  await expect.poll(async () => (await artist.record()).alignment).toMatchObject({ keepProportions: true, paper: "a" });
});

test("ink and photo change with no new render, also while locked", async ({ artist }) => {
  await artist.pick();
  await artist.togglePencil();
  await artist.tap("Next");
  await artist.cameraIsLive();
  const { marks } = await artist.fitDesk("tilt-20");
  const files = await artist.storedFiles();
  await artist.tap("Move", "Ink", "Blue");
  await artist.lock();
  expect(dotNear(await artist.look(), marks[17])).toBeNull();
  await artist.tap("Show photo");
  await expect.poll(async () => worstDotError(await artist.look(), marks)).toBeLessThan(1);
  expect(await artist.storedFiles()).toEqual(files);
});

test("the crop frame is dragged, and stays on the same part of the photo through a turn", async ({ artist }) => {
  await artist.pick();
  await artist.tap("Crop");
  await artist.settle();
  const { x, y, width, height } = await artist.page.getByLabel("Preview of the picture").boundingBox();
  await artist.drag({ x: x + 4, y: y + height / 2 }, { x: x + width / 2, y: y + height / 2 });
  const { crop } = (await artist.record()).edit;
  expect(crop.x).toBeCloseTo(0.5, 1);
  await artist.tap("Rotate 90°");
  await expect.poll(async () => (await artist.record()).edit).toMatchObject({ rotation: 90, crop });
});

test("visits to Trace leave no screen, listener or timer behind", async ({ artist }) => {
  async function afterVisits(count) {
    for (let visit = 0; visit < count; visit++) {
      await artist.openNewest();
      await artist.tap("All drawings");
    }
    return artist.footprint();
  }
  await artist.pick();
  await artist.tap("Back");
  const before = await afterVisits(2);
  const after = await afterVisits(8);
  expect(after.timers).toBe(0);
  // The last screen may linger, with about 260 nodes and 15 listeners.
  expect(after.nodes - before.nodes).toBeLessThan(400);
  expect(after.listeners - before.listeners).toBeLessThan(25);
});

test("the hint moves clear of rings that are dropped on it", async ({ artist }) => {
  await artist.startTracing();
  await artist.tap("Corners");
  await artist.settle();
  await artist.dragHandles([
    { x: 60, y: 135 },
    { x: 300, y: 95 },
  ]);
  const hint = artist.text(/^(Drag each ring|Filling the sheet)/);
  expect((await hint.boundingBox()).y).toBeGreaterThan(135 + 18);
});

test("a second tab does not save over what the first has changed", async ({ artist }) => {
  await artist.pick();
  await artist.tap("Back");
  const secondTab = new Artist(artist.context, artist.url);
  await secondTab.launch();
  await secondTab.openNewest();
  await secondTab.tap("Grid");
  await expect.poll(async () => (await artist.record()).alignment.gridOn).toBe(true);
  await secondTab.page.close();
  await artist.openNewest();
  await artist.tap("Hide overlay");
  await expect
    .poll(async () => (await artist.record()).alignment)
    .toMatchObject({ gridOn: true, overlayVisible: false });
});
