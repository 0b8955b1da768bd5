import Ionicons from "@expo/vector-icons/Ionicons";
import { colors, pt } from "../utils/theme";

export function Icon({ name, size = 20, color = colors.text, style }) {
  return <Ionicons name={name} size={pt(size)} color={color} style={style} aria-hidden />;
}
