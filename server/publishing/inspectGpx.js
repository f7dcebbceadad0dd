import { measureTrack } from '@radblatt/shared/track/measureTrack.js';
import { readGpxFile } from './readGpxFile.js';

/** What the app's reader makes of a GPX file. */
export async function inspectGpx(file) {
  const { name, track } = await readGpxFile(file);
  const { lengthKm, ascentM, descentM } = measureTrack(track);
  return {
    name,
    points: track.geometry.length,
    segments: track.segmentStarts.length,
    lengthKm: Number(lengthKm.toFixed(4)),
    ascentM,
    descentM,
  };
}
