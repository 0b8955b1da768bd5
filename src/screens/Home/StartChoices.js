import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { BottomDock } from "../../components/BottomDock";
import { ChooserRow } from "../../components/ChooserRow";
import { Glass } from "../../components/Glass";
import { Row } from "../../components/Row";
import { pt, WIDEST_PANEL } from "../../utils/theme";
import { StandSketch } from "./StandSketch";

export function EmptyHome({ onGallery, onFigures, onLessons }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={[styles.empty, { paddingBottom: bottom + 16 }]}>
      <View style={styles.welcome}>
        <StandSketch />
        <AppText variant="title" centred>
          {t("home.empty")}
        </AppText>
        <AppText centred>{t("home.emptyHelp")}</AppText>
      </View>
      <ChooserRow icon="image-outline" title={t("home.gallery")} detail={t("home.galleryHelp")} onPress={onGallery} />
      <ChooserRow icon="shapes-outline" title={t("figures.title")} detail={t("figures.help")} onPress={onFigures} />
      <ChooserRow icon="school-outline" title={t("lessons.title")} detail={t("lessons.help")} onPress={onLessons} />
    </ScrollView>
  );
}

export function StartPanel({ onGallery, onFigures, onLessons }) {
  const { t } = useTranslation();
  return (
    <BottomDock>
      <Glass>
        <ActionButton icon="image-outline" label={t("home.gallery")} onPress={onGallery} />
        <Row>
          <ActionButton tone="plain" label={t("figures.title")} onPress={onFigures} style={styles.half} />
          <ActionButton tone="plain" label={t("lessons.title")} onPress={onLessons} style={styles.half} />
        </Row>
      </Glass>
    </BottomDock>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    width: "100%",
    maxWidth: WIDEST_PANEL,
    alignSelf: "center",
    paddingHorizontal: 16,
    gap: pt(10),
  },
  welcome: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: pt(6), paddingBottom: pt(8) },
  half: { flexGrow: 1, flexShrink: 1, alignSelf: "stretch" },
});
