import { growBbox } from '@radblatt/shared/geo/bbox.js';
import { distanceM } from '@radblatt/shared/geo/distance.js';
import Flatbush from 'flatbush';

const NEAR_M = 12_000;
const FAR_M = 40_000;

/** About how far a settlement's streets reach: 0.8 km for 700 people, 4 km for 70,000. */
const reachM = settlement => 400 + 14 * Math.sqrt(settlement.population);

function mayLocate(settlement, place) {
  if (place.type === 'city') return settlement.population > place.population;
  const needsATown = place.type === 'town' || place.type === 'village';
  return !needsATown || (settlement.type !== 'village' && settlement.name !== place.name);
}

/**
 * A function from a place to the settlement that best says where it is, or null. A street gets the
 * village or town that it lies in, and these get a town nearby.
 */
export function createTownFinder(settlements) {
  if (settlements.length === 0) return () => null;

  const index = new Flatbush(settlements.length);
  for (const { lon, lat } of settlements) index.add(lon, lat);
  index.finish();

  function findBest(place, radiusM) {
    const { lon, lat } = place;
    let best = { settlement: null, remoteness: Infinity };
    for (const found of index.search(...growBbox([lon, lat, lon, lat], radiusM))) {
      const settlement = settlements[found];
      const remoteness =
        distanceM([lon, lat], [settlement.lon, settlement.lat]) / reachM(settlement);
      if (remoteness < best.remoteness && mayLocate(settlement, place))
        best = { settlement, remoteness };
    }
    return best.settlement;
  }

  return place => findBest(place, NEAR_M) ?? findBest(place, FAR_M);
}
