import { useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, pt, radii, WIDEST_PANEL } from "../utils/theme";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

/** A full-screen explanation with one way forward. `action` is ActionButton props. */
export function MessagePage({ icon, title, message, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <StatusBar style="light" />
      {navigation.canGoBack() && (
        <IconButton
          icon="chevron-back"
          color={colors.white}
          label={t("common.back")}
          onPress={() => navigation.popToTop()}
          style={styles.back}
        />
      )}
      <ScrollView contentContainerStyle={styles.content}>
        <Icon name={icon} size={64} color={colors.white} />
        <AppText variant="title" role="heading" color={colors.white} centred>
          {title}
        </AppText>
        <AppText color={colors.page} centred>
          {message}
        </AppText>
        <ActionButton style={styles.pill} {...action} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.black },
  back: { alignSelf: "flex-start", margin: 12 },
  content: {
    flexGrow: 1,
    maxWidth: WIDEST_PANEL,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: pt(16),
    padding: 32,
    paddingBottom: 96,
  },
  pill: { borderRadius: radii.pill, minHeight: pt(50), paddingHorizontal: pt(32) },
});
