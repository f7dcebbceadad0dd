import { distancesAlongM, pointAlong } from './alongTrack.js';

/** The geometry with each run of unknown heights bridged, where its segment has one on both sides. */
function withBridgedHeights({ geometry, segmentStarts }, distancesM) {
  const afterGap = new Set(segmentStarts);
  const bridged = geometry.slice();
  let lastKnown = null;
  geometry.forEach((point, index) => {
    if (afterGap.has(index)) lastKnown = null;
    if (!Number.isFinite(point[2])) return;
    for (let unknown = (lastKnown ?? index) + 1; unknown < index; unknown++) {
      const [lon, lat] = geometry[unknown];
      const fromM = geometry[lastKnown][2];
      const runM = distancesM[index] - distancesM[lastKnown];
      const share = runM && (distancesM[unknown] - distancesM[lastKnown]) / runM;
      bridged[unknown] = [lon, lat, fromM + (point[2] - fromM) * share];
    }
    lastKnown = index;
  });
  return bridged;
}

/** `sampleCount` evenly spaced `{alongM, point}`, from the track's start to its end. */
export function profileOf(track, sampleCount) {
  if (track.geometry.length === 0) return [];
  const distancesM = distancesAlongM(track);
  const geometry = withBridgedHeights(track, distancesM);
  const lengthM = distancesM[distancesM.length - 1];
  return Array.from({ length: sampleCount }, (_, index) => {
    const alongM = lengthM * (index / (sampleCount - 1));
    return { alongM, point: pointAlong(geometry, distancesM, alongM) };
  });
}
