// Each kind of curve comes from a crest map of its own, at 1 / `factor` of the preview's size.
// - A curve starts on a crest of `leastSeed` and goes on down to `leastHeight`, as bytes of that map.
// - Its salience gains `lengthWeight` times the logarithm of its length over the `usual` one, in points.
// - Kinds of higher `precedence` are drawn sooner, and so are longer curves, up to any `longestRanked`.
// - Two strokes keep their `girth`s apart, and lose salience by `shyness` up to twice as far.
// - A loose end costs `endPrice`, and may be carried `reach` pixels to meet a stroke. A stroke that does not link two
//   others has at least `shortest` points, and one that does a quarter of that.
// - A contour has a `width` and `slack` for each point. The other kinds have one for all.

export const CONTOUR = {
  factor: 1,
  leastSeed: 25,
  leastHeight: 11,
  lengthWeight: 0.35,
  usual: 28,
  precedence: 1,
  girth: 3.25,
  shyness: 0.5,
  endPrice: 5,
  reach: 16,
  shortest: 5,
};

export const FINE_CREASE = {
  factor: 1,
  leastSeed: 136,
  leastHeight: 55,
  lengthWeight: 0.55,
  usual: 16,
  precedence: 2.5,
  girth: 1.75,
  shyness: 1.2,
  endPrice: 3.8,
  reach: 5,
  shortest: 4,
  width: 1.9,
  slack: 0.5,
};

export const BROAD_CREASE = {
  factor: 2,
  leastSeed: 132,
  leastHeight: 45,
  lengthWeight: 0.55,
  usual: 35,
  precedence: 1,
  longestRanked: 35,
  girth: 4.5,
  shyness: 1.2,
  endPrice: 5,
  reach: 8,
  shortest: 11,
  width: 1.8,
  slack: 1.5,
};

export const FRINGE = {
  factor: 2,
  leastSeed: 128,
  leastHeight: 60,
  lengthWeight: 0.55,
  usual: 45,
  precedence: 0.01,
  girth: 9,
  shyness: 2,
  endPrice: 16,
  reach: 20,
  shortest: 45,
  width: 1.7,
  slack: 4,
};
