import { double as disk, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { samplePicture } from "./shared/nativeImage";

// Jest turns every `require()` of a picture into the same number, so that one stands for a sample picture.
const bytesOf = (assetModule) => double.bundled.get(assetModule) ?? samplePicture("png");

const modulesByUri = new Map();

/** Behaves as in a release build: iOS has a file in its bundle, and Android a drawable resource, which is no file. */
export class Asset {
  constructor({ name, type, hash = null, uri }) {
    Object.assign(this, { name, type, hash, uri, localUri: null, downloaded: false });
  }

  static fromModule(assetModule) {
    const name = `asset_${assetModule}`;
    const isDrawable = Platform.OS === "android";
    const uri = isDrawable ? name : new File(Paths.bundle, `${name}.png`).uri;
    modulesByUri.set(uri, assetModule);
    const asset = new Asset({ name, type: "png", hash: String(assetModule), uri });
    return Object.assign(asset, isDrawable && { localUri: uri, downloaded: true });
  }

  async downloadAsync() {
    if (this.downloaded) return this;
    if (!modulesByUri.has(this.uri)) throw new Error(`Unable to download asset from url: ${this.uri}`);
    const isFile = this.uri.startsWith("file:");
    const localUri = isFile ? this.uri : new File(Paths.cache, `ExponentAsset-${this.hash}.${this.type}`).uri;
    disk.put(localUri, bytesOf(modulesByUri.get(this.uri)));
    return Object.assign(this, { localUri, downloaded: true });
  }
}

export const double = {
  /** Asset module -> the bytes of its file. */
  bundled: new Map(),
  reset: () => double.bundled.clear(),
};
