import { Canvas, Image } from "@shopify/react-native-skia";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useChangingImage } from "../../components/skiaImages";
import { useMeasured } from "../../components/useMeasured";
import { FRAMES_PER_SECOND, loadFrame } from "../../state/timelapse";
import { colors } from "../../utils/theme";

/** Loops through the frames, reading each as it is due, so that a long recording needs no more memory than a short one. */
export function FramePlayer({ id, frameCount, isPlaying }) {
  const { t } = useTranslation();
  const [layout, onLayout] = useMeasured();
  const [image, showImage] = useChangingImage();
  const played = useSharedValue(0);
  const nextIndex = useRef(0);

  useEffect(() => {
    if (!isPlaying || frameCount === 0) return;
    let isStopped = false;
    let isLoading = false;

    async function advance() {
      // A slow phone drops frames and keeps the pace.
      const index = nextIndex.current++ % frameCount;
      if (isLoading) return;
      isLoading = true;
      const frame = await loadFrame(id, index).catch(() => null);
      isLoading = false;
      if (isStopped) return frame?.dispose();
      if (frame) showImage(frame);
      played.set((index + 1) / frameCount);
    }

    advance();
    const timer = setInterval(advance, 1000 / FRAMES_PER_SECOND);
    return () => {
      isStopped = true;
      clearInterval(timer);
    };
  }, [id, frameCount, isPlaying, played, showImage]);

  const playedStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: played.get() }] }));

  return (
    <View style={styles.player}>
      <View accessible role="img" aria-label={t("timelapse.player")} onLayout={onLayout} style={styles.screen}>
        {layout && (
          <Canvas style={StyleSheet.absoluteFill}>
            <Image image={image} x={0} y={0} width={layout.width} height={layout.height} />
          </Canvas>
        )}
      </View>
      <View style={styles.timeline}>
        <Animated.View style={[styles.played, playedStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, marginHorizontal: 16, gap: 10 },
  screen: { flex: 1 },
  timeline: { height: 4, borderRadius: 2, overflow: "hidden", backgroundColor: colors.track },
  played: { flex: 1, transformOrigin: "left", backgroundColor: colors.accent },
});
