import { Buffer } from "node:buffer";
import * as fc from "fast-check";
import { videoFileName } from "./videoFileName";

test.each([
  ["Cat (2)", "Cat (2).mp4"],
  ["../x", "x.mp4"],
  ["<b>bold</b>", "b bold b.mp4"],
  ["{{a}}", "a.mp4"],
  ["Mum's garden, 1/2", "Mum’s garden 1 2.mp4"],
  ["猫のスケッチ", "猫のスケッチ.mp4"],
  ["बिल्ली 👩‍🎨", "बिल्ली 👩‍🎨.mp4"],
  ["a\u202egpj.exe", "agpj.exe.mp4"],
  ["...", "timelapse.mp4"],
  ["half \ud83d", "half.mp4"],
])("%j becomes %j", (title, name) => {
  expect(videoFileName(title)).toBe(name);
});

test("any title gives one visible file name that fits", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary", size: "large" })), (title) => {
      const name = videoFileName(title);
      expect(encodeURIComponent(name)).toMatch(/^[\w\-()%][\w.\-()%]*\.mp4$/);
      expect(name).not.toMatch(/[/\\]/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
  );
});
