import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton } from "../../components/ActionButton";
import { BottomDock } from "../../components/BottomDock";
import { Dialog } from "../../components/Dialog";
import { PageHeader } from "../../components/Page";
import { PictureProblem } from "../../components/PictureProblem";
import { ToolButton } from "../../components/ToolButton";
import { useMeasured } from "../../components/useMeasured";
import { whileFocused } from "../../components/whileFocused";
import { DEFAULT_EDIT } from "../../imaging/editSettings";
import { pictureOf, saveEdit } from "../../state/changeDrawing";
import { inTurn, recordOf, useRecordPart } from "../../state/drawingsStore";
import { colors, pt } from "../../utils/theme";
import { CropFrame } from "./CropFrame";
import { EditPanel } from "./EditPanel";
import { Preview } from "./Preview";
import { usePreview } from "./usePreview";

const MARGIN = 20;
// Clear of Android's back gesture.
const CROP_SIDE_MARGIN = 36;
const HEADER_HEIGHT = pt(60);

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

const turnsPicture = (edit, changes) =>
  ["rotation", "mirrored"].some((name) => (changes[name] ?? edit[name]) !== edit[name]);

function Editor({ id, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const edit = useRecordPart(id, "edit");
  const picture = pictureOf(useRecordPart(id, "drawing"), edit);
  const [page, onPageLayout] = useMeasured();
  const [dock, onDockLayout] = useMeasured();
  const [tab, setTab] = useState("adjust");
  const [cropShape, setCropShape] = useState(null);
  const [unconfirmed, setUnconfirmed] = useState(null);
  const [beforeReset, setBeforeReset] = useState(null);
  const [mayTurn, setMayTurn] = useState(() => !recordOf(id).alignment.everLocked);
  const preview = usePreview(id, edit, tab === "crop");

  if (preview.error) return <PictureProblem id={id} error={preview.error} onRetry={onRetry} />;

  async function change(changes) {
    if (!mayTurn && turnsPicture(edit, changes)) return setUnconfirmed(changes);
    const isSaved = await saveEdit(id, changes);
    if (!isSaved) preview.tryOut({});
    return isSaved;
  }

  function confirmTurn() {
    setMayTurn(true);
    setUnconfirmed(null);
    saveEdit(id, unconfirmed);
  }

  // Reset leaves pencil on or off, and can be taken back until the next change.
  const { pencil, ...defaults } = DEFAULT_EDIT;
  const isReset = Object.entries(defaults).every(([name, value]) => isSame(edit[name], value));
  function reset() {
    setCropShape(null);
    setBeforeReset(isReset ? null : edit);
    change(defaults);
  }

  // The last change is written first, so that Trace renders it.
  const goOn = () => inTurn(() => navigation.isFocused() && navigation.popTo("Trace", { id }, { merge: true }));

  const top = insets.top + HEADER_HEIGHT + MARGIN / 2;
  const side = tab === "crop" ? CROP_SIDE_MARGIN : MARGIN;
  const area = page &&
    dock && {
      x: side,
      y: top,
      w: page.width - 2 * side,
      h: Math.max(page.height - insets.bottom - 16 - dock.height - MARGIN - top, 1),
    };

  return (
    <View onLayout={onPageLayout} style={styles.page}>
      {area && <Preview preview={preview} picture={picture} area={area} isCropping={tab === "crop"} />}
      {area && tab === "crop" && (
        <CropFrame
          picture={picture}
          area={area}
          keepsShape={cropShape !== null}
          onCommit={(crop) => change({ crop })}
        />
      )}
      <PageHeader title={t("edit.title")}>
        {isReset && beforeReset ? (
          <ToolButton
            style={styles.tool}
            icon="arrow-undo-outline"
            label={t("trace.undo")}
            onPress={() => change(beforeReset)}
          />
        ) : (
          <ToolButton style={styles.tool} icon="refresh-outline" label={t("trace.reset")} onPress={reset} />
        )}
        <ActionButton label={t("common.next")} onPress={goOn} style={styles.next} />
      </PageHeader>
      <BottomDock onLayout={onDockLayout}>
        <EditPanel
          edit={edit}
          picture={picture}
          tab={tab}
          cropShape={cropShape}
          onTab={setTab}
          onCropShape={setCropShape}
          onTry={preview.tryOut}
          onChange={change}
        />
      </BottomDock>
      {unconfirmed && (
        <Dialog
          icon="sync-outline"
          title={t("edit.turnTitle")}
          message={t("edit.turnHelp")}
          actions={[{ label: t("edit.turnAnyway"), onPress: confirmTurn }]}
          closeLabel={t("common.cancel")}
          onClose={() => setUnconfirmed(null)}
        />
      )}
    </View>
  );
}

export const EditScreen = whileFocused(Editor);

const styles = StyleSheet.create({
  page: { flex: 1, overflow: "hidden", backgroundColor: colors.page },
  tool: { flexGrow: 0 },
  next: { paddingHorizontal: pt(16) },
});
