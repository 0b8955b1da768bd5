// Step 6. Only the +x half is described; the app mirrors it.
import { arc, sample, smooth, straight } from "../curves.mjs";
import { BALL, CUT, LONGEST } from "./construction.mjs";
import { hullPlanes } from "./hull.mjs";

const EYE = { x: 0.47, y: -0.25, halfWidth: 0.235 };
const LOWER_LIP = -1.5;

function eye({ opening, slant, lash }) {
  // `across` runs from -1 at the inner corner to 1 at the outer.
  const onEyeball = (across, rise) => [
    EYE.x + across * EYE.halfWidth,
    EYE.y + rise + across * slant,
    1.3 - 0.1 * across - 0.06 * across ** 2 + 0.15 * rise,
  ];
  const lid = (height, lean) =>
    sample(6, (share) => 2 * share - 1).map((t) => onEyeball(t, height * (1 - t * t) * (1 + lean * t)));
  const flick = lash ? [onEyeball(1 + lash / EYE.halfWidth, 0.045)] : [];
  const iris = (from, to) => arc(4, from, to, (cos, sin) => onEyeball(cos * 0.42, 0.015 + sin * 0.1));
  const reach = (Math.asin((opening * 0.88) / 0.1) * 180) / Math.PI;
  return [
    { name: "upper lid", points: [...lid(opening * 1.15, -0.25), ...flick] },
    { name: "lower lid", points: lid(-opening * 0.85, 0.2) },
    { name: "iris, outer", points: iris(-reach - 2, reach - 4) },
    { name: "iris, inner", points: iris(180 - reach, 180 + reach - 4) },
  ].map((line) => ({ ...line, seenAtRadius: BALL }));
}

function eyebrow({ lift, arch, thickness }) {
  const onBall = ([x, y]) => [x, y, Math.sqrt(BALL ** 2 - x * x - y * y)];
  const tail = [0.88, lift - 0.04];
  const under = smooth([[0.19, lift - 0.02], [0.44, lift + arch * 0.45], [0.68, lift + arch * 0.65], tail], 2);
  const over = smooth([tail, [0.69, lift + arch * 0.65 + thickness * 0.8], [0.22, lift - 0.02 + thickness]], 3);
  return { name: "eyebrow", points: [...under, ...over.slice(1), under[0]].map(onBall) };
}

function nose({ ridge, wing, tipY, tipZ }) {
  const root = [ridge, -0.2, 1.49];
  const tip = [ridge * 1.25, tipY, tipZ];
  const nostril = [wing, -0.93, 1.47];
  const base = [ridge, -1, 1.54];
  const centred = ([, y, z]) => [0, y, z];
  return {
    lines: [
      { name: "nose ridge", points: straight([[ridge + 0.06, -0.08, 1.5], root, tip, centred(tip)], LONGEST) },
      { name: "nose wing", points: [[wing * 0.72, -0.68, 1.48], [wing, -0.83, 1.47], nostril, base, centred(base)] },
      { name: "nose underside", points: [nostril, tip, base] },
    ],
    block: hullPlanes([root, tip, nostril, base]),
  };
}

function mouth({ halfWidth, line, upperLip, pout }) {
  const onLips = (forward) => (point) => {
    const [across, y] = point;
    return [across * halfWidth, y, forward - (forward - 1.37) * across ** 2];
  };
  const lip = (name, forward, points) => ({ name, points: points.map(onLips(forward)) });
  const corner = [1, line + 0.005];
  const lowerLip = sample(5, (across) => [across, corner[1] + (LOWER_LIP - corner[1]) * (1 - across ** 2.2)]);
  return [
    lip("upper lip", pout, [
      [0, line + upperLip * 0.75],
      ...smooth([[0.22, line + upperLip], [0.6, line + upperLip * 0.6], corner], 2),
    ]),
    lip("mouth line", pout - 0.055, smooth([[0, line - 0.015], [0.35, line + 0.008], corner], 2)),
    lip("lower lip", pout - 0.05, lowerLip),
    {
      name: "lip profile",
      points: [
        [0, -1, 1.54],
        [0, -1.12, 1.54],
        [0, line + upperLip * 0.75, pout],
        [0, line - 0.015, pout - 0.055],
        [0, line - 0.08, pout - 0.02],
        [0, LOWER_LIP, pout - 0.05],
        [0, -1.58, BALL],
      ],
    },
    lip("chin crease", BALL, [
      [0, -1.63],
      [0.25, -1.635],
      [0.5, -1.67],
    ]),
  ];
}

function ear({ top, depth, flare }) {
  const onEar = ([back, down]) => [CUT + flare * back * (1.15 - 0.5 * down), top + (-1 - top) * down, -depth * back];
  const rim = [
    [0, 0.26],
    [0.2, 0.06],
    [0.58, 0],
    [0.92, 0.14],
    [0.98, 0.4],
    [0.72, 0.7],
    [0.42, 0.95],
    [0.16, 0.99],
    [0, 0.82],
  ];
  const fold = [
    [0.24, 0.3],
    [0.52, 0.16],
    [0.74, 0.32],
    [0.56, 0.6],
    [0.26, 0.7],
  ];
  return [
    { name: "ear", points: smooth(rim, 2).map(onEar) },
    { name: "ear fold", points: smooth(fold, 2).map(onEar) },
  ];
}

function neckBase({ top, base, radii }) {
  const lean = Math.atan2(top[1] - base[1], top[0] - base[0]);
  const radius = radii.at(-1);
  const onRim = (cos, sin) => [
    radius * sin,
    base[0] - radius * cos * Math.sin(lean),
    base[1] + radius * cos * Math.cos(lean),
  ];
  return { name: "neck base", points: arc(14, 0, 180, onRim) };
}

export function features(head) {
  const { lines, block } = nose(head.nose);
  return {
    lines: [
      ...ear(head.ear),
      eyebrow(head.eyebrow),
      ...eye(head.eye),
      ...lines,
      ...mouth(head.mouth),
      neckBase(head.neck),
    ],
    block,
    neck: head.neck,
  };
}
