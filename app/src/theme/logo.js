export const LOGO_SIZE = 100;

/** A wheel (Rad) drawn as a leaf (Blatt): the rim ends in a tip, and the spokes are its veins. */
export const LOGO_STROKES = [
  { name: 'rim', width: 8, path: 'M92 8V50A42 42 0 1 1 50 8Z' },
  { name: 'stalk', width: 8, path: 'M20 80L8 92' },
  { name: 'spokes', width: 3.5, path: 'M20 80L91 9M50 8V92M8 50H92M21 21L79 79' },
  { name: 'hub', width: 9, path: 'M50 46A4 4 0 0 1 50 54A4 4 0 0 1 50 46Z' },
];
