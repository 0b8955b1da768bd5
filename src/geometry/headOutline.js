// Outlines of the round forms, which unlike the bundled lines change with the view.
import { blend, dot, neckAxis } from "./headSpace";

const SEGMENTS_PER_HALF_TURN = 28;

/** Two arcs of the ball's outline. They stop at the side cuts, whose circles carry the outline on. */
export function ballOutline(radius, cut, view) {
  "worklet";
  const widest = Math.atan2(view.up.x, view.right.x);
  const reach = radius * Math.hypot(view.right.x, view.up.x);
  const trimmed = Math.acos(Math.min(1, cut / reach));
  const sweep = Math.PI - 2 * trimmed;
  const segments = Math.ceil((SEGMENTS_PER_HALF_TURN * sweep) / Math.PI);
  return [0, Math.PI].map((half) =>
    Array.from({ length: segments + 1 }, (_, index) => {
      const angle = widest + half + trimmed + (sweep * index) / segments;
      return blend(view.right, radius * Math.cos(angle), view.up, radius * Math.sin(angle));
    }),
  );
}

/** The neck's two sides: on each of its rings, the points where the line of sight grazes the surface. */
export function neckOutline(neck, view) {
  "worklet";
  const { top, length, down } = neckAxis(neck);
  const { radii } = neck;
  const last = radii.length - 1;
  const sideways = { x: 1, y: 0, z: 0 };
  const forwards = { x: 0, y: down.z, z: -down.y };
  const facing = Math.atan2(dot(view.toViewer, forwards), view.toViewer.x);
  const steepness = Math.tan(Math.asin(dot(view.toViewer, down)));
  return [-1, 1].map((side) =>
    radii.map((radius, ring) => {
      const above = Math.max(0, ring - 1);
      const below = Math.min(last, ring + 1);
      const flare = ((radii[below] - radii[above]) * last) / ((below - above) * length);
      const angle = facing + side * Math.acos(Math.max(-1, Math.min(1, flare * steepness)));
      const centre = blend(top, 1, down, (length * ring) / last);
      return blend(centre, 1, blend(sideways, Math.cos(angle), forwards, Math.sin(angle)), radius);
    }),
  );
}
