import { distanceM, pointBetween } from '@radblatt/shared/geo/distance.js';
import { describeRoute } from '@radblatt/routing/route/describeRoute.js';

const STEP_COUNT = 50;
const UNMAPPED_WAY = { surface: 'unknown', traffic: 'none', isSigned: false };

const rollingHills = (lon, lat) => 500 + 100 * Math.sin(40 * lon) * Math.cos(60 * lat);

/** Stands in for the route service without geodata: a straight line, evenly sloped. */
export function createStraightLineRouter({ heightAt = rollingHills } = {}) {
  async function findRoute(from, to) {
    const [start, goal] = [from, to].map(position => [...position, heightAt(...position)]);
    return describeRoute({
      geometry: Array.from({ length: STEP_COUNT + 1 }, (_, step) =>
        pointBetween(start, goal, step / STEP_COUNT),
      ),
      sections: [{ wayType: UNMAPPED_WAY, passage: 'ride', lengthM: distanceM(from, to) }],
    });
  }

  return { refresh: async () => {}, findRoute };
}
