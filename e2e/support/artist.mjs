import { Buffer } from "node:buffer";
import { PNG } from "pngjs";
import { deskOnScreen, TARGET } from "./desks.mjs";
import { installProbes } from "./probes.mjs";

const lerp = (a, b, share) => ({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share });

/** Uses the app as an artist does: by touch, and by the names of its controls. */
export class Artist {
  constructor(context, url) {
    Object.assign(this, { context, url });
  }

  /** Opens the app. A page that is open is closed first without leaving its screen, as a force-close does. */
  async launch() {
    await this.page?.close();
    this.page = await this.context.newPage();
    this.cdp = await this.context.newCDPSession(this.page);
    await this.page.addInitScript(installProbes);
    await this.page.goto(this.url);
    await this.page.getByRole("heading").first().waitFor();
  }

  button = (name) => this.page.getByRole("button", { name, exact: true }).last();
  slider = (name) => this.page.getByRole("slider", { name, exact: true });
  text = (text) => this.page.getByText(text, { exact: typeof text === "string" }).filter({ visible: true });
  tiles = () => this.page.getByTestId("drawing-tile");

  async tap(...names) {
    for (const name of names) await this.button(name).tap();
  }

  togglePencil = () => this.page.getByRole("switch", { name: "Pencil" }).tap();

  async choose(buttonName, file) {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap(buttonName);
    await (await chooser).setFiles(file);
  }

  async pick(file = TARGET) {
    await this.choose("New from gallery", file);
    await this.slider("Brightness").waitFor();
  }

  async cameraIsLive() {
    await this.page.waitForFunction(() => document.querySelector("video")?.readyState >= 2);
    await this.page.getByTestId("overlay").locator("canvas, svg").first().waitFor({ state: "attached" });
    await this.settle();
  }

  async startTracing(file) {
    await this.pick(file);
    await this.tap("Next");
    await this.cameraIsLive();
  }

  async openNewest() {
    await this.tiles().first().tap();
    await this.page.getByTestId("overlay").locator("canvas").waitFor();
  }

  async reopen() {
    await this.launch();
    await this.tiles().first().tap();
    await this.cameraIsLive();
  }

  async lock() {
    await this.tap("Lock");
    await this.page.getByTestId("rail").waitFor();
  }

  unlock = () => this.tap("Unlock", "Unlock");

  /** Waits out the screen's short animations and a few frames after them. */
  async settle() {
    await this.page.waitForTimeout(300);
    await this.page.evaluate(async () => {
      for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
    });
  }

  touch(type, points) {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    return this.cdp.send("Input.dispatchTouchEvent", { type, touchPoints });
  }

  /** Moves one finger per point of `from` to `to`. `whileDown` runs before they lift. */
  async drag(from, to, { steps = 4, whileDown } = {}) {
    const [starts, ends] = [[from].flat(), [to].flat()];
    await this.touch("touchStart", starts);
    for (let step = 1; step <= steps; step++) {
      await this.touch(
        "touchMove",
        starts.map((start, finger) => lerp(start, ends[finger], step / steps)),
      );
    }
    // Slowly enough not to be a tap or a flick.
    await this.page.waitForTimeout(300);
    await whileDown?.();
    await this.touch("touchEnd", []);
    await this.settle();
  }

  /** Spreads two fingers about a point by `factor`, turning them clockwise by `degrees`. */
  pinch(centre, factor, degrees = 0, radius = 30) {
    const fingers = (reach, angle) =>
      [-1, 1].map((way) => ({
        x: centre.x + way * reach * Math.cos(angle),
        y: centre.y + way * reach * Math.sin(angle),
      }));
    return this.drag(fingers(radius, 0), fingers(radius * factor, (degrees * Math.PI) / 180));
  }

  async setSlider(name, share) {
    const { x, y, width, height } = await this.slider(name).boundingBox();
    await this.drag({ x: x + width / 2, y: y + height / 2 }, { x: x + 12 + (width - 24) * share, y: y + height / 2 });
  }

  handles() {
    return this.page.evaluate(() =>
      [0, 1, 2, 3].map((index) => {
        const { x, y, width, height } = document.querySelector(`[data-testid=corner-${index}]`).getBoundingClientRect();
        return { x: x + width / 2, y: y + height / 2 };
      }),
    );
  }

  async dragHandles(targets) {
    for (const [index, target] of targets.entries()) await this.drag((await this.handles())[index], target);
  }

  /** Enters Corners and puts the handles on a desk's true corners. */
  async fitDesk(name, wholeFrame) {
    const desk = deskOnScreen(name, this.page.viewportSize(), wholeFrame);
    await this.tap("Corners");
    await this.settle();
    await this.dragHandles(desk.corners);
    return desk;
  }

  /** A decoded screenshot. `scale` is its pixels per point. */
  async look(options) {
    await this.settle();
    const shot = PNG.sync.read(await this.page.screenshot(options));
    return Object.assign(shot, { scale: await this.page.evaluate(() => devicePixelRatio) });
  }

  records() {
    return this.page.evaluate(() =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith("drawing:"))
        .map((key) => JSON.parse(localStorage.getItem(key))),
    );
  }

  record = async () => (await this.records())[0];

  storedFiles = () => this.page.evaluate(() => window.probes.storedFiles());
  readStored = async (path) =>
    Buffer.from(await this.page.evaluate((at) => window.probes.readStored(at), path), "base64");
  removeStored = (path) => this.page.evaluate((at) => window.probes.removeStored(at), path);
  counts = () => this.page.evaluate(() => ({ ...window.probes.counts }));

  /** What the page still holds after its delayed clean-ups and a collection. Sizes are in bytes. */
  async footprint() {
    await this.page.waitForTimeout(1000);
    await this.cdp.send("HeapProfiler.collectGarbage");
    const { nodes, jsEventListeners: listeners } = await this.cdp.send("Memory.getDOMCounters");
    const { usedSize: heap } = await this.cdp.send("Runtime.getHeapUsage");
    const skiaHeap = await this.page.evaluate(() => window.CanvasKit.HEAPU8.length);
    return { nodes, listeners, timers: (await this.counts()).intervals, heap, skiaHeap };
  }

  /** Lays the phone at an angle from level, or changes that angle. */
  async tiltTo(degrees) {
    const angle = (degrees * Math.PI) / 180;
    const readings = { accelerometer: [0, 9.81 * Math.sin(angle), 9.81 * Math.cos(angle)], gyroscope: [0, 0, 0] };
    for (const [type, [x, y, z]] of Object.entries({ ...readings, "linear-acceleration": [0, 0, 0] })) {
      await this.cdp.send("Emulation.setSensorOverrideEnabled", { type, enabled: true }).catch(() => {});
      await this.cdp.send("Emulation.setSensorOverrideReadings", { type, reading: { xyz: { x, y, z } } });
    }
  }

  setForeground(isInFront) {
    return this.page.evaluate(
      (visibilityState) => {
        Object.defineProperty(document, "visibilityState", { value: visibilityState, configurable: true });
        document.dispatchEvent(new Event("visibilitychange"));
      },
      isInFront ? "visible" : "hidden",
    );
  }
}
