import { distancesAlongM, pointAlong } from '../track/alongTrack.js';

/** A track that can be addressed by distance: `alongM` is metres from its start, gaps left out. */
export function createCourse(track) {
  const distancesM = distancesAlongM(track);
  return {
    track,
    distancesM,
    lengthM: distancesM[distancesM.length - 1],
    pointAt: alongM => pointAlong(track.geometry, distancesM, alongM),
  };
}
