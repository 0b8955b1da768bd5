import { useEffect, useState } from "react";
import { decodeImage } from "../imaging/decodeImage";
import { repository } from "../storage/repository";
import { UserError } from "../utils/userError";
import { restoreFigure } from "./createDrawing";
import { recordOf } from "./drawingsStore";

export const isPhotoMissing = (error) => ["photoMissing", "unreadablePicture"].includes(error?.code);

/** A stored picture as a Skia image, which the caller disposes of. */
export async function loadImage(path) {
  const bytes = await repository.files.read(path);
  if (!bytes) throw new UserError("photoMissing");
  return decodeImage(bytes);
}

/** Makes sure that a drawing's own picture is there. A lost figure is copied from the app again. */
export async function requireSource(id) {
  const { imagePath, figureId } = recordOf(id).drawing;
  if (!imagePath || (await repository.files.exists(imagePath))) return;
  if (!figureId) throw new UserError("photoMissing");
  await restoreFigure(id);
}

/** An address for an image component: undefined at first, and null if the file is lost. */
export function useFileUri(path) {
  const [uri, setUri] = useState();

  useEffect(() => {
    let isCurrent = true;
    const opening = repository.files.open(path).catch(() => null);
    opening.then((file) => isCurrent && setUri(file?.uri ?? null));
    return () => {
      isCurrent = false;
      opening.then((file) => file?.release());
    };
  }, [path]);

  return uri;
}
