export { importPicture } from "./importPicture";
export { makeThumbnail } from "./makeThumbnail";
export { pendingPicture, pickPicture } from "./picker";
export { readBundledPicture } from "./readBundledPicture";
