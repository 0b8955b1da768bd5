import { Canvas, Group, Picture } from "@shopify/react-native-skia";
import { memo, useEffect, useMemo } from "react";
import { StyleSheet } from "react-native";
import { disposeSoon } from "../../../components/skiaImages";
import { unitPicture } from "../../../imaging/unitPicture";

/** Redrawn at the view's zoom, so that it stays sharp. `ink` tints a pencil render, whose paper is clear. */
export const PictureLayer = memo(function PictureLayer({ image, matrix, ink }) {
  const picture = useMemo(() => unitPicture(image, ink), [image, ink]);
  useEffect(() => () => disposeSoon(picture), [picture]);
  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      <Group matrix={matrix}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
});
