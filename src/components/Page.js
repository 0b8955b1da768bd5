import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, pt, WIDEST_PAGE } from "../utils/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Row } from "./Row";

export function PageHeader({ title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <Row style={[styles.header, { marginTop: top }]}>
      <IconButton icon="chevron-back" label={t("common.back")} onPress={() => navigation.goBack()} />
      <AppText variant="title" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

/** A titled page whose content scrolls. */
export function Page({ title, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <PageHeader title={title} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + 24 }]}>{children}</ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: { paddingLeft: 4, paddingRight: 12, paddingVertical: pt(8) },
  title: { flex: 1 },
  content: { width: "100%", maxWidth: WIDEST_PAGE, alignSelf: "center", paddingHorizontal: 16, gap: pt(12) },
});
