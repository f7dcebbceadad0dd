import { offsetPosition } from '../../geo/distance.js';
import { trackFromSegments } from '../../track/segments.js';

const ORIGIN = [10.3, 47.7];

/** The position so many metres east and north of where all test tracks begin. */
export const at = (eastM, northM = 0) => offsetPosition(ORIGIN, eastM, northM);

/** Points about `spacingM` apart through corners `[eastM, northM, heightM]`. */
export function lineThrough(corners, spacingM = 20) {
  const toPoint = ([eastM, northM, heightM = null]) => [...at(eastM, northM), heightM];
  const legs = corners.slice(1).map((to, index) => {
    const from = corners[index];
    const count = Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / spacingM);
    return Array.from({ length: count }, (_, step) =>
      toPoint(from.map((start, axis) => start + ((to[axis] - start) * (step + 1)) / count)),
    );
  });
  return [toPoint(corners[0]), ...legs.flat()];
}

export const trackThrough = (...corners) => trackFromSegments([lineThrough(corners)]);

/** One track from several, with a gap between each and the next. */
export const withGaps = (...tracks) => trackFromSegments(tracks.map(track => track.geometry));

export function placeAt(type, eastM, northM = 0) {
  const [lon, lat] = at(eastM, northM);
  return { type, name: `${type} at ${eastM}`, lon, lat };
}

export const stopAt = (type, alongM, offM = 0) => ({ place: placeAt(type, alongM), alongM, offM });

/** Matches a number within `toleranceM` of `metres`. */
export const about = (metres, toleranceM = 15) => ({
  asymmetricMatch: actual => Math.abs(actual - metres) <= toleranceM,
  toString: () => `about ${metres}`,
  metres,
});
