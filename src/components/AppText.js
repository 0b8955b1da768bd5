import { Text } from "react-native";
import { type } from "../utils/theme";

// Text inside controls stops growing where it would push the picture off the screen.
const MOST_GROWTH = { tool: 1.3, control: 1.3, button: 1.5, largeTitle: 1.3, title: 1.3 };

export function AppText({ variant = "body", color, centred, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      style={[type[variant], color && { color }, centred && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
