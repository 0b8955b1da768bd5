import fc from "fast-check";
import DESKS from "../../e2e/desks/desks.json";
import { withCorners } from "./corners";
import { chain, invert, mapPoint, mapPoints, rotation, scaling, translation } from "./matrix";
import { shownToSourceRect, sourceToShownRect, turnedClockwise } from "./picture";
import { followTouches, HOME_PLACEMENT, pictureToFrame, SCALE_RANGE } from "./placement";
import { add, between, centreOf, distance } from "./point";
import { isValidQuad, unitToQuad } from "./quad";
import { centredRect, cornersOf, UNIT_RECT, unitToRect } from "./rect";
import { sheetAspectOf, sheetQuad, withSettledShape } from "./sheet";

const EXACT = 1e-8;
const CENTRE = { x: 0.5, y: 0.5 };
const UNIT_CORNERS = cornersOf(UNIT_RECT);
const UNFITTED = {
  ...HOME_PLACEMENT,
  corners: null,
  sheetAspect: null,
  paper: null,
  keepProportions: false,
  screenAspect: 390 / 844,
  frameAspect: 3 / 4,
};
const SQUARE_PICTURE = { sourceAspect: 1, crop: UNIT_RECT, rotation: 0, mirrored: false };
const ORIENTATIONS = [0, 90, 180, 270].flatMap((degrees) =>
  [false, true].map((mirrored) => ({ rotation: degrees, mirrored })),
);

const always = (...parts) => fc.assert(fc.property(...parts), { seed: 20270106, numRuns: 500 });
const worstGap = (points, others) => Math.max(...points.map((point, index) => distance(point, others[index])));
const expectSamePoints = (points, others) => expect(worstGap(points, others)).toBeLessThan(EXACT);

// Evenly spread, where fc.double would crowd around zero.
const number = (min, max) => fc.integer({ min: 0, max: 1e6 }).map((step) => min + ((max - min) * step) / 1e6);
const point = (min, max) => fc.record({ x: number(min, max), y: number(min, max) });
const several = (arbitrary, count) => fc.array(arbitrary, { minLength: count, maxLength: count });
const nudged = (points, shifts) => points.map((each, index) => add(each, shifts[index]));
const quadWithin = (reach) =>
  several(point(-reach, reach), 4)
    .map((shifts) => nudged(cornersOf(centredRect(0.4, 0.56)), shifts))
    .filter(isValidQuad);
const anyQuad = quadWithin(0.4);
const anyCrop = fc
  .tuple(point(0, 1), point(0.05, 1))
  .map(([at, size]) => ({ x: at.x * (1 - size.x), y: at.y * (1 - size.y), w: size.x, h: size.y }));
const anyPicture = fc
  .tuple(number(0.5, 2), anyCrop, fc.constantFrom(...ORIENTATIONS))
  .map(([sourceAspect, crop, orientation]) => ({ sourceAspect, crop, ...orientation }));
const fitOn = (quads) =>
  fc
    .tuple(
      fc.option(quads),
      fc.record({
        tx: number(-0.1, 0.1),
        ty: number(-0.1, 0.1),
        scale: number(0.5, 1.2),
        angle: number(-180, 180),
        keepProportions: fc.boolean(),
      }),
    )
    .map(([quad, placement]) => ({ ...(quad ? withCorners(UNFITTED, quad) : UNFITTED), ...placement }));
const deskLikeFit = fitOn(quadWithin(0.04));

/** Where a point of the source is on the picture as shown, worked out without the code under test. */
function shownAt({ crop, rotation: degrees, mirrored }, source) {
  let x = (source.x - crop.x) / crop.w;
  let y = (source.y - crop.y) / crop.h;
  for (let turned = 0; turned < degrees; turned += 90) [x, y] = [1 - y, x];
  return { x: mirrored ? 1 - x : x, y };
}

