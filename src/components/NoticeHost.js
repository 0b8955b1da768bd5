import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { openSettings } from "../device/systemSettings";
import { dismissRefusal, dismissToast, useNotices } from "../state/notices";
import { colors, pt, radii, WIDEST_PANEL } from "../utils/theme";
import { AppText } from "./AppText";
import { Dialog } from "./Dialog";

const TOAST_MILLISECONDS = 5000;

function Toast({ toast }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const text = t(toast.key, toast.values);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(dismissToast, TOAST_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [toast, text]);

  return (
    <View style={[styles.lane, { top: top + pt(66) }]}>
      <View role="alert" style={styles.toast}>
        <AppText variant="toast" centred>
          {text}
        </AppText>
      </View>
    </View>
  );
}

function RefusalDialog({ refusal }) {
  const { t } = useTranslation();
  const goToSettings = () => {
    dismissRefusal();
    openSettings();
  };
  return (
    <Dialog
      icon="images-outline"
      title={t("common.permissionNeeded")}
      message={t(`errors.${refusal}`)}
      actions={[{ label: t("common.openSettings"), onPress: goToSettings }]}
      closeLabel={t("common.cancel")}
      onClose={dismissRefusal}
    />
  );
}

export function NoticeHost() {
  const { toast, refusal } = useNotices();
  return (
    <>
      {toast && <Toast toast={toast} />}
      {refusal && <RefusalDialog refusal={refusal} />}
    </>
  );
}

const styles = StyleSheet.create({
  lane: { position: "absolute", left: 16, right: 16, alignItems: "center", pointerEvents: "none" },
  toast: {
    maxWidth: WIDEST_PANEL,
    backgroundColor: colors.toast,
    borderRadius: radii.pill,
    paddingHorizontal: pt(20),
    paddingVertical: pt(12),
  },
});
