// Few enough to pass as the arguments of one call.
const SLICE_LENGTH = 8192;

export function toBase64(bytes) {
  const slices = [];
  for (let start = 0; start < bytes.length; start += SLICE_LENGTH) {
    slices.push(String.fromCharCode.apply(null, bytes.subarray(start, start + SLICE_LENGTH)));
  }
  return btoa(slices.join(""));
}

export function fromBase64(text) {
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}
