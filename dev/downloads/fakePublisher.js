import { createHash } from 'node:crypto';
import { catalogueEndpoint } from '@radblatt/shared/api/catalogue.js';
import { packageIndexEndpoint } from '@radblatt/shared/api/packages.js';
import { PACKAGE_FILES, PACKAGE_FORMAT_VERSION } from '@radblatt/shared/package/packageFormat.js';
import { strToU8, zipSync } from 'fflate';

export const TILE_NAMES = ['13/1/1', '13/1/2', '13/1/3', '13/1/4'];

const stemOf = path => path.match(/([^/]+)\.(json|zip)$/)[1];

/** Four parts of one size. Each has one tile, which names its region and version, and the tables. */
function buildParts({ id, version, bbox }) {
  const { manifest, ...tables } = PACKAGE_FILES;
  const shared = Object.fromEntries([
    [manifest.name, strToU8(manifest.encode({ bbox, drawnBbox: bbox, drawnTiles: [] }))],
    ...Object.values(tables).map(table => [table.name, strToU8(table.encode([]))]),
  ]);
  return TILE_NAMES.map((name, index) => {
    const bytes = zipSync({ ...shared, [name]: strToU8(`${id} ${version}`) }, { level: 0 });
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    return { offset: index * bytes.length, length: bytes.length, sha256, bytes };
  });
}

/** A catalogue and its packages in memory, for tests that steer each part and need no server. */
export function createFakePublisher(firstRegions) {
  const regions = new Map();
  const packages = new Map();
  const toursByRegionId = new Map();

  const publisher = {
    partRequests: [],
    formatVersion: PACKAGE_FORMAT_VERSION,
    /** Runs before each part is sent. It may wait, throw to break off, or give a status to send. */
    beforePart: () => undefined,

    publish(entry, tours = []) {
      const parts = buildParts(entry);
      const region = { ...entry, packageBytes: parts.length * parts[0].length };
      regions.set(region.id, region);
      packages.set(stemOf(region.packageUrl), { region, parts });
      toursByRegionId.set(region.id, tours);
      return region;
    },

    region: regionId => regions.get(regionId),

    serve({ controls }) {
      controls.server.answer(catalogueEndpoint, ({ query }) => ({
        regions: [...regions.values()],
        tours: toursByRegionId.get(query.regionIds) ?? [],
      }));
      controls.server.answer(packageIndexEndpoint, ({ path }) => {
        const { region, parts } = packages.get(stemOf(path));
        return { formatVersion: publisher.formatVersion, packageBytes: region.packageBytes, parts };
      });
      controls.files.answerDownloads(sendPart);
    },
  };

  async function sendPart(url, { headers }) {
    const { region, parts } = packages.get(stemOf(url));
    const index = parts.findIndex(({ offset }) => headers.Range.startsWith(`bytes=${offset}-`));
    const request = { regionId: region.id, index, headers };
    publisher.partRequests.push(request);
    const refusal = await publisher.beforePart(request);
    return refusal
      ? Response.json({}, { status: refusal })
      : new Response(parts[index].bytes, { status: 206 });
  }

  firstRegions.forEach(region => publisher.publish(region));
  return publisher;
}
