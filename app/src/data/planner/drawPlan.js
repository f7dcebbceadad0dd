import { distancesAlongM, pointAlong } from '@radblatt/shared/track/alongTrack.js';
import { snapWaypoints } from './plan.js';

const isSamePlace = (one, other) => one[0] === other[0] && one[1] === other[1];

const withHeight = ([lon, lat, ele = null]) => [lon, lat, ele];

/** A leg's line from its first waypoint on, which a line from elsewhere can miss by a little. */
function trackOfLeg({ track }, from, to) {
  if (!track) return { geometry: [withHeight(from), withHeight(to)], segmentStarts: [0] };
  if (isSamePlace(from, track.geometry[0])) return track;
  return {
    geometry: [withHeight(from), ...track.geometry],
    segmentStarts: track.segmentStarts.map(start => (start === 0 ? 0 : start + 1)),
  };
}

function joinTracks(tracks) {
  const geometry = tracks.length > 0 ? [tracks[0].geometry[0]] : [];
  const segmentStarts = [0];
  const jointIndexes = [0];
  for (const track of tracks) {
    const offset = geometry.length - 1;
    for (const start of track.segmentStarts.slice(1)) segmentStarts.push(offset + start);
    for (const point of track.geometry.slice(1)) geometry.push(point);
    jointIndexes.push(geometry.length - 1);
  }
  return { track: { geometry, segmentStarts }, jointIndexes };
}

/**
 * A plan as it lies on the map: the whole `track`, the `waypoints` with their place on it, and the
 * `legs`, each with a track, a length and a middle.
 */
export function drawPlan(plan) {
  const { waypoints, legs } = snapWaypoints(plan);
  const legTracks = legs.map((leg, index) =>
    trackOfLeg(leg, waypoints[index].position, waypoints[index + 1].position),
  );
  const { track, jointIndexes } = joinTracks(legTracks);
  const distancesM = distancesAlongM(track);
  const alongM = jointIndexes.map(pointIndex => distancesM[pointIndex] ?? 0);

  return {
    track,
    waypoints: waypoints.map((waypoint, index) => ({
      ...waypoint,
      pointIndex: jointIndexes[index],
      alongM: alongM[index],
    })),
    legs: legs.map((leg, index) => ({
      ...leg,
      track: legTracks[index],
      startM: alongM[index],
      lengthM: alongM[index + 1] - alongM[index],
      middle: pointAlong(track.geometry, distancesM, (alongM[index] + alongM[index + 1]) / 2),
    })),
  };
}
