const UNTITLED = "timelapse";
// At four bytes each, these and the extension fit the 255 bytes that file systems allow.
const MAX_CHARACTERS = 60;

// With any other ASCII character in its name, Android's gallery does not recognise the file as a video.
const UNSAFE_ASCII = /[^\w().\-\u00a0-\u{10ffff}]/gu;
const DIRECTION_MARKS_AND_HALF_EMOJI = /[\u200e\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;
const DOTS_AND_SPACES_AT_THE_ENDS = /^[.\s]+|[.\s]+$/g;

/** A file name that is safe on every platform and still reads like the title. */
export function videoFileName(title) {
  const safe = title
    .replaceAll("'", "’")
    .replace(DIRECTION_MARKS_AND_HALF_EMOJI, "")
    .replace(UNSAFE_ASCII, " ")
    .replace(/\s+/g, " ");
  const name = [...safe].slice(0, MAX_CHARACTERS).join("").replace(DOTS_AND_SPACES_AT_THE_ENDS, "");
  return `${name || UNTITLED}.mp4`;
}
