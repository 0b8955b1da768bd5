import * as v from "valibot";
import { SCALE_RANGE } from "../geometry/placement";
import { LANGUAGE_NAMES } from "../i18n/languages";
import { RANGES } from "../utils/ranges";
import { isValidTitle } from "../utils/title";

export const FORMAT_VERSION = 1;

const finite = v.pipe(v.number(), v.finite());
const positive = v.pipe(finite, v.gtValue(0));
const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const within = ({ min, max }) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const whole = (range) => v.pipe(within(range), v.integer());
const timestamp = v.pipe(v.string(), v.isoTimestamp());
const crop = v.object({ x: finite, y: finite, w: positive, h: positive });
const size = v.object({ width: positive, height: positive });
const render = v.nullable(v.object({ key: v.string(), path: v.string(), size }));
const related = (fields) => v.object({ drawingId: v.string(), ...fields });

const drawing = v.object({
  id: v.string(),
  title: v.pipe(v.string(), v.check(isValidTitle)),
  source: v.picklist(["gallery", "figure", "lesson"]),
  imagePath: v.nullable(v.string()),
  imageSize: v.nullable(size),
  figureId: v.nullable(v.string()),
  lessonId: v.nullable(v.picklist(["man", "woman"])),
  createdAt: timestamp,
  updatedAt: timestamp,
  thumbPath: v.string(),
});

const edit = related({
  pencil: v.boolean(),
  brightness: whole(RANGES.tone),
  contrast: whole(RANGES.tone),
  detail: whole(RANGES.percent),
  crop,
  rotation: v.picklist([0, 90, 180, 270]),
  mirrored: v.boolean(),
  lineStyle: v.picklist(["sketch", "outline"]),
  strength: whole(RANGES.percent),
  shading: v.picklist(["none", "tones", "hatch"]),
});

const alignment = related({
  tx: finite,
  ty: finite,
  scale: within(SCALE_RANGE),
  angle: finite,
  corners: v.nullable(v.pipe(v.array(v.object({ x: finite, y: finite })), v.length(4))),
  opacity: whole(RANGES.percent),
  gridOn: v.boolean(),
  overlayVisible: v.boolean(),
  locked: v.boolean(),
  screenAspect: v.nullable(positive),
  frameAspect: v.nullable(positive),
  sheetAspect: v.nullable(positive),
  paper: v.nullable(v.picklist(["a", "letter", "square"])),
  keepProportions: v.boolean(),
  anchorCrop: v.nullable(crop),
  everLocked: v.boolean(),
  wholeFrame: v.boolean(),
  ink: v.picklist(["graphite", "red", "blue", "white"]),
});

const lesson = related({ step: whole(RANGES.step), yaw: whole(RANGES.yaw), pitch: whole(RANGES.pitch) });

const timelapse = related({
  frameDir: v.string(),
  frameCount: count,
  frameSize: v.nullable(size),
  intervalSec: whole(RANGES.timelapseInterval),
  state: v.picklist(["idle", "recording", "paused", "finished"]),
});

const cache = related({ photo: render, ink: render, thumbKey: v.string() });

const hasItsPicture = (record) =>
  Boolean(record.drawing.lessonId ? record.lesson : record.drawing.imagePath && record.drawing.imageSize);

export const recordSchema = v.pipe(
  v.object({
    version: v.literal(FORMAT_VERSION),
    drawing,
    edit,
    alignment,
    lesson: v.nullable(lesson),
    timelapse,
    cache,
  }),
  v.check(hasItsPicture),
);

// A setting that is absent or damaged takes its default, and leaves the others alone.
export const settingsSchema = v.object({
  language: v.fallback(v.nullable(v.picklist(Object.keys(LANGUAGE_NAMES))), null),
  defaultOpacity: v.fallback(whole(RANGES.percent), 50),
  gridCells: v.fallback(whole(RANGES.gridCells), 4),
  timelapseInterval: v.fallback(whole(RANGES.timelapseInterval), 5),
});
