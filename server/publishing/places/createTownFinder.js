import { growBbox } from '@radblatt/shared/geo/bbox.js';
import { distanceM } from '@radblatt/shared/geo/distance.js';
import Flatbush from 'flatbush';

const SEARCH_RADII_M = [12_000, 40_000];
const LOCATED_BY_A_TOWN = new Set(['city', 'town', 'village']);

/** About how far a settlement's streets reach: 0.8 km for 700 people, 4 km for 70,000. */
const reachM = settlement => 400 + 14 * Math.sqrt(settlement.population);

/**
 * A function from a place `{type, population, lon, lat}` to the settlement that best says where it
 * is, or null. A street gets the village or town that it lies in; these get a larger town nearby.
 */
export function createTownFinder(settlements) {
  if (settlements.length === 0) return () => null;

  const index = new Flatbush(settlements.length);
  for (const { lon, lat } of settlements) index.add(lon, lat);
  index.finish();

  function findBest({ lon, lat }, radiusM, isEligible) {
    let best = { settlement: null, remoteness: Infinity };
    for (const found of index.search(...growBbox([lon, lat, lon, lat], radiusM))) {
      const settlement = settlements[found];
      const remoteness =
        distanceM([lon, lat], [settlement.lon, settlement.lat]) / reachM(settlement);
      if (remoteness < best.remoteness && isEligible(settlement)) best = { settlement, remoteness };
    }
    return best.settlement;
  }

  return place => {
    const isEligible = settlement =>
      !LOCATED_BY_A_TOWN.has(place.type) ||
      (settlement.type !== 'village' && settlement.population > place.population);
    const [nearM, farM] = SEARCH_RADII_M;
    return findBest(place, nearM, isEligible) ?? findBest(place, farM, isEligible);
  };
}
