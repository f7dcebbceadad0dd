import { ERROR_CODES } from '@radblatt/shared/api/errorCodes.js';
import { Refusal } from '../../services/Refusal.js';
import { ContentError } from '../ContentError.js';

/** The track through a tour's stops, or null if one of them lies outside the imported data. */
export async function routeThroughStops(routeService, { file, stops }) {
  let geometry = [];
  for (let index = 1; index < stops.length; index++) {
    const [from, to] = [stops[index - 1], stops[index]];
    try {
      const leg = await routeService.findRoute(from.position, to.position);
      // A leg starts on the very point where the one before it ends.
      geometry = geometry.slice(0, -1).concat(leg.geometry);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.code === ERROR_CODES.OUTSIDE_MAP) return null;
      const message = `${file}: no route from ${from.name} to ${to.name}. ${error.message}`;
      throw new ContentError(message, { cause: error });
    }
  }
  return { geometry, segmentStarts: [0] };
}
