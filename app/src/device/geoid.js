import table from './geoidTable.json' with { type: 'json' };

function valueBetween(valueAt, place) {
  const before = valueAt(Math.floor(place));
  return before + (valueAt(Math.ceil(place)) - before) * (place % 1);
}

/** How far sea level lies above the GPS ellipsoid, from a coarse grid of the EGM96 model. */
export function geoidHeightM([lon, lat]) {
  const heightInRow = row =>
    valueBetween(column => table.heightsM[row][column], (lon + 180) / table.stepDeg);
  return valueBetween(heightInRow, (lat + 90) / table.stepDeg);
}
