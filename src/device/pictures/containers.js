// Decoders fill in what is missing from a cut-off file without a word, so each container is walked to its end.
// Whatever follows that end, such as a motion photo's video, is ignored. Reading past the file throws a RangeError.

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const textAt = (bytes, offset, length = 4) => String.fromCharCode(...bytes.subarray(offset, offset + length));

const JPEG = { marker: 0xff, startOfScan: 0xda, endOfImage: 0xd9 };

function readJpeg(bytes) {
  const view = viewOf(bytes);
  // Skipping whole segments passes over the EXIF thumbnail, which has an end marker of its own.
  let scan = 2;
  while (view.getUint8(scan) !== JPEG.marker || bytes[scan + 1] !== JPEG.startOfScan) {
    const startsSegment = bytes[scan] === JPEG.marker && bytes[scan + 1] !== JPEG.marker && bytes[scan + 1] !== 0;
    scan += startsSegment ? 2 + view.getUint16(scan + 2) : 1;
  }
  // Coded data never holds the end marker, and from the back it is found at once.
  let end = bytes.lastIndexOf(JPEG.endOfImage);
  while (end > scan && bytes[end - 1] !== JPEG.marker) end = bytes.lastIndexOf(JPEG.endOfImage, end - 1);
  return { isCutOff: end <= scan, mayBeTransparent: false };
}

const PNG = { colourTypeOffset: 25, alphaBit: 4 };

function readPng(bytes) {
  const view = viewOf(bytes);
  let mayBeTransparent = Boolean(bytes[PNG.colourTypeOffset] & PNG.alphaBit);
  let isAnimated = false;
  for (let chunk = 8; textAt(bytes, chunk + 4) !== "IEND"; chunk += 12 + view.getUint32(chunk)) {
    // Apple's CgBI chunk comes before the header, and such files always have alpha.
    mayBeTransparent ||= ["tRNS", "CgBI"].includes(textAt(bytes, chunk + 4));
    isAnimated ||= textAt(bytes, chunk + 4) === "acTL";
  }
  return { mayBeTransparent, isAnimated, isLossless: true };
}

const GIF = { frame: 0x2c, extension: 0x21 };
const gifPaletteLength = (flags) => (flags & 0x80 ? 6 << (flags & 7) : 0);

function readGif(bytes) {
  const view = viewOf(bytes);
  let hasFrame = false;
  let offset = 13 + gifPaletteLength(bytes[10]);
  // Some encoders leave out the closing byte, so a file may end after any whole block.
  while (bytes[offset] === GIF.frame || bytes[offset] === GIF.extension) {
    const isFrame = bytes[offset] === GIF.frame;
    hasFrame ||= isFrame;
    offset += isFrame ? 11 + gifPaletteLength(bytes[offset + 9]) : 2;
    while (view.getUint8(offset) > 0) offset += 1 + bytes[offset];
    offset += 1;
  }
  return { isCutOff: !hasFrame, isAnimated: true };
}

const WEBP = { alphaBit: 0x10, animationBit: 0x02 };

function readWebp(bytes) {
  const kind = textAt(bytes, 12);
  const alphaFlags = { VP8X: bytes[20] & (WEBP.alphaBit | WEBP.animationBit), VP8L: bytes[24] & WEBP.alphaBit };
  return {
    isCutOff: 8 + viewOf(bytes).getUint32(4, true) > bytes.length,
    mayBeTransparent: Boolean(alphaFlags[kind]),
    isAnimated: kind === "VP8X" && Boolean(bytes[20] & WEBP.animationBit),
    isLossless: kind === "VP8L",
  };
}

function readBmp(bytes) {
  const view = viewOf(bytes);
  const bitsPerPixel = view.getUint16(28, true);
  // Some writers count a few bytes of padding that they never write.
  return {
    isCutOff: view.getUint32(2, true) > bytes.length + 16,
    mayBeTransparent: bitsPerPixel === 32,
    isLossless: true,
  };
}

const HEIF_ALPHA_PLANE = /auxiliary:alpha|hevc:2015:auxid:1/;

function readHeif(bytes) {
  const view = viewOf(bytes);
  const ends = {};
  let mayBeTransparent = false;
  for (let box = 0, size; box + 8 <= bytes.length; box += Math.max(size, 8)) {
    size = view.getUint32(box) || bytes.length - box;
    if (size === 1) size = view.getUint32(box + 8) * 2 ** 32 + view.getUint32(box + 12);
    const type = textAt(bytes, box + 4);
    ends[type] = box + size;
    if (type === "meta") {
      const description = new TextDecoder().decode(bytes.subarray(box, box + size));
      mayBeTransparent = HEIF_ALPHA_PLANE.test(description);
      // A small picture may lie within its description, and have no data box.
      if (description.includes("idat")) ends.mdat ??= box + size;
    }
  }
  return { isCutOff: !(ends.meta <= bytes.length && ends.mdat <= bytes.length), mayBeTransparent };
}

export const CONTAINER_READERS = {
  JPG: readJpeg,
  PNG: readPng,
  GIF: readGif,
  WEBP: readWebp,
  BMP: readBmp,
  HEIC: readHeif,
  AVIF: readHeif,
};
