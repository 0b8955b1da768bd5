import { makePicture, mean, previewOf, range } from "../testPictures";

// Pictures are strips at preview scale, since CanvasKit's CPU is slow.
const WIDTH = 1024;
const HEIGHT = 64;
const STYLES = ["sketch", "outline"];
const ROWS = range(0, HEIGHT);

const draw = (colourAt, settings, height = HEIGHT) =>
  previewOf(makePicture(WIDTH, height, colourAt), { pencil: true, ...settings });
const most = (values) => values.reduce((a, b) => Math.max(a, b));
const shareOf = (values, test) => values.filter(test).length / values.length;
const shareOfRowsInkedAt = (drawing, x) => shareOf(ROWS, (y) => most(drawing.inkIn(x - 4, x + 4, y, y + 1)) >= 0.5);

function gaussianNoise(seed) {
  const uniform = () => (seed = (seed * 16807) % 2147483647) / 2147483647;
  return () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
}

function blurLine(values, sigma) {
  const offsets = range(-Math.ceil(4 * sigma), Math.ceil(4 * sigma) + 1);
  const weights = offsets.map((offset) => Math.exp(-(offset ** 2) / (2 * sigma ** 2)));
  const clamped = (index) => values[Math.min(Math.max(index, 0), values.length - 1)];
  return values.map((_, at) => mean(offsets.map((offset, k) => weights[k] * clamped(at + offset))) / mean(weights));
}

/** Where along a row the ink rises above a quarter, as `{ centre }` of each stroke crossed. */
function strokesAcross(drawing, y) {
  const inked = range(0, drawing.width).filter((x) => drawing.inkAt(x, y) >= 0.25);
  const starts = inked.filter((x) => !inked.includes(x - 1));
  const ends = inked.filter((x) => !inked.includes(x + 1));
  return starts.map((start, index) => ({ centre: (start + ends[index] + 1) / 2 }));
}

describe("Sketch", () => {
  test.each([0, 50, 100])("at strength 0 and detail %i is the bare colour dodge", (detail) => {
    const colourAt = (x, y) => {
      const check = (Math.floor(x / 37) + Math.floor(y / 23)) % 2;
      return [20 + x / 5, 60 + 90 * check + 40 * Math.sin(x / 3), 200 - 2 * y, 255].map(Math.round);
    };
    const grey = ROWS.map((y) =>
      range(0, WIDTH).map((x) => colourAt(x, y).reduce((sum, v, k) => sum + v * [0.299, 0.587, 0.114, 0][k], 0)),
    );
    const sigma = 1 + (100 - detail) / 10;
    const inverted = grey.map((row) => row.map((value) => 255 - value));
    const across = inverted.map((row) => blurLine(row, sigma));
    const columns = range(0, WIDTH).map((x) => ROWS.map((y) => across[y][x]));
    const blend = columns.map((column) => blurLine(column, sigma));
    const dodged = ROWS.flatMap((y) => grey[y].map((base, x) => Math.min(1, base / (255 - blend[x][y]))));

    const ink = draw(colourAt, { strength: 0, detail }).inkIn(0, WIDTH);
    expect(most(ink)).toBeGreaterThan(0.1);
    expect(mean(ink.map((value, at) => Math.abs(1 - value - dodged[at])))).toBeLessThan(2 / 255);
  });

  test("inks a soft edge from grey 100 to 180 by half or more at detail 100", () => {
    const edge = range(0, WIDTH).map((x) => (x < 500 ? 100 : 180));
    const soft = blurLine(edge, 1);
    const drawing = draw((x) => soft[x], { detail: 100 });
    expect(shareOfRowsInkedAt(drawing, 500)).toBe(1);
  });
});

