import Animated, { useAnimatedProps } from "react-native-reanimated";
import { Path } from "react-native-svg";
import { colors } from "../utils/theme";

const AnimatedPath = Animated.createAnimatedComponent(Path);

function Stroke({ d, ...props }) {
  const animatedProps = useAnimatedProps(() => ({ d: d.get() }));
  return (
    <AnimatedPath animatedProps={animatedProps} fill="none" strokeLinecap="round" strokeLinejoin="round" {...props} />
  );
}

/** An SVG stroke whose path is the shared value `d`. A pale `halo` keeps it visible on dark ground. */
export function LivePath({ d, color, width, halo = 0, opacity }) {
  return (
    <>
      {halo > 0 && <Stroke d={d} stroke={colors.halo} strokeWidth={width + 2 * halo} />}
      <Stroke d={d} stroke={color} strokeWidth={width} strokeOpacity={opacity} />
    </>
  );
}
