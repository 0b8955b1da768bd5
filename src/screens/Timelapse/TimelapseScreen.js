import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { Dialog } from "../../components/Dialog";
import { Glass } from "../../components/Glass";
import { IconButton } from "../../components/IconButton";
import { PageHeader } from "../../components/Page";
import { ProgressCard } from "../../components/ProgressCard";
import { Row } from "../../components/Row";
import { useTask } from "../../components/useTask";
import { whileFocused } from "../../components/whileFocused";
import { useForeground } from "../../device/useForeground";
import { VideoEncoderHost } from "../../device/video";
import { useRecordPart } from "../../state/drawingsStore";
import { deleteRecording, FRAMES_PER_SECOND } from "../../state/timelapse";
import { colors, SCREEN_MARGIN, WIDEST_PANEL } from "../../utils/theme";
import { FramePlayer } from "./FramePlayer";
import { useVideoExport } from "./useVideoExport";

function Viewer({ id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { frameCount } = useRecordPart(id, "timelapse");
  const video = useVideoExport(id);
  const foreground = useForeground();
  const { run } = useTask();
  const [isPaused, setIsPaused] = useState(false);
  const [asksToDelete, setAsksToDelete] = useState(false);

  function confirmDelete() {
    setAsksToDelete(false);
    run(() => deleteRecording(id).then(() => navigation.isFocused() && navigation.goBack()));
  }

  return (
    <View style={styles.page}>
      <PageHeader title={t("timelapse.title")}>
        <IconButton
          icon="trash-outline"
          color={colors.dangerDeep}
          label={t("timelapse.delete")}
          disabled={video.isBusy}
          onPress={() => setAsksToDelete(true)}
        />
      </PageHeader>
      <FramePlayer id={id} frameCount={frameCount} isPlaying={foreground && !isPaused && !video.isBusy} />
      <View style={[styles.dock, { paddingBottom: bottom + 16 }]}>
        <Glass style={styles.panel}>
          <Row>
            <IconButton
              icon={isPaused ? "play" : "pause"}
              label={t(isPaused ? "timelapse.play" : "timelapse.pause")}
              onPress={() => setIsPaused(!isPaused)}
            />
            <AppText variant="caption" style={styles.grows}>
              {t("timelapse.length", {
                frames: t("timelapse.frames", { count: frameCount }),
                seconds: frameCount / FRAMES_PER_SECOND,
              })}
            </AppText>
          </Row>
          <Row>
            <ActionButton label={t("timelapse.export")} onPress={video.saveToGallery} style={styles.grows} />
            <ActionButton tone="plain" label={t("timelapse.share")} onPress={video.share} style={styles.grows} />
          </Row>
        </Glass>
      </View>
      {video.progress !== null && (
        <ProgressCard label={t("timelapse.encoding")} share={video.progress}>
          <ActionButton tone="plain" label={t("common.cancel")} onPress={video.cancel} />
        </ProgressCard>
      )}
      {asksToDelete && (
        <Dialog
          danger
          icon="trash-outline"
          title={t("timelapse.deleteTitle")}
          message={t("timelapse.deleteHelp")}
          actions={[{ label: t("common.delete"), tone: "danger", onPress: confirmDelete }]}
          closeLabel={t("common.cancel")}
          onClose={() => setAsksToDelete(false)}
        />
      )}
      <VideoEncoderHost />
    </View>
  );
}

export const TimelapseScreen = whileFocused(Viewer);

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  dock: { alignItems: "center", padding: SCREEN_MARGIN, paddingTop: 12 },
  panel: { width: "100%", maxWidth: WIDEST_PANEL },
  grows: { flexGrow: 1, flexShrink: 1 },
});