describe("Outline", () => {
  const outline = (colourAt, settings) => draw(colourAt, { lineStyle: "outline", ...settings });

  test("draws the edge between red and green of equal grey", () => {
    const drawing = outline((x) => (x < 500 ? [200, 60, 60, 255] : [60, 131, 60, 255]));
    expect(shareOfRowsInkedAt(drawing, 500)).toBeGreaterThanOrEqual(0.9);
  });

  test.each([
    ["dark line 3 px wide", 3, 30, 220],
    ["dark line 8 px wide", 8, 0, 255],
    ["light line 3 px wide", 3, 230, 30],
  ])("gives a %s one centred stroke", (_, thickness, line, ground) => {
    const drawing = outline((x) => (x >= 500 && x < 500 + thickness ? line : ground));
    for (const y of range(4, HEIGHT - 4)) {
      const strokes = strokesAcross(drawing, y);
      expect(strokes).toHaveLength(1);
      expect(Math.abs(strokes[0].centre - 500 - thickness / 2)).toBeLessThanOrEqual(Math.max(1, thickness / 4));
    }
  });

  test("draws each of several ink lines 5 px apart once", () => {
    const drawing = outline((x) => (x >= 500 && x < 520 && x % 5 === 0 ? 20 : 245));
    const centres = strokesAcross(drawing, HEIGHT / 2).map(({ centre }) => centre);
    expect(centres).toHaveLength(4);
    centres.forEach((centre, index) => expect(Math.abs(centre - 500.5 - 5 * index)).toBeLessThanOrEqual(1));
  });

  test.each([
    ["light", [225, 180, 155]],
    ["dark", [70, 48, 38]],
  ])("draws a faint, soft crease on %s skin once", (_, skin) => {
    const shadeAt = (x) => 1 - 0.1 * Math.exp(-(((x + 0.5 - 500) / 4) ** 2) / 2);
    const drawing = outline((x) => [...skin.map((value) => value * shadeAt(x)), 255]);
    const strokes = strokesAcross(drawing, HEIGHT / 2);
    expect(strokes).toHaveLength(1);
    expect(Math.abs(strokes[0].centre - 500)).toBeLessThanOrEqual(2);
  });

  test("gives a hard edge one stroke", () => {
    const drawing = outline((x) => (x < 500 ? 0 : 230));
    expect(strokesAcross(drawing, HEIGHT / 2)).toHaveLength(1);
  });

  test("adds fainter lines as detail rises", () => {
    const lines = (x) => (x % 64 >= 30 && x % 64 < 33 ? 200 - 1.25 ** Math.floor(x / 64) : 200);
    const [few, many] = [0, 100].map((detail) => strokesAcross(outline(lines, { detail }), HEIGHT / 2).length);
    expect(few).toBeGreaterThan(0);
    expect(many).toBeGreaterThan(few + 1);
  });
});

describe.each(STYLES)("%s", (lineStyle) => {
  const noise = gaussianNoise(7);
  test.each([
    ["pure black", () => 0],
    ["shadow noise", () => 12 + 4 * noise()],
  ])("draws a bright shape and leaves the %s beside it clean", (_, dark) => {
    const drawing = draw((x) => (x < 700 ? dark() : 220), { lineStyle });
    expect(shareOfRowsInkedAt(drawing, 700)).toBeGreaterThanOrEqual(0.9);
    expect(shareOf(drawing.inkIn(0, 700), (ink) => ink >= 0.25)).toBeLessThan(0.02);
  });

  test("draws no frame where a plain area meets the border", () => {
    const drawing = draw((x) => (x < 500 ? 70 : 190), { lineStyle });
    expect(most([...drawing.inkIn(0, 470), ...drawing.inkIn(530, WIDTH)])).toBeLessThan(0.02);
  });

  test("draws transparent line art as it does that art on white", () => {
    const coverage = (x, y) =>
      Math.round(255 * Math.min(Math.max(2.5 - Math.abs(y - 32 - 18 * Math.sin(x / 40)), 0), 1));
    const clear = draw((x, y) => [0, 0, 0, coverage(x, y)], { lineStyle }).inkIn(0, WIDTH);
    const onWhite = draw((x, y) => 255 - coverage(x, y), { lineStyle }).inkIn(0, WIDTH);
    expect(mean(onWhite)).toBeGreaterThan(0.02);
    expect(most(clear.map((ink, at) => Math.abs(ink - onWhite[at])))).toBeLessThan(0.02);
  });

  test("lays more ink as strength rises", () => {
    const inks = [0, 50, 100].map((strength) =>
      mean(draw((x) => (x < 500 ? 120 : 170), { lineStyle, strength }, 32).inkIn(480, 520)),
    );
    expect(inks[1]).toBeGreaterThan(1.2 * inks[0]);
    expect(inks[2]).toBeGreaterThan(1.2 * inks[1]);
  });
});

describe.each(["tones", "hatch"])("shading with %s", (shading) => {
  test("steps a grey ramp from bare paper to 40 % ink without falling", () => {
    const drawing = draw((x) => 255 - (255 * x) / WIDTH, { shading });
    const bands = range(0, 16).map((band) => mean(drawing.inkIn(64 * band, 64 * band + 64)));
    expect(bands[0]).toBeLessThan(0.005);
    expect(bands.at(-1)).toBeGreaterThanOrEqual(0.4);
    bands.slice(1).forEach((ink, band) => expect(ink).toBeGreaterThan(bands[band] - 0.01));
    const plateaus = bands.filter((ink, band) => Math.abs(ink - bands[band + 1]) < 0.01);
    expect(plateaus.filter((ink, at) => at === 0 || ink - plateaus[at - 1] > 0.08).length).toBeGreaterThanOrEqual(3);
  });

  test("leaves the paper around line art bare", () => {
    const drawing = draw((x) => (x % 100 < 3 ? 0 : 250), { shading }, 32);
    expect(most(drawing.inkIn(410, 490))).toBe(0);
  });
});
