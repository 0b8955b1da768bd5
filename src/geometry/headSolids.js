// The convex solids that hide a head's far side. Each is bounded by planes, and perhaps by a sphere or a cylinder.
import { blend, dot, neckAxis, scaled } from "./headSpace";

// Solids are this much smaller than they are drawn, so that none hides the lines on its own surface.
const SKIN = 0.006;
const ORIGIN = { x: 0, y: 0, z: 0 };

function plane(normal, offset, toViewer) {
  "worklet";
  return { x: normal.x, y: normal.y, z: normal.z, offset: offset - SKIN, approach: dot(normal, toViewer) };
}

function mirroredPlanes(rows, toViewer) {
  "worklet";
  return rows.flatMap((row) =>
    (row[0] === 0 ? [1] : [1, -1]).map((side) => plane({ x: side * row[0], y: row[1], z: row[2] }, row[3], toViewer)),
  );
}

/** A cylinder about `axis`, or a sphere when that is zero. */
function roundSurface(centre, axis, radius, toViewer) {
  "worklet";
  return { centre, axis, radius: radius - SKIN, sight: blend(toViewer, 1, axis, -dot(toViewer, axis)) };
}

function neckSolid(neck, toViewer) {
  "worklet";
  const { top, length, down } = neckAxis(neck);
  const up = scaled(down, -1);
  return {
    planes: [plane(up, dot(up, top), toViewer), plane(down, dot(down, top) + length, toViewer)],
    round: roundSurface(top, down, Math.min(...neck.radii), toViewer),
  };
}

/** The solids of the given steps' guides, prepared for one line of sight. */
export function headSolids(guides, cut, toViewer) {
  "worklet";
  const solids = [];
  for (const { ball, block, neck } of guides) {
    if (ball) {
      solids.push({
        planes: mirroredPlanes([[1, 0, 0, cut]], toViewer),
        round: roundSurface(ORIGIN, ORIGIN, ball, toViewer),
      });
    }
    if (block) solids.push({ planes: mirroredPlanes(block, toViewer) });
    if (neck) solids.push(neckSolid(neck, toViewer));
  }
  return solids;
}

/** Narrows the ray from the point to the viewer down to the stretch inside the solid, and says if any is left. */
function blocksSight({ planes, round }, point) {
  "worklet";
  let enter = 0;
  let leave = Infinity;
  if (round) {
    const offset = blend(point, 1, round.centre, -1);
    const speed = dot(round.sight, round.sight);
    const closest = -dot(offset, round.sight) / speed;
    const outside = dot(offset, offset) - dot(offset, round.axis) ** 2 - round.radius ** 2;
    const halfChordSquared = closest ** 2 - outside / speed;
    if (halfChordSquared <= 0) return false;
    enter = Math.max(0, closest - Math.sqrt(halfChordSquared));
    leave = closest + Math.sqrt(halfChordSquared);
  }
  for (let index = 0; index < planes.length && enter < leave; index += 1) {
    const face = planes[index];
    const room = face.offset - dot(face, point);
    if (face.approach > 0) leave = Math.min(leave, room / face.approach);
    else if (room < 0) enter = Math.max(enter, room / -Math.abs(face.approach));
  }
  return enter < leave;
}

export function isHidden(solids, point) {
  "worklet";
  return solids.some((solid) => blocksSight(solid, point));
}
