/** Applied in this order: crop (in fractions of the original), clockwise rotation, mirror, tone, pencil. */
export const DEFAULT_EDIT = {
  pencil: false,
  brightness: 0,
  contrast: 0,
  detail: 50,
  crop: { x: 0, y: 0, w: 1, h: 1 },
  rotation: 0,
  mirrored: false,
  lineStyle: "sketch",
  strength: 50,
  shading: "none",
};
