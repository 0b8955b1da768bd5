import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MessagePage } from "../../components/MessagePage";
import { PictureProblem } from "../../components/PictureProblem";
import { ProgressCard } from "../../components/ProgressCard";
import { useMeasured } from "../../components/useMeasured";
import { whileFocused } from "../../components/whileFocused";
import { useCameraAccess } from "../../device/camera/useCameraAccess";
import { openSettings } from "../../device/systemSettings";
import { unlockOnLeaving } from "../../state/changeDrawing";
import { colors } from "../../utils/theme";
import { useOverlay } from "./useOverlay";
import { Workspace } from "./Workspace";

function CameraPermission({ access }) {
  const { t } = useTranslation();
  const isBlocked = access.status === "blocked";
  return (
    <MessagePage
      icon="camera-outline"
      title={t("camera.title")}
      message={t(isBlocked ? "camera.blockedHelp" : "camera.help")}
      action={{
        label: t(isBlocked ? "common.openSettings" : "camera.grant"),
        onPress: isBlocked ? () => openSettings() : access.request,
      }}
    />
  );
}

function Trace({ id, onRetry }) {
  const { t } = useTranslation();
  const access = useCameraAccess();
  const overlay = useOverlay(id);
  const [size, onLayout] = useMeasured();
  useEffect(() => () => unlockOnLeaving(id), [id]);

  if (overlay.error) return <PictureProblem id={id} error={overlay.error} onRetry={onRetry} />;
  if (access.status === "askable" || access.status === "blocked") return <CameraPermission access={access} />;

  return (
    <View onLayout={onLayout} style={styles.screen}>
      <StatusBar style="light" />
      {size && access.status === "granted" && <Workspace id={id} size={size} overlay={overlay} />}
      {overlay.progress !== undefined && <ProgressCard label={t("picture.rendering")} share={overlay.progress} />}
    </View>
  );
}

export const TraceScreen = whileFocused(Trace);

const styles = StyleSheet.create({ screen: { flex: 1, overflow: "hidden", backgroundColor: colors.black } });
