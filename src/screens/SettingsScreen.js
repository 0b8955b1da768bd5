import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../components/AppText";
import { Icon } from "../components/Icon";
import { Page } from "../components/Page";
import { Slider } from "../components/Slider";
import { Touchable } from "../components/Touchable";
import { LANGUAGE_NAMES } from "../i18n/languages";
import { saveSettings, useSettings } from "../state/settings";
import { RANGES } from "../utils/ranges";
import { colors, pt, radii } from "../utils/theme";

const NUMBERS = [
  { name: "defaultOpacity", range: RANGES.percent, unit: "%" },
  { name: "gridCells", range: RANGES.gridCells },
  { name: "timelapseInterval", range: RANGES.timelapseInterval },
];

function Card({ title, children, ...props }) {
  return (
    <View style={styles.card} {...props}>
      <AppText variant="button">{title}</AppText>
      {children}
    </View>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const settings = useSettings();
  const languages = [[null, t("settings.systemLanguage")], ...Object.entries(LANGUAGE_NAMES)];

  return (
    <Page title={t("settings.title")}>
      {NUMBERS.map(({ name, ...slider }) => (
        <Card key={name} title={t(`settings.${name}`)}>
          <AppText variant="caption">{t(`settings.${name}Help`)}</AppText>
          <Slider
            label={t(`settings.${name}`)}
            value={settings[name]}
            onCommit={(value) => saveSettings({ [name]: value })}
            {...slider}
          />
        </Card>
      ))}
      <Card title={t("settings.language")} role="radiogroup" aria-label={t("settings.language")}>
        {languages.map(([language, name]) => (
          <Touchable
            key={language}
            role="radio"
            label={name}
            aria-checked={language === settings.language}
            onPress={() => saveSettings({ language })}
            style={styles.language}
          >
            <AppText style={styles.name}>{name}</AppText>
            {language === settings.language && <Icon name="checkmark" color={colors.accentDeep} />}
          </Touchable>
        ))}
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: pt(16),
    paddingTop: pt(14),
    paddingBottom: pt(4),
    borderRadius: radii.glass,
    backgroundColor: colors.card,
  },
  language: { flexDirection: "row" },
  name: { flex: 1 },
});
