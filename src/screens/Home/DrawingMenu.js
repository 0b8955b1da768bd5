import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";
import { AppText } from "../../components/AppText";
import { Dialog } from "../../components/Dialog";
import { useAfterDoubleTap } from "../../components/useAfterDoubleTap";
import { deleteDrawing, renameDrawing } from "../../state/changeDrawing";
import { colors, pt, radii, TOUCH_TARGET, type } from "../../utils/theme";
import { isValidTitle, LONGEST_TITLE } from "../../utils/title";

/** Rename and delete, as steps of one dialog: iOS cannot show a new modal while the last one closes. */
export function DrawingMenu({ tile, onClose }) {
  const { t } = useTranslation();
  const [step, setStep] = useState("choose");
  const [title, setTitle] = useState(tile.title);
  const [problem, setProblem] = useState(null);
  const mayConfirm = useAfterDoubleTap(step === "delete");

  const attempt = (change) => change.then(onClose, () => setProblem(t("errors.saveFailed")));
  const rename = () =>
    isValidTitle(title.trim())
      ? attempt(renameDrawing(tile.id, title.trim()))
      : setProblem(t("home.titleRule", { limit: LONGEST_TITLE }));

  const askToDelete = { label: t("common.delete"), tone: "danger", onPress: () => setStep("delete") };
  const steps = {
    choose: tile.problem
      ? {
          icon: "alert-circle-outline",
          title: t("home.unreadable"),
          message: t(`home.${tile.problem}Help`),
          actions: [askToDelete],
        }
      : {
          icon: "brush-outline",
          title: tile.title,
          actions: [{ label: t("home.rename"), onPress: () => setStep("rename") }, askToDelete],
        },
    rename: {
      icon: "create-outline",
      title: t("home.rename"),
      actions: [{ label: t("common.save"), onPress: rename }],
    },
    delete: {
      icon: "trash-outline",
      danger: true,
      title: t("home.deleteTitle", { title: tile.title ?? t("home.unreadable") }),
      message: t("home.deleteHelp"),
      actions: [{ ...askToDelete, disabled: !mayConfirm, onPress: () => attempt(deleteDrawing(tile.id)) }],
    },
  };

  return (
    <Dialog {...steps[step]} closeLabel={t("common.cancel")} onClose={onClose}>
      {step === "rename" && (
        <TextInput
          aria-label={t("home.titleField")}
          placeholder={t("home.titleField")}
          placeholderTextColor={colors.muted}
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          value={title}
          onChangeText={(text) => {
            setTitle(text);
            setProblem(null);
          }}
          onSubmitEditing={rename}
          style={styles.field}
        />
      )}
      {problem && (
        <AppText variant="caption" role="alert" color={colors.dangerDeep}>
          {problem}
        </AppText>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: {
    ...type.body,
    // A browser would paint an unpositioned field behind the glass.
    position: "relative",
    minHeight: TOUCH_TARGET,
    paddingHorizontal: pt(12),
    borderRadius: radii.action,
    borderWidth: 1,
    borderColor: colors.rail,
    backgroundColor: colors.white,
  },
});
