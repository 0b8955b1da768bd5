import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { useDrawings } from "../../../state/drawingsStore";
import { showToast } from "../../../state/notices";
import { colors, pt, radii } from "../../../utils/theme";

const STEEP_DEGREES = 10;
const SECOND_TAP_MILLISECONDS = 3000;

const LOOKS = {
  plain: { fill: colors.backing, color: colors.white },
  amber: { fill: colors.amber, color: colors.text },
  red: { fill: colors.dangerDeep, color: colors.white },
};

function Badge({ icon, iconColor, text, look = "plain", shrinks, ...props }) {
  const { fill, color } = LOOKS[look];
  return (
    <Touchable label={text} style={[styles.badge, { backgroundColor: fill }, shrinks && styles.shrinks]} {...props}>
      {icon && <Icon name={icon} size={16} color={iconColor ?? color} />}
      <AppText variant="control" color={color} centred style={styles.shrinks}>
        {text}
      </AppText>
    </Touchable>
  );
}

export function TiltBadge({ readout, warns }) {
  const { t } = useTranslation();
  const { degrees } = useStore(readout);
  if (degrees === undefined) return null;
  if (degrees === null)
    return <Badge shrinks text={t("tilt.unavailable")} onPress={() => showToast("tilt.noSensor")} />;
  return (
    <Badge
      shrinks
      testID="tilt"
      text={t("tilt.degrees", { degrees })}
      look={warns && degrees > STEEP_DEGREES ? "amber" : "plain"}
      onPress={() => showToast("tilt.help")}
    />
  );
}

export function RecordBadge({ id, recording: { isStarted, start, stop } }) {
  const { t } = useTranslation();
  const count = useDrawings(({ records }) => records[id]?.timelapse.frameCount);
  return isStarted ? (
    <Badge
      shrinks
      icon="stop"
      look="red"
      label={t("trace.stop")}
      text={t("timelapse.frames", { count })}
      onPress={stop}
    />
  ) : (
    <Badge icon="ellipse" iconColor={colors.danger} text={t("trace.record")} onPress={start} />
  );
}

/** Takes two taps, so that a stray one does not unlock. */
export function UnlockBadge({ onUnlock }) {
  const { t } = useTranslation();
  const [isArmed, setIsArmed] = useState(false);

  useEffect(() => {
    if (!isArmed) return;
    const timer = setTimeout(() => setIsArmed(false), SECOND_TAP_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [isArmed]);

  return (
    <Badge
      icon={isArmed ? "lock-open" : "lock-closed"}
      look={isArmed ? "amber" : "plain"}
      label={t("trace.unlock")}
      accessibilityHint={t("trace.tapAgain")}
      text={t(isArmed ? "trace.tapAgain" : "trace.unlock")}
      onPress={isArmed ? onUnlock : () => setIsArmed(true)}
    />
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: "row", gap: 5, borderRadius: radii.badge, paddingHorizontal: pt(10) },
  shrinks: { flexShrink: 1 },
});
