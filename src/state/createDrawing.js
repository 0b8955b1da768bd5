import i18next from "i18next";
import { FIGURES } from "../../assets/figures";
import { importPicture, readBundledPicture } from "../device/pictures";
import { repository } from "../storage/repository";
import {
  editedNow,
  newId,
  publish,
  recordOf,
  storePicture,
  useDrawings,
  withFiles,
  writeChanges,
} from "./drawingsStore";
import { newRecord } from "./newRecord";
import { storeThumbnail } from "./thumbnails";

async function storeSource(id, picture) {
  const imagePath = await storePicture(id, "source", picture);
  return { imagePath, imageSize: { width: picture.width, height: picture.height } };
}

async function createDrawing(fields, picture) {
  const id = newId();
  await withFiles(id, async () => {
    const record = newRecord({ id, ...fields, ...(picture && (await storeSource(id, picture))) });
    const { thumbPath, thumbKey } = await storeThumbnail(record);
    const { drawing, ...related } = { ...record, cache: { ...record.cache, thumbKey } };
    publish(await repository.saveDrawing({ ...drawing, thumbPath }, related));
  });
  return id;
}

function unusedTitle() {
  const titles = Object.values(useDrawings.getState().records).map(({ drawing }) => drawing.title);
  for (let number = titles.length + 1; ; number++) {
    const title = i18next.t("home.newTitle", { number });
    if (!titles.includes(title)) return title;
  }
}

async function readFigure(figureId) {
  const { assetPath, width, height } = FIGURES.find((figure) => figure.id === figureId);
  return { ...(await readBundledPicture(assetPath)), width, height };
}

export const createFromGallery = async (asset) =>
  createDrawing({ source: "gallery", title: unusedTitle() }, await importPicture(asset));

export const createFromFigure = async ({ id, title }) =>
  createDrawing({ source: "figure", figureId: id, title: i18next.t(title) }, await readFigure(id));

export const createLesson = (lessonId) =>
  createDrawing({ source: "lesson", lessonId, title: i18next.t(`lessons.${lessonId}`) });

/** The edits and the alignment stay. Renders are keyed by the source's path, so they go stale by themselves. */
const replaceSource = (id, picture) =>
  withFiles(id, async () => writeChanges(id, { drawing: { ...(await storeSource(id, picture)), ...editedNow() } }));

export const pickAgain = async (id, asset) => replaceSource(id, await importPicture(asset));

export const restoreFigure = async (id) => replaceSource(id, await readFigure(recordOf(id).drawing.figureId));
