import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../../components/IconButton";
import { Row } from "../../../components/Row";
import { useHasFrames } from "../../../state/timelapse";
import { RecordBadge, TiltBadge, UnlockBadge } from "./Badges";

function Exits({ id, isLesson }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasFrames = useHasFrames(id);
  const open = (screen) => () => navigation.navigate(screen, { id });
  return (
    <>
      <IconButton backed icon="chevron-back" label={t("trace.leave")} onPress={() => navigation.popToTop()} />
      {!isLesson && <IconButton backed icon="options-outline" label={t("edit.title")} onPress={open("Edit")} />}
      {hasFrames && <IconButton backed icon="film-outline" label={t("trace.timelapse")} onPress={open("Timelapse")} />}
    </>
  );
}

/** While locked it has no way out of the screen, so that a stray touch cannot take one. */
export function TopBar({ trace: { id, head, alignment, tilt, recording, set, unlock } }) {
  const { t } = useTranslation();
  const { locked, wholeFrame } = alignment;
  return (
    <Row style={styles.bar}>
      {locked ? <RecordBadge id={id} recording={recording} /> : <Exits id={id} isLesson={Boolean(head)} />}
      <View style={styles.space} />
      <TiltBadge readout={tilt.readout} warns={!locked} />
      {locked ? (
        <UnlockBadge onUnlock={unlock} />
      ) : (
        <IconButton
          backed
          icon="expand-outline"
          label={t("trace.wholeFrame")}
          selected={wholeFrame}
          onPress={() => set({ wholeFrame: !wholeFrame })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { pointerEvents: "box-none" },
  space: { flexGrow: 1, pointerEvents: "none" },
});
