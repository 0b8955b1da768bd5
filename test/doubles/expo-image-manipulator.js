import { randomUUID } from "node:crypto";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { decodeFile, encode, liveObjects, NativeImage, resize, SharedObject } from "./shared/nativeImage";

export const SaveFormat = { JPEG: "jpeg", PNG: "png", WEBP: "webp" };

class ImageRef extends NativeImage {
  async saveAsync({ format = SaveFormat.JPEG, compress = 1 } = {}) {
    this.assertLive();
    const file = new File(Paths.cache, "ImageManipulator", `${randomUUID()}.${format.replace("jpeg", "jpg")}`);
    file.parentDirectory.create({ idempotent: true });
    file.write(encode(this.pixels, format, compress));
    return { uri: file.uri, width: this.width, height: this.height };
  }
}

class Context extends SharedObject {
  constructor(render) {
    super();
    this.render = render;
  }

  resize({ width, height }) {
    this.assertLive();
    const { render } = this;
    this.render = () => {
      const pixels = render();
      const aspect = pixels.width / pixels.height;
      const size = { width: Math.trunc(width ?? height * aspect), height: Math.trunc(height ?? width / aspect) };
      return resize(pixels, size, { averages: Platform.OS === "ios" });
    };
    return this;
  }

  async renderAsync() {
    this.assertLive();
    return new ImageRef(this.render());
  }
}

export const ImageManipulator = {
  manipulate(source) {
    if (typeof source === "string") return new Context(() => decodeFile(source));
    source.assertLive();
    if (Platform.OS === "android" && source.isAnimated) throw new Error("The drawable cannot be converted to a bitmap");
    return new Context(() => source.pixels);
  },
};

export const double = {
  reset: () => liveObjects.clear(),
  /** Contexts and images, expo-image's too, that have not been released. */
  liveObjectCount: () => liveObjects.size,
};