describe("matrices", () => {
  test("chain applies its steps in order, and rotation is clockwise", () => {
    const matrix = chain(scaling(2, 3), rotation(90), translation(10, 20));
    expectSamePoints([mapPoint(matrix, { x: 1, y: 1 })], [{ x: 7, y: 22 }]);
  });

  test("a matrix and its inverse bring a point back", () => {
    always(
      anyQuad,
      number(0.1, 10),
      number(-360, 360),
      point(-5, 5),
      point(0, 1),
      (quad, scale, angle, shift, start) => {
        const matrix = chain(unitToQuad(quad), scaling(scale, scale), rotation(angle), translation(shift.x, shift.y));
        expectSamePoints([mapPoint(invert(matrix), mapPoint(matrix, start))], [start]);
      },
    );
  });
});

describe("corners", () => {
  test("every valid quad is stored as given, and takes the picture's corners exactly", () => {
    always(anyQuad, anyPicture, (quad, picture) => {
      const fit = withCorners({ ...UNFITTED, tx: 0.2, scale: 3, angle: 40 }, quad);
      expectSamePoints(sheetQuad(fit), quad);
      expectSamePoints(mapPoints(pictureToFrame(fit, picture), UNIT_CORNERS), quad);
    });
  });

  test.each([
    ["crossed", ([a, b, c, d]) => [b, a, c, d]],
    ["concave", ([, b, c, d]) => [centreOf([b, c, d]), b, c, d]],
    ["flat", ([, b, c, d]) => [between(d, b, 0.5), b, c, d]],
    ["tiny", (quad) => mapPoints(scaling(0.01, 0.01), quad)],
    ["inside-out", (quad) => [...quad].reverse()],
    ["three-cornered", ([a, , c, d]) => [a, a, c, d]],
    ["NaN", ([a, ...others]) => [{ ...a, x: NaN }, ...others]],
  ])("%s quads are refused", (_, spoil) => {
    always(anyQuad, (quad) => !isValidQuad(spoil(quad)));
  });
});

describe("touches", () => {
  test.each([1, 2])("the picture stays under %i of them", (count) => {
    const rest = [
      { x: -0.07, y: -0.05 },
      { x: 0.07, y: 0.05 },
    ].slice(0, count);
    const touches = several(point(-0.02, 0.02), count).map((shifts) => nudged(rest, shifts));
    always(deskLikeFit, touches, touches, (fit, from, to) => {
      const held = mapPoints(invert(pictureToFrame(fit, SQUARE_PICTURE)), from);
      const moved = followTouches(fit, SQUARE_PICTURE, from, to);
      expectSamePoints(mapPoints(pictureToFrame(moved, SQUARE_PICTURE), held), to);
    });
  });

  test("no run of them, even on one spot or beyond the horizon, gives a placement that can't be stored", () => {
    const touch = fc.oneof(point(-0.6, 0.6), fc.constant({ x: 0, y: 0 }));
    const move = fc.constantFrom(1, 2).chain((count) => several(several(touch, count), 2));
    always(fitOn(anyQuad), anyPicture, fc.array(move, { minLength: 1 }), (start, picture, moves) => {
      let fit = start;
      for (const [from, to] of moves) {
        fit = followTouches(fit, picture, from, to) ?? fit;
        expect([fit.tx, fit.ty, fit.angle, ...pictureToFrame(fit, picture)].every(Number.isFinite)).toBe(true);
        expect(fit.scale).toBeGreaterThanOrEqual(SCALE_RANGE.min);
        expect(fit.scale).toBeLessThanOrEqual(SCALE_RANGE.max);
      }
    });
  });
});

