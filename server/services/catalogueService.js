import { hash } from 'node:crypto';
import { endpointPath } from '@radblatt/shared/api/endpoint.js';
import { packageEndpoint } from '@radblatt/shared/api/packages.js';

function toCatalogueRegion(region) {
  const params = { regionId: region.id, version: region.version };
  return { ...region, packageUrl: endpointPath(packageEndpoint, params) };
}

export function createCatalogueService({ catalogueRepository }) {
  // All Germany's tours are too large to hold at once, so the JSON is made a region at a time.
  async function* writeJson(regions, tourRegionIds) {
    yield `{"regions":${JSON.stringify(regions.map(toCatalogueRegion))},"tours":[`;
    let separator = '';
    for (const regionId of tourRegionIds) {
      const tours = await catalogueRepository.listTourTexts(regionId);
      if (tours.length === 0) continue;
      yield separator + tours.join();
      separator = ',';
    }
    yield ']}';
  }

  return {
    /**
     * Every region, with the tours of `regionIds`, or of all regions if it is undefined.
     * `revision` changes whenever the JSON does. No tour is read until `jsonChunks` is.
     */
    async openCatalogue(regionIds) {
      const regions = await catalogueRepository.listRegions();
      const tourRegionIds = regions
        .map(({ id }) => id)
        .filter(id => regionIds?.includes(id) ?? true);
      return {
        revision: hash('sha256', JSON.stringify([regions, tourRegionIds]), 'base64url'),
        jsonChunks: writeJson(regions, tourRegionIds),
      };
    },
  };
}
