import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { HintLine } from "../../../components/HintLine";
import { Row } from "../../../components/Row";
import { Slider } from "../../../components/Slider";
import { saveLesson } from "../../../state/changeDrawing";
import { RANGES } from "../../../utils/ranges";
import { YawDial } from "./YawDial";

export function HeadControls({ id, head }) {
  const { t } = useTranslation();
  return (
    <Row gap={10}>
      <YawDial value={head.yaw} live={head.live.yaw} onCommit={(yaw) => saveLesson(id, { yaw })} />
      <View style={styles.rest}>
        <HintLine text={t("lessons.turnHint")} />
        <Row gap={4}>
          <AppText variant="control" aria-hidden>
            {t("lessons.pitch")}
          </AppText>
          <Slider
            label={t("lessons.pitch")}
            value={head.pitch}
            range={RANGES.pitch}
            unit="°"
            live={head.live.pitch}
            onCommit={(pitch) => saveLesson(id, { pitch })}
            style={styles.rest}
          />
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ rest: { flex: 1 } });
