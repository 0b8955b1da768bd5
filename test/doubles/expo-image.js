import { randomUUID } from "node:crypto";
import { Directory, File, Paths } from "expo-file-system";
import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import { decode, NativeImage, resize } from "./shared/nativeImage";

// A GIF, a PNG with an animation chunk or a WebP with one. Android gives each as a drawable that is no bitmap.
const ANIMATION = /^GIF|^.PNG.*acTL|^RIFF.*ANIM/s;

const diskCache = () => new Directory(Paths.cache, "expo-image");
const uriOf = (source) => source?.uri ?? source;

/** A View that keeps the image's props, and reports whether its file is there. */
export function Image({ alt, ...props }) {
  const uri = uriOf(props.source);
  const report = useEffectEvent(() => {
    const isMissing = String(uri).startsWith("file:") && !new File(uri).exists;
    if (isMissing) props.onError?.({ error: `No such file: ${uri}` });
    else props.onLoad?.({ cacheType: "none", source: { url: uri } });
    if (!isMissing) props.onDisplay?.();
    props.onLoadEnd?.();
  });
  useEffect(() => {
    if (uri) report();
  }, [uri]);
  return <View accessibilityLabel={alt} {...props} />;
}

Image.loadAsync = async (source, { maxWidth = Infinity, maxHeight = Infinity } = {}) => {
  const bytes = new File(uriOf(source)).bytesSync();
  const pixels = decode(bytes);
  // Both platforms keep a copy of what this call loads.
  diskCache().create({ idempotent: true });
  new File(diskCache(), randomUUID()).write(bytes);

  const scale = Math.min(1, maxWidth / pixels.width, maxHeight / pixels.height);
  const [width, height] = [pixels.width, pixels.height].map((side) => Math.max(1, Math.round(side * scale)));
  const isAnimated = ANIMATION.test(String.fromCharCode(...bytes.subarray(0, 64)));
  return Object.assign(new NativeImage(resize(pixels, { width, height }, { averages: true })), { isAnimated });
};

Image.clearDiskCache = async () => {
  if (diskCache().exists) diskCache().delete();
  return true;
};

Image.clearMemoryCache = async () => true;

Image.prefetch = async (uris) => [uris].flat().every((uri) => new File(uri).exists);

/** Its cache lies in the file system's double, and its images are counted by the manipulator's. */
export const double = { reset() {} };
