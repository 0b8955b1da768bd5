import { LESSONS } from "../../assets/lessons";
import { makeThumbnail } from "../device/pictures";
import { drawGuideThumbnail } from "../imaging/guideThumbnail";
import { repository } from "../storage/repository";
import { storePicture } from "./drawingsStore";
import { thumbKeyOf } from "./renderKeys";

async function thumbnailOf({ drawing, lesson, cache }) {
  if (lesson) return drawGuideThumbnail(LESSONS[drawing.lessonId], lesson);
  const { path, size } = cache.ink ?? cache.photo ?? { path: drawing.imagePath, size: drawing.imageSize };
  const { uri, release } = await repository.files.open(path);
  return makeThumbnail(uri, { ...size, extension: path.split(".").pop() }).finally(release);
}

/** Writes the thumbnail of a record whose renders are current. Call it in turn. */
export async function storeThumbnail(record) {
  const thumbPath = await storePicture(record.drawing.id, "thumb", await thumbnailOf(record));
  return { thumbPath, thumbKey: thumbKeyOf(record) };
}
