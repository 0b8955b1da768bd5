import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components/Row";
import { ToolButton } from "../../../components/ToolButton";
import { showToast } from "../../../state/notices";
import { useHasFrames } from "../../../state/timelapse";

export function Tools({ trace, options, onOptions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, alignment, camera, overlay, head, fit, recording, set } = trace;
  const { locked, gridOn, wholeFrame } = alignment;
  const hasFrames = useHasFrames(id);
  const opens = (name) => ({ selected: options === name, onPress: () => onOptions(name) });

  const tools = [
    { name: "grid", icon: "grid-outline", selected: gridOn, onPress: () => set({ gridOn: !gridOn }) },
    camera.hasTorch && {
      name: "torch",
      icon: camera.torch ? "flashlight" : "flashlight-outline",
      selected: camera.torch,
      onPress: () => camera.setTorch(!camera.torch),
    },
    (overlay.hasInk || head) && { name: "ink", icon: "color-palette-outline", ...opens("ink") },
    ...(locked
      ? [
          { name: "refocus", icon: "locate-outline", onPress: trace.refocus },
          {
            name: "wholeFrame",
            icon: "expand-outline",
            selected: wholeFrame,
            onPress: () => set({ wholeFrame: !wholeFrame }),
          },
          hasFrames && {
            name: "timelapse",
            icon: "film-outline",
            onPress: () => navigation.navigate("Timelapse", { id }),
          },
        ]
      : [
          fit.saved.corners && { name: "paper", icon: "document-outline", ...opens("paper") },
          { name: "reset", icon: "refresh-outline", onPress: fit.reset },
          recording.isStarted
            ? { name: "stop", icon: "stop-circle-outline", onPress: recording.stop }
            : { name: "record", icon: "radio-button-on-outline", onPress: () => showToast("trace.lockToRecord") },
        ]),
  ];

  return (
    <Row gap={2} style={{ flexWrap: "wrap" }}>
      {tools.filter(Boolean).map(({ name, ...tool }) => (
        <ToolButton key={name} label={t(`trace.${name}`)} {...tool} />
      ))}
    </Row>
  );
}
