// A file name holds 255 bytes, and a letter can take four.
const MAX_LETTERS = 60;

/** A name that every file system, and a file URL, takes as it is. */
export function gpxFileName(tourName) {
  const words = tourName.normalize().match(/[\p{L}\p{N}]+/gu) ?? ['Tour'];
  return `${[...words.join('-')].slice(0, MAX_LETTERS).join('')}.gpx`;
}
