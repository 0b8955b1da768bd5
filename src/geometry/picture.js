// A picture is `{ sourceAspect, crop, rotation, mirrored }`. Picture space runs from 0 to 1 over it as it is shown.
import { chain, invert, mapPoints, rotation, scaling, translation } from "./matrix";
import { boundsOf, cornersOf, unitToRect } from "./rect";

function orientation(picture) {
  "worklet";
  const turn = rotation(picture.rotation).map((value) => Math.round(value));
  return chain(translation(-0.5, -0.5), turn, scaling(picture.mirrored ? -1 : 1, 1), translation(0.5, 0.5));
}

/** Width / height of a crop of the picture, once it is turned. */
export function shownAspect(picture, crop) {
  "worklet";
  const aspect = (picture.sourceAspect * crop.w) / crop.h;
  return picture.rotation % 180 === 0 ? aspect : 1 / aspect;
}

/** Where a crop of the source lies on the turned and mirrored whole picture. */
export function sourceToShownRect(picture, crop) {
  "worklet";
  return boundsOf(mapPoints(orientation(picture), cornersOf(crop)));
}

export function shownToSourceRect(picture, rect) {
  "worklet";
  return boundsOf(mapPoints(invert(orientation(picture)), cornersOf(rect)));
}

/** From the picture as it is cropped now to the picture space of another crop. */
export function pictureToCrop(picture, crop) {
  "worklet";
  const toWhole = unitToRect(sourceToShownRect(picture, picture.crop));
  return chain(toWhole, invert(unitToRect(sourceToShownRect(picture, crop))));
}

/** A quarter turn clockwise as the artist sees it. The mirror is applied last, so it reverses the direction. */
export function turnedClockwise({ rotation: degrees, mirrored }) {
  return (degrees + (mirrored ? 270 : 90)) % 360;
}
