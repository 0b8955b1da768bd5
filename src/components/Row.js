import { View } from "react-native";

export function Row({ gap = 6, style, ...props }) {
  return <View style={[{ flexDirection: "row", alignItems: "center", gap }, style]} {...props} />;
}
