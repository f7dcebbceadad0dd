import { reverseTrack } from '@radblatt/shared/touring/reverseTrack.js';
import { useMemo } from 'react';
import { useItinerary } from '../../data/companion/useItinerary.js';

/** The tour and its track in the direction that the rider has chosen. */
export function useAsRidden(tour, track) {
  const { isReversed } = useItinerary(tour);
  const riddenTrack = useMemo(
    () => (isReversed ? reverseTrack(track) : track),
    [isReversed, track],
  );
  const climbs = isReversed && { ascentM: tour.descentM, descentM: tour.ascentM };
  return { tour: { ...tour, ...climbs }, track: riddenTrack };
}
