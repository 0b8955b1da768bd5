import { BlendColor, Canvas, Group, Image } from "@shopify/react-native-skia";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { SMOOTH } from "../../../components/skiaImages";

/** Redrawn at the view's zoom, so that it stays sharp. `ink` tints a pencil render, whose paper is clear. */
export const PictureLayer = memo(function PictureLayer({ image, matrix, ink }) {
  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      <Group matrix={matrix}>
        <Image image={image} x={0} y={0} width={1} height={1} fit="fill" sampling={SMOOTH}>
          {ink && <BlendColor color={ink} mode="srcIn" />}
        </Image>
      </Group>
    </Canvas>
  );
});
