import { smoothHeights } from '@radblatt/routing/route/smoothHeights.js';
import { distancesAlongM } from '@radblatt/shared/track/alongTrack.js';

/** The terrain knows the valley under a bridge and the hill over a tunnel, not the way itself. */
function levelSpans(points, heightsM, distancesM) {
  const levelled = [...heightsM];
  let from = 0;
  for (let to = 1; to < points.length; to += 1) {
    if (points[to].isSpan || heightsM[to] === null) continue;
    const slope = (heightsM[to] - heightsM[from]) / (distancesM[to] - distancesM[from]);
    for (let index = from + 1; index < to && heightsM[from] !== null; index += 1) {
      levelled[index] = heightsM[from] + slope * (distancesM[index] - distancesM[from]);
    }
    from = to;
  }
  return levelled;
}

/** Turns points `{position, isSpan}` into [lon, lat, ele], with heights from the terrain. */
export function addHeights(points, terrain) {
  const geometry = points.map(point => point.position);
  const distancesM = [...distancesAlongM({ geometry, segmentStarts: [0] })];
  const groundM = geometry.map(([lon, lat]) => terrain.heightAt(lon, lat));
  return smoothHeights(levelSpans(points, groundM, distancesM), distancesM).map(
    (heightM, index) => [
      ...geometry[index],
      heightM === null ? null : Math.round(heightM * 10) / 10,
    ],
  );
}
