import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";
import { FIGURES } from "../../assets/figures";
import { ChooserRow } from "../components/ChooserRow";
import { Page } from "../components/Page";
import { useCreateDrawing } from "../components/useCreateDrawing";
import { createFromFigure } from "../state/createDrawing";

const LEVELS = ["easy", "medium", "hard"];

export function FiguresScreen() {
  const { t } = useTranslation();
  const { start } = useCreateDrawing();
  return (
    <Page title={t("figures.title")}>
      {FIGURES.map((figure, index) => (
        <ChooserRow
          key={figure.id}
          title={t(figure.title)}
          detail={t(`figures.${LEVELS[Math.floor((index / FIGURES.length) * LEVELS.length)]}`)}
          onPress={() => start(() => createFromFigure(figure), "Edit")}
        >
          <Image source={figure.thumbnail} resizeMode="contain" style={styles.thumbnail} />
        </ChooserRow>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: "100%", height: "100%" } });
