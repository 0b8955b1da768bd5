// What tells the two heads apart. Units are facial thirds from the ball's centre: x sideways, y up, z forwards.

export const PROPORTIONS = {
  man: {
    jawAngle: [1.02, -1.5, 0.16],
    chinCorner: [0.38, -2, 1.34],
    hasRoundJaw: false,
    cheekbone: [1.04, -0.68, 1.03],
    cheekHollow: [0.8, -1.27, 1.2],
    nose: { ridge: 0.075, wing: 0.26, tipY: -0.85, tipZ: 1.88 },
    eye: { opening: 0.068, slant: 0, lash: 0 },
    eyebrow: { lift: -0.03, arch: 0.06, thickness: 0.09 },
    mouth: { halfWidth: 0.43, line: -1.35, upperLip: 0.075, pout: 1.59 },
    ear: { top: 0, depth: 0.56, flare: 0.22 },
    neck: { top: [-1.08, -0.06], base: [-2.52, -0.44], radii: [0.92, 0.88, 0.855, 0.84, 0.835, 0.835, 0.84] },
  },
  woman: {
    jawAngle: [0.92, -1.42, 0.26],
    chinCorner: [0.24, -1.98, 1.34],
    hasRoundJaw: true,
    cheekbone: [1.03, -0.7, 1.04],
    cheekHollow: [0.76, -1.28, 1.19],
    nose: { ridge: 0.05, wing: 0.2, tipY: -0.83, tipZ: 1.78 },
    eye: { opening: 0.092, slant: 0.03, lash: 0.09 },
    eyebrow: { lift: 0.03, arch: 0.11, thickness: 0.045 },
    mouth: { halfWidth: 0.35, line: -1.32, upperLip: 0.115, pout: 1.61 },
    ear: { top: -0.06, depth: 0.48, flare: 0.15 },
    neck: { top: [-1.12, -0.02], base: [-2.6, -0.42], radii: [0.75, 0.69, 0.655, 0.635, 0.625, 0.625, 0.63] },
  },
};
