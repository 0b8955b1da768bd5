import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { colors, pt, radii } from "../utils/theme";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { Glass } from "./Glass";
import { Icon } from "./Icon";

/** Shown for as long as it is rendered. `actions` are ActionButton props, above a button that closes it. */
export function Dialog({ icon, danger, title, message, actions = [], closeLabel, onClose, children }) {
  const buttons = [...actions, { label: closeLabel, tone: "plain", onPress: onClose }];
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.shade}>
        <ScrollView contentContainerStyle={styles.middle} keyboardShouldPersistTaps="handled">
          <Glass style={styles.card}>
            <View style={[styles.disc, { backgroundColor: danger ? colors.dangerTint : colors.accentTint }]}>
              <Icon name={icon} size={32} color={danger ? colors.danger : colors.accent} />
            </View>
            <AppText variant="title" role="heading" centred>
              {title}
            </AppText>
            {message && <AppText centred>{message}</AppText>}
            {children}
            {buttons.map((button) => (
              <ActionButton key={button.label} style={styles.button} {...button} />
            ))}
          </Glass>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  shade: { flex: 1, backgroundColor: colors.shade },
  middle: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: 20 },
  card: { width: "100%", maxWidth: pt(340), padding: pt(24), gap: pt(10) },
  disc: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: pt(60),
    height: pt(60),
    borderRadius: pt(30),
  },
  button: { borderRadius: radii.button, minHeight: pt(48) },
});
