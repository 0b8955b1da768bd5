// The whole numbers that a control may set and a stored record may hold.
export const RANGES = {
  percent: { min: 0, max: 100 },
  tone: { min: -100, max: 100 },
  step: { min: 1, max: 6 },
  yaw: { min: 0, max: 359 },
  pitch: { min: -60, max: 60 },
  gridCells: { min: 2, max: 12 },
  timelapseInterval: { min: 1, max: 10 },
};
