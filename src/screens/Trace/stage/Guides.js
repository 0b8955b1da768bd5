import { useMemo } from "react";
import { useDerivedValue } from "react-native-reanimated";
import { G } from "react-native-svg";
import { LivePath } from "../../../components/LivePath";
import { closed, cornerTicks, gridLines, mapLines, openSides, svgPath } from "../../../geometry/lines";
import { shownAspect } from "../../../geometry/picture";
import { isValidQuad } from "../../../geometry/quad";
import { useSettings } from "../../../state/settings";
import { colors } from "../../../utils/theme";
import { HANDLE_RADIUS } from "./CornerHandles";

const TICK_LENGTH = 12;

export function Grid({ picture, matrix }) {
  const columns = useSettings((settings) => settings.gridCells);
  const lines = useMemo(() => gridLines(columns, shownAspect(picture, picture.crop)), [columns, picture]);
  const d = useDerivedValue(() => svgPath(mapLines(matrix.get(), lines)));
  return (
    <G testID="grid">
      <LivePath d={d} color={colors.gridLine} width={0.75} halo={0.75} />
    </G>
  );
}

/** Marks where the paper's corners belong, so that a sheet that slid is noticed. */
export function CornerTicks({ quad }) {
  const d = useDerivedValue(() => svgPath(cornerTicks(quad.get(), TICK_LENGTH)));
  return (
    <G testID="corner-ticks">
      <LivePath d={d} color={colors.accent} width={1.5} halo={0.75} />
    </G>
  );
}

/** Turns red while its shape would be refused. It stops short of the handles, which must show the paper's corner. */
export function CornerQuad({ onScreen, inFrame }) {
  const accepted = useDerivedValue(() =>
    svgPath(isValidQuad(inFrame.get()) ? openSides(onScreen.get(), HANDLE_RADIUS) : []),
  );
  const refused = useDerivedValue(() => svgPath(isValidQuad(inFrame.get()) ? [] : [closed(onScreen.get())]));
  return (
    <>
      <LivePath d={accepted} color={colors.accent} width={7} opacity={0.18} />
      <LivePath d={accepted} color={colors.accent} width={1.5} />
      <LivePath d={refused} color={colors.danger} width={2.5} halo={1} />
    </>
  );
}
