export const LONGEST_TITLE = 60;

/** Counts characters rather than UTF-16 units, so that an emoji is one. */
export const isValidTitle = (title) => title.trim() !== "" && [...title].length <= LONGEST_TITLE;
