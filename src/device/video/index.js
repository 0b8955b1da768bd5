export { requestGalleryAccess, SAVES_BY_DOWNLOAD, saveVideoToGallery, shareVideo } from "./destinations";
export { VideoEncoderHost } from "./encoder";
export { clearExports, encodeVideo } from "./encodeVideo";
