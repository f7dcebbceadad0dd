/**
 * An itinerary is how the rider means to ride a tour: `{tourId, isReversed, lengthM, sketch,
 * nights, updatedAt}`. The nights are measured in the riding direction, on the line that had this
 * length and sketch.
 */

const toItinerary = row => ({
  tourId: row.tour_id,
  isReversed: Boolean(row.is_reversed),
  lengthM: row.length_m,
  sketch: JSON.parse(row.sketch),
  nights: JSON.parse(row.nights),
  updatedAt: row.updated_at,
});

export async function listItineraries(database) {
  return (await database.all('SELECT * FROM itineraries')).map(toItinerary);
}

export const saveItineraryStatement = ({
  tourId,
  isReversed,
  lengthM,
  sketch,
  nights,
  updatedAt,
}) => [
  `INSERT OR REPLACE INTO itineraries (tour_id, is_reversed, length_m, sketch, nights, updated_at)
   VALUES (?, ?, ?, ?, ?, ?)`,
  [tourId, Number(isReversed), lengthM, JSON.stringify(sketch), JSON.stringify(nights), updatedAt],
];
