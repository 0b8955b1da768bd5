import { Buffer } from "node:buffer";
import * as fc from "fast-check";
import { PNG } from "pngjs";
import { paintPicture } from "../../../test/doubles/shared/nativeImage";
import { inspectPicture } from "./inspectPicture";

const join = (...parts) => Uint8Array.from(Buffer.concat(parts.map((part) => Buffer.from(part, "latin1"))));
const uint32 = (value) => [24, 16, 8, 0].map((shift) => (value >> shift) & 0xff);
const box = (type, ...content) => join(uint32(8 + join(...content).length), type, ...content);

const SIZE = { width: 40, height: 30 };
const busy = (alpha) => (x, y) => [(x * 37) % 256, (y * 91) % 256, (x * y) % 256, alpha];
const jpeg = paintPicture({ ...SIZE, format: "jpeg" }, busy(255));
const webp = (alpha) => paintPicture({ ...SIZE, format: "webp" }, busy(alpha));
const png = (colorType) => Uint8Array.from(PNG.sync.write(new PNG({ ...SIZE }), { colorType }));
const gif = join(
  "GIF89a",
  [40, 0, 30, 0, 0x80, 0, 0],
  [0, 0, 0, 255, 255, 255],
  ",",
  [0, 0, 0, 0, 1, 0, 1, 0, 0],
  [2, 2, 0x44, 1, 0],
);

function heif(brand, ...properties) {
  const size = box("ispe", uint32(0), uint32(40), uint32(30));
  const description = box("meta", uint32(0), box("iprp", box("ipco", size, ...properties)));
  return join(box("ftyp", brand, uint32(0)), description, box("mdat", new Uint8Array(400)));
}

const FILES = { JPG: jpeg, PNG: png(2), WEBP: webp(255), GIF: gif, HEIC: heif("heix"), AVIF: heif("avif") };

describe.each(Object.entries(FILES))("a %s file", (format, bytes) => {
  test("gives its format and size", () => {
    expect(inspectPicture(bytes)).toMatchObject({ format, ...SIZE, isCutOff: false });
  });

  test("may be followed by anything, such as a motion photo's video", () => {
    fc.assert(
      fc.property(fc.uint8Array({ minLength: 1, maxLength: 200 }), (tail) => {
        const closingByte = format === "GIF" ? ";" : "";
        expect(inspectPicture(join(bytes, closingByte, tail)).isCutOff).toBe(false);
      }),
    );
  });

  test("is cut off, or no longer recognised, wherever it ends early", () => {
    // A PNG's last four bytes are only the checksum of its end marker.
    const needed = bytes.length - (format === "PNG" ? 4 : 0);
    const lengthsThatPass = Array.from({ length: needed }, (_, length) => length).filter((length) => {
      const facts = inspectPicture(bytes.slice(0, length));
      return facts.format && !facts.isCutOff;
    });
    expect(lengthsThatPass).toEqual([]);
  });
});

test("the end of a JPEG's thumbnail is not taken for the end of the picture", () => {
  const segment = join([0xff, 0xed], uint32(jpeg.length + 2).slice(2), jpeg);
  const withThumbnail = join(jpeg.slice(0, 2), segment, jpeg.slice(2));
  expect(inspectPicture(withThumbnail).isCutOff).toBe(false);
  expect(inspectPicture(withThumbnail.slice(0, -20)).isCutOff).toBe(true);
});

test.each([
  ["a JPEG", jpeg, false],
  ["an RGB PNG", png(2), false],
  ["an RGBA PNG", png(6), true],
  ["a grey PNG with alpha", png(4), true],
  [
    "a PNG with a transparent colour",
    join(png(2).slice(0, 33), uint32(6), "tRNS", new Uint8Array(10), png(2).slice(33)),
    true,
  ],
  ["an opaque WebP", webp(255), false],
  ["a WebP with alpha", webp(128), true],
  ["a GIF", gif, true],
  ["a HEIC photo", heif("heic"), false],
  ["a HEIC photo with a depth map", heif("heic", box("auxC", "urn:mpeg:hevc:2015:auxid:2")), false],
  ["a HEIC with alpha", heif("heic", box("auxC", "urn:mpeg:hevc:2015:auxid:1")), true],
  ["an AVIF with alpha", heif("avif", box("auxC", "urn:mpeg:mpegB:cicp:systems:auxiliary:alpha")), true],
  ["an unknown file", join("not a picture"), true],
])("whether %s may be transparent", (_, bytes, expected) => {
  expect(inspectPicture(bytes)).toMatchObject({ mayBeTransparent: expected, isCutOff: false });
});

test("damage anywhere neither throws nor hangs", () => {
  const damages = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 12 });
  fc.assert(
    fc.property(fc.constantFrom(...Object.values(FILES)), damages, (whole, changes) => {
      const bytes = whole.slice();
      changes.forEach(([offset, value]) => (bytes[offset % Math.min(bytes.length, 200)] = value));
      expect(typeof inspectPicture(bytes).isCutOff).toBe("boolean");
    }),
    { numRuns: 2000 },
  );
});
