import { useTranslation } from "react-i18next";
import Svg, { Path } from "react-native-svg";
import { LESSONS } from "../../assets/lessons";
import { AppText } from "../components/AppText";
import { ChooserRow } from "../components/ChooserRow";
import { Page } from "../components/Page";
import { useCreateDrawing } from "../components/useCreateDrawing";
import { HEAD_ASPECT, projectHead } from "../geometry/headGuide";
import { mapLines, svgPath } from "../geometry/lines";
import { scaling } from "../geometry/matrix";
import { createLesson } from "../state/createDrawing";
import { THREE_QUARTER_VIEW } from "../state/newRecord";
import { colors } from "../utils/theme";

function FinishedHead({ lesson }) {
  const { current, earlier } = projectHead(lesson, { step: lesson.steps.length, ...THREE_QUARTER_VIEW });
  const lines = mapLines(scaling(100 * HEAD_ASPECT, 100), [...earlier.near, ...current.near]);
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 5 ${100 * HEAD_ASPECT} 90`}>
      <Path d={svgPath(lines)} fill="none" stroke={colors.text} strokeWidth={0.8} strokeLinejoin="round" />
    </Svg>
  );
}

export function LessonsScreen() {
  const { t } = useTranslation();
  const { start } = useCreateDrawing();
  return (
    <Page title={t("lessons.title")}>
      <AppText>{t("lessons.intro")}</AppText>
      {Object.entries(LESSONS).map(([lessonId, lesson]) => (
        <ChooserRow
          key={lessonId}
          title={t(`lessons.${lessonId}`)}
          detail={t(`lessons.${lessonId}Help`)}
          onPress={() => start(() => createLesson(lessonId), "Trace")}
        >
          <FinishedHead lesson={lesson} />
        </ChooserRow>
      ))}
    </Page>
  );
}
