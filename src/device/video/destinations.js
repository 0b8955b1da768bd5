import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { UserError } from "../../utils/userError";

export const SAVES_BY_DOWNLOAD = false;

export async function requestGalleryAccess() {
  const writeOnly = true;
  const { granted } = await requestPermissionsAsync(writeOnly);
  if (!granted) throw new UserError("galleryExportDenied");
}

export async function saveVideoToGallery(video) {
  await Asset.create(video.uri);
}

export const shareVideo = (video) => shareAsync(video.uri, { mimeType: "video/mp4" });
