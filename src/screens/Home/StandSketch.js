import { useWindowDimensions } from "react-native";
import Svg, { Ellipse, G, Path, Rect } from "react-native-svg";
import { colors } from "../../utils/theme";

/** A phone on a tall glass, looking down at a sheet: the set-up that the app expects. */
export function StandSketch() {
  const height = Math.min(useWindowDimensions().height * 0.17, 190);
  return (
    <Svg aria-hidden width={height * 1.6} height={height} viewBox="0 0 240 150">
      <G fill="none" stroke={colors.body} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M104 104H206L232 142H82Z" fill={colors.white} />
        <Path d="M140 26 104 104 82 142H232L206 104Z" fill={colors.accentTint} stroke="none" />
        <Path d="M124 130c6-20 20-22 28-10s20 8 32-6" stroke={colors.accent} />
        <Path d="M28 24 36 126a20 6 0 0 0 40 0L84 24" fill={colors.card} />
        <Ellipse cx={56} cy={24} rx={28} ry={6} fill={colors.card} />
        <Rect x={18} y={12} width={136} height={11} rx={5.5} fill={colors.body} />
        <Path d="M135 26h10" strokeWidth={4} />
      </G>
    </Svg>
  );
}
