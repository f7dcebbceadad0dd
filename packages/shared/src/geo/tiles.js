/** The Web Mercator tile grid: x runs east from 180° W, and y south from the top of the map. */

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Where a position lies on the grid of zoom `z`, as a fractional [x, y]. */
export function tileCoordinates([lon, lat], z) {
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return [(lon / 360 + 0.5) * 2 ** z, (0.5 - mercatorY / (2 * Math.PI)) * 2 ** z];
}

/** The position at these grid coordinates. For whole numbers it is a tile's north-west corner. */
export function tileCorner(x, y, z) {
  const mercatorY = (0.5 - y / 2 ** z) * 2 * Math.PI;
  return [(x / 2 ** z - 0.5) * 360, Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE];
}

export function tileAt(position, z) {
  const [x, y] = tileCoordinates(position, z);
  return { z, x: Math.floor(x), y: Math.floor(y) };
}

export function tileBbox({ z, x, y }) {
  return [...tileCorner(x, y + 1, z), ...tileCorner(x + 1, y, z)];
}

/** The first and last column and row of the tiles that a box reaches into. */
export function tileRange([west, south, east, north], z) {
  const { x: minX, y: minY } = tileAt([west, north], z);
  const [right, bottom] = tileCoordinates([east, south], z);
  return { minX, minY, maxX: Math.ceil(right) - 1, maxY: Math.ceil(bottom) - 1 };
}
