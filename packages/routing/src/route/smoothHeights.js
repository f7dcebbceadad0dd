// Terrain heights include trees and roofs, so raw samples along a flat road invent climbs. Two
// moving averages in a row take out bumps of that size and keep hills.
const REACH_M = 150;

/**
 * Smooths terrain heights along a line, given how far along it each one lies. The first and last
 * height stay as they are, so that lines which meet end at the same height; so does any null.
 */
export function smoothHeights(heightsM, distancesM) {
  const smoothed = [];
  while (smoothed.length < heightsM.length) {
    const start = smoothed.length;
    const gap = heightsM.indexOf(null, start);
    const end = gap === -1 ? heightsM.length : gap;
    const alongM = distancesM.slice(start, end);
    const known = heightsM.slice(start, end);
    for (const heightM of average(average(known, alongM), alongM)) smoothed.push(heightM);
    if (gap !== -1) smoothed.push(null);
  }
  return smoothed;
}

/** Averages by distance, not by point. Near the ends the reach shrinks, so a slope stays true. */
function average(heightsM, distancesM) {
  const [startM, endM] = [distancesM[0], distancesM[distancesM.length - 1]];
  const areaBehind = createAreaMeter(heightsM, distancesM);
  const areaAhead = createAreaMeter(heightsM, distancesM);

  return distancesM.map((hereM, index) => {
    const reachM = Math.min(REACH_M, hereM - startM, endM - hereM);
    if (reachM < 1) return heightsM[index];
    return (areaAhead(hereM + reachM) - areaBehind(hereM - reachM)) / (2 * reachM);
  });
}

/** Returns a function that gives the area under the profile up to a distance. It only moves on. */
function createAreaMeter(heightsM, distancesM) {
  let index = 0;
  let areaToIndex = 0;

  function areaFromIndex(lengthM) {
    const share = lengthM / (distancesM[index + 1] - distancesM[index] || 1);
    return lengthM * (heightsM[index] + ((heightsM[index + 1] - heightsM[index]) * share) / 2);
  }

  return function areaUpTo(distanceM) {
    while (index + 2 < distancesM.length && distancesM[index + 1] <= distanceM) {
      areaToIndex += areaFromIndex(distancesM[index + 1] - distancesM[index]);
      index++;
    }
    return areaToIndex + areaFromIndex(distanceM - distancesM[index]);
  };
}
