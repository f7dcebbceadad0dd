import { packGeometry, unpackGeometry } from '@radblatt/shared/track/packedGeometry.js';

export const POINTS_PER_CHUNK = 5000;

/** The points from `firstIndex` on, with their gaps and times, as the text of one database row. */
export function packChunk(track, firstIndex) {
  const end = firstIndex + POINTS_PER_CHUNK;
  return JSON.stringify({
    ...packGeometry(track.geometry.slice(firstIndex, end)),
    segmentStarts: track.segmentStarts.filter(start => start >= firstIndex && start < end),
    times: track.times?.slice(firstIndex, end) ?? null,
  });
}

export function unpackChunk(text) {
  const chunk = JSON.parse(text);
  return {
    geometry: unpackGeometry(chunk),
    segmentStarts: chunk.segmentStarts,
    times: chunk.times,
  };
}

export function joinChunks(chunks) {
  return {
    geometry: chunks.flatMap(chunk => chunk.geometry),
    segmentStarts: chunks.flatMap(chunk => chunk.segmentStarts),
    times: chunks[0].times && chunks.flatMap(chunk => chunk.times),
  };
}
