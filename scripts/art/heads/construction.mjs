// Steps 1 to 5. Only the +x half is described; the app mirrors it.
import { arc, mix, smooth, straight } from "../curves.mjs";
import { hullPlanes } from "./hull.mjs";

export const BALL = 1.5;
export const CUT = Math.sqrt(BALL ** 2 - 1);
// The app tests visibility at points, so a long line needs some along its length.
export const LONGEST = 0.4;

const CUT_DEGREES = (Math.asin(CUT / BALL) * 180) / Math.PI;

const line = (name, ...points) => ({ name, points: straight(points, LONGEST) });

export const ball = () => ({ ball: BALL, lines: [] });

export const sideCuts = () => ({
  cut: CUT,
  lines: [{ name: "side circle", points: arc(36, 0, 360, (cos, sin) => [CUT, sin, cos]) }],
});

export function browAndCentreLines() {
  const onBrow = (cos, sin) => [BALL * sin, 0, BALL * cos];
  return {
    lines: [
      line("brow line", ...arc(6, 0, CUT_DEGREES, onBrow), ...arc(6, 180 - CUT_DEGREES, 180, onBrow)),
      line("centre line", [0, -2, BALL], ...arc(30, 0, 240, (cos, sin) => [0, BALL * sin, BALL * cos])),
      line("side upright", [CUT, 1, 0], [CUT, -1, 0]),
    ],
  };
}

export const thirds = ({ chinCorner }) => ({
  lines: [
    { name: "hairline", points: arc(9, 0, 90, (cos, sin) => [CUT * sin, 1, CUT * cos]) },
    {
      name: "nose line",
      points: smooth(
        [
          [0, -1, BALL],
          [0.45, -1, 1.37],
          [0.88, -1, 1.12],
          [1.07, -1, 0.6],
          [CUT, -1, 0],
        ],
        2,
      ),
    },
    { name: "chin line", points: smooth([[0, -2, BALL], [chinCorner[0] * 0.55, -2, 1.46], chinCorner], 2) },
  ],
});

/** Moves a point that lies inside the cut ball sideways onto its surface, where it can be seen. */
function clearOfBall([x, y, z]) {
  const surface = Math.sqrt(Math.max(0, BALL ** 2 - y * y - z * z));
  return [Math.max(x, Math.min(CUT, surface)), y, z];
}

export function jaw({ jawAngle, chinCorner, hasRoundJaw, cheekbone, cheekHollow }) {
  const hinge = [CUT, -1, 0];
  const temple = [CUT, -0.28, 0.96];
  const midJaw = mix(jawAngle, chinCorner, 0.55).map((value, axis) => value + [0.04, -0.03, 0][axis]);
  const jawline = hasRoundJaw
    ? smooth([hinge, jawAngle, midJaw, chinCorner], 4)
    : straight([hinge, jawAngle, chinCorner], LONGEST);
  const corners = [[0, 0, 1.46], [0, -1.98, 1.46], [1.06, 0, 0.98], [CUT, 0, 0], hinge, jawAngle, chinCorner];
  return {
    lines: [
      { name: "jaw", points: jawline.map(clearOfBall) },
      { name: "cheek", points: smooth([temple, cheekbone, cheekHollow, chinCorner], 4).map(clearOfBall) },
    ],
    block: hullPlanes([...corners, mix(cheekbone, [0, -0.6, 0], 0.05)].map(([x, y, z]) => [x * 0.97, y, z])),
  };
}