describe("on the desks", () => {
  const inFrame = ({ frame: [width, height] }, pixels) =>
    pixels.map(([x, y]) => ({ x: (x - width / 2) / height, y: (y - height / 2) / height }));
  const fitTo = (desk, fit = UNFITTED) => withCorners(fit, inFrame(desk, desk.corners));

  /** From the frame to millimetres on the paper, by way of the outermost printed crosses rather than the corners. */
  function frameToPaper(desk) {
    const [width, height] = desk.paperMm;
    const crosses = inFrame(
      desk,
      [0, 4, 34, 30].map((index) => desk.marks[index]),
    );
    const printed = { x: width / 6, y: height / 8, w: (width * 4) / 6, h: (height * 6) / 8 };
    return chain(invert(unitToQuad(crosses)), unitToRect(printed));
  }
  const onPaper = (desk, fit, points) =>
    mapPoints(chain(pictureToFrame(fit, SQUARE_PICTURE), frameToPaper(desk)), points);

  test.each(Object.entries(DESKS))("%s: the sheet's shape is estimated within 1 per cent", (_, desk) => {
    const [width, height] = desk.paperMm;
    const error = Math.abs(sheetAspectOf(fitTo(desk)) / (width / height) - 1);
    expect(error).toBeLessThan(0.01);
  });

  test.each(Object.entries(DESKS))("%s: with the paper named, a circle is round within 1 per cent", (name, desk) => {
    const fit = { ...fitTo(desk), paper: name.startsWith("letter") ? "letter" : "a", keepProportions: true };
    const circle = Array.from({ length: 72 }, (_, step) => add(CENTRE, mapPoint(rotation(step * 5), { x: 0.5, y: 0 })));
    const [centre, ...rim] = onPaper(desk, fit, [CENTRE, ...circle]);
    const radii = rim.map((each) => distance(each, centre));
    expect(Math.max(...radii) / Math.min(...radii)).toBeLessThan(1.01);
  });

  test.each([false, true])(
    "a refit after a bump puts the picture back within 0.5 mm (keepProportions: %s)",
    (keepProportions) => {
      const { "tilt-20": desk, "tilt-20-bumped": bumped } = DESKS;
      const fitted = fitTo(desk, { ...UNFITTED, keepProportions });
      const from = [
        { x: -0.1, y: 0 },
        { x: 0.1, y: 0 },
      ];
      const to = [
        { x: -0.02, y: 0.01 },
        { x: 0.08, y: 0.07 },
      ];
      const placed = withSettledShape(followTouches(fitted, SQUARE_PICTURE, from, to));
      const drawn = onPaper(desk, placed, UNIT_CORNERS);
      expect(worstGap(drawn, onPaper(desk, fitted, UNIT_CORNERS))).toBeGreaterThan(50);
      expect(worstGap(drawn, onPaper(bumped, placed, UNIT_CORNERS))).toBeGreaterThan(5);
      expect(worstGap(drawn, onPaper(bumped, fitTo(bumped, placed), UNIT_CORNERS))).toBeLessThan(0.5);
    },
  );
});

describe.each(ORIENTATIONS)("a crop, turned by $rotation and mirrored: $mirrored", (orientation) => {
  test("moves no point of a half-drawn picture when it changes", () => {
    always(deskLikeFit, anyPicture, anyCrop, point(0, 1), (fit, source, crop, share) => {
      const before = { ...source, ...orientation };
      const spot = mapPoint(unitToRect(before.crop), share);
      const seen = (withFit, picture) => mapPoint(pictureToFrame(withFit, picture), shownAt(picture, spot));
      expectSamePoints([seen({ ...fit, anchorCrop: before.crop }, { ...before, crop })], [seen(fit, before)]);
    });
  });

  test("stays on the same part through a turn and a mirror", () => {
    const picture = { ...SQUARE_PICTURE, ...orientation };
    const turned = { ...picture, rotation: turnedClockwise(picture) };
    const flipped = { ...picture, mirrored: !picture.mirrored };
    const expectSameRect = (rect, other) => expectSamePoints(cornersOf(rect), cornersOf(other));
    always(anyCrop, (shown) => {
      const { x, y, w, h } = shown;
      const crop = shownToSourceRect(picture, shown);
      expectSamePoints([shownAt(picture, centreOf(cornersOf(crop)))], [centreOf(cornersOf(shown))]);
      expectSameRect(sourceToShownRect(picture, crop), shown);
      expectSameRect(sourceToShownRect(turned, crop), { x: 1 - y - h, y: x, w: h, h: w });
      expectSameRect(sourceToShownRect(flipped, crop), { x: 1 - x - w, y, w, h });
    });
  });
});
