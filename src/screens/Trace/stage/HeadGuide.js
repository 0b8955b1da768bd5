import { useDerivedValue } from "react-native-reanimated";
import Svg from "react-native-svg";
import { LESSONS } from "../../../../assets/lessons";
import { LivePath } from "../../../components/LivePath";
import { projectHead } from "../../../geometry/headGuide";
import { mapLines, svgPath } from "../../../geometry/lines";

const STROKES = [
  { age: "earlier", side: "far", width: 1, opacity: 0.3 },
  { age: "current", side: "far", width: 1.5, opacity: 0.4 },
  { age: "earlier", side: "near", width: 1.5, opacity: 0.8 },
  { age: "current", side: "near", width: 3, opacity: 1 },
];

function HeadLines({ lines, matrix, age, side, ...stroke }) {
  const d = useDerivedValue(() => svgPath(mapLines(matrix.get(), lines.get()[age][side])));
  return <LivePath d={d} {...stroke} />;
}

export function HeadGuide({ head: { lessonId, step, live }, matrix, ink }) {
  const lesson = LESSONS[lessonId];
  const lines = useDerivedValue(() => projectHead(lesson, { step, yaw: live.yaw.get(), pitch: live.pitch.get() }));
  return (
    <Svg testID="head-guide" width="100%" height="100%">
      {STROKES.map((stroke) => (
        <HeadLines key={stroke.age + stroke.side} lines={lines} matrix={matrix} color={ink} {...stroke} />
      ))}
    </Svg>
  );
}
