/** The chosen File, or null on cancel. expo-image-picker would refuse a picture whose name has no extension. */
export function pickPicture() {
  const input = Object.assign(document.createElement("input"), { type: "file", accept: "image/*", hidden: true });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files[0] ?? null);
    };
    document.body.append(input);
    input.click();
  });
}

export const pendingPicture = async () => null;

export const readAsset = async (file) => new Uint8Array(await file.arrayBuffer());

/** A browser makes no copy of the chosen file. */
export function discardAsset() {}
