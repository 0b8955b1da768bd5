async function fetchBytes(uri) {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Cannot read ${uri}: ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Reads a temporary blob and frees it. */
export const takeFile = (uri) => fetchBytes(uri).finally(() => URL.revokeObjectURL(uri));

/** The manipulator keeps a blob for each image that it renders, and never frees it. */
export const releaseImage = (image) => URL.revokeObjectURL(image.uri);

export const readBundledFile = (asset) => fetchBytes(asset.uri);
