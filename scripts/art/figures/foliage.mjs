import { mix } from "../curves.mjs";
import { fill, flick, hair, ink, oval, step, times } from "./pen.mjs";

/** A clump of leaves: a scalloped edge, and leaf marks that gather on the side away from the light. */
export function clump([x, y], radiusX, radiusY, roll) {
  const onEdge = (degrees, reach) => {
    const [cos, sin] = step([0, 0], degrees, reach);
    return [x + radiusX * cos, y + radiusY * sin];
  };
  const count = Math.round((radiusX + radiusY) / 4.2);
  const notches = times(count, (i) => onEdge(((i + roll(-0.3, 0.3)) * 360) / count, roll(0.88, 1.04)));
  const scallops = notches.map((from, i) => {
    const to = notches[(i + 1) % count];
    const bulge = (share) => step(mix(from, to, share), ((i + 0.5) * 360) / count, roll(4, 8)).join(" ");
    return `M${from.join(" ")}C${bulge(0.1)} ${bulge(0.9)} ${to.join(" ")}`;
  });
  const marks = times(Math.round((radiusX * radiusY) / 55), () =>
    ink(flick(onEdge(roll(-20, 150), roll(0.05, 0.75) ** 0.5), roll(30, 80), roll(6, 10), -130), 1.1),
  );
  return [
    fill(`${scallops[0]}${scallops.slice(1).join("").replaceAll("M", "L")}Z`, "#fff"),
    scallops.map((scallop, i) => ink(scallop, i < count / 2 ? 2.2 : 1.5)),
    marks,
  ];
}

export const grass = ([x, y], roll) =>
  times(5, (i) => hair(flick([x + i * 2.4, y], -112 + i * 12, roll(7, 16), (i - 2) * 14), 1.3));

export const pebble = ([x, y], width) => [
  fill(oval(x, y, width, width * 0.3), "#fff"),
  ink(oval(x, y, width, width * 0.3, -3), 1.8),
];
