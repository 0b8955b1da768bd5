import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LESSONS } from "../../../../assets/lessons";
import { AppText } from "../../../components/AppText";
import { Glass } from "../../../components/Glass";
import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { Row } from "../../../components/Row";
import { Touchable } from "../../../components/Touchable";
import { saveLesson } from "../../../state/changeDrawing";
import { colors, pt } from "../../../utils/theme";

/** The step bar. A tap on its title folds the instruction away, to uncover the paper. */
export function LessonCard({ id, head: { lessonId, step } }) {
  const { t } = useTranslation();
  const [isFolded, setIsFolded] = useState(false);
  const { steps } = LESSONS[lessonId];
  const { title, instruction } = steps[step - 1];
  const heading = t("lessons.step", { step, steps: steps.length, title: t(title) });
  const goTo = (next) => () => saveLesson(id, { step: next });

  return (
    <Glass style={styles.card}>
      <Row gap={0}>
        <IconButton icon="arrow-back" label={t("common.back")} disabled={step === 1} onPress={goTo(step - 1)} />
        <Touchable
          label={heading}
          aria-expanded={!isFolded}
          onPress={() => setIsFolded(!isFolded)}
          style={styles.title}
        >
          <AppText variant="control" centred>
            {heading}
          </AppText>
          <Row gap={3}>
            {steps.map((each) => (
              <View key={each.step} style={[styles.mark, each.step <= step && styles.reached]} />
            ))}
          </Row>
        </Touchable>
        {step < steps.length ? (
          <IconButton icon="arrow-forward" label={t("common.next")} onPress={goTo(step + 1)} />
        ) : (
          <View style={styles.finished}>
            <Icon name="checkmark-circle" color={colors.accentDeep} />
            <AppText variant="tool">{t("lessons.finished")}</AppText>
          </View>
        )}
      </Row>
      {!isFolded && (
        <AppText variant="control" color={colors.body} centred style={styles.instruction}>
          {t(instruction)}
        </AppText>
      )}
    </Glass>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingHorizontal: 4, gap: 0 },
  title: { flex: 1, gap: 5, paddingVertical: 4 },
  mark: { width: pt(22), height: 4, borderRadius: 2, backgroundColor: colors.rail },
  reached: { backgroundColor: colors.accent },
  finished: { alignItems: "center", paddingHorizontal: 6 },
  instruction: { fontWeight: "400", paddingHorizontal: pt(8), paddingBottom: pt(8) },
});
