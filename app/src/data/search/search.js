import { searchEndpoint } from '@radblatt/shared/api/search.js';
import { foldName } from '@radblatt/shared/names/foldName.js';
import { createNameMatcher } from '@radblatt/shared/names/matchName.js';
import { RequestFailure } from '../api/RequestFailure.js';
import { selectUsableRegions } from '../regions/regionSelectors.js';
import { selectIsOnline } from '../system/systemSlice.js';
import { rankNames } from './rankNames.js';
import { searchRegions } from './searchRegions.js';

/** The server's places, or null if it cannot give them. */
async function searchServer(api, { query, origin, signal }) {
  // To about 100 m: enough to rank by, and no more than the server has to know.
  const [lon, lat] = origin.map(degrees => Number(degrees.toFixed(3)));
  try {
    return await api.call(searchEndpoint, { query: { q: query, lat, lon }, signal });
  } catch (error) {
    if (error instanceof RequestFailure) return null;
    throw error;
  }
}

/** The server's order stands. What is on the device leads only where it matches better. */
function mergeWithPlaces(localResults, places, query) {
  const bestMatch = Math.max(
    0,
    ...places.map(place => foldName(place.name)).map(createNameMatcher(query)),
  );
  const isLeading = result =>
    result.match > bestMatch || (result.type === 'highlight' && result.match === bestMatch);
  return [
    ...localResults.filter(isLeading),
    ...places,
    ...localResults.filter(result => !isLeading(result)),
  ];
}

/**
 * Finds `query` among the local names and the server's places or, when the server gives none, the
 * places of the downloaded regions. Distances are from `origin`.
 */
export const search =
  ({ localNames, ...request }) =>
  async (_dispatch, getState, { api, device }) => {
    const places = selectIsOnline(getState()) ? await searchServer(api, request) : null;
    const localResults = rankNames(localNames, request);
    if (places)
      return { isOffline: false, results: mergeWithPlaces(localResults, places, request.query) };

    const regions = selectUsableRegions(getState());
    const results = await searchRegions(device.files, regions, { ...request, localResults });
    return { isOffline: true, results };
  };
