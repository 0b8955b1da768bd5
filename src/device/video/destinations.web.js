export const SAVES_BY_DOWNLOAD = true;

/** A download needs no permission. */
export async function requestGalleryAccess() {}

async function download({ uri, name }) {
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
}

export { download as saveVideoToGallery, download as shareVideo };
