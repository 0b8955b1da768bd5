const PORTRAIT = { width: 1200, height: 1697 };
const LANDSCAPE = { width: 1697, height: 1200 };

const figure = (id, size, assetPath, thumbnail) => ({ id, title: `figures.${id}`, assetPath, thumbnail, ...size });

/** From easy to hard. */
export const FIGURES = [
  figure("solids", LANDSCAPE, require("./solids.jpg"), require("./thumbnails/solids.jpg")),
  figure("pear", PORTRAIT, require("./pear.jpg"), require("./thumbnails/pear.jpg")),
  figure("tulip", PORTRAIT, require("./tulip.jpg"), require("./thumbnails/tulip.jpg")),
  figure("teapot", LANDSCAPE, require("./teapot.jpg"), require("./thumbnails/teapot.jpg")),
  figure("house", LANDSCAPE, require("./house.jpg"), require("./thumbnails/house.jpg")),
  figure("bird", LANDSCAPE, require("./bird.jpg"), require("./thumbnails/bird.jpg")),
  figure("cat", PORTRAIT, require("./cat.jpg"), require("./thumbnails/cat.jpg")),
  figure("eye", LANDSCAPE, require("./eye.jpg"), require("./thumbnails/eye.jpg")),
];
