// A map update changes a signposted route by a few metres. Its days are still good then.
const MAX_LENGTH_CHANGE_M = 500;

/** The stored itinerary as far as it fits the tour today. An edited line loses its nights. */
export function fitItinerary(stored, { tourId, lengthM }) {
  const isSameLine = stored && Math.abs(stored.lengthM - lengthM) <= MAX_LENGTH_CHANGE_M;
  return {
    tourId,
    lengthM,
    isReversed: stored?.isReversed ?? false,
    nights: isSameLine ? stored.nights : [],
  };
}

/** The same nights in the same places, ridden the other way. */
export function turnRound(itinerary) {
  const nights = itinerary.nights.map(night => ({
    ...night,
    alongM: itinerary.lengthM - night.alongM,
  }));
  return { ...itinerary, isReversed: !itinerary.isReversed, nights: nights.reverse() };
}
