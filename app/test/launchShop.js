import { createFakePublisher, TILE_NAMES } from '../../dev/downloads/fakePublisher.js';
import { untilQueueRests, untilState } from '../../dev/downloads/untilState.js';
import { selectIsCatalogueLoading } from '../src/data/catalogue/catalogueSlice.js';
import { downloadRegions } from '../src/data/downloads/downloadThunks.js';
import { selectInstall } from '../src/data/regions/installsSlice.js';
import { mapsDir } from '../src/data/regions/mapFolders.js';
import { selectRegionsById, selectUsableRegionIds } from '../src/data/regions/regionSelectors.js';
import { selectRegionStatus } from '../src/data/regions/storeSelectors.js';
import { launchApp } from './launchApp.js';
import { regionOf } from './regions.js';

const REGIONS = [
  regionOf({ id: 'kempten', name: 'Kempten' }),
  regionOf({ id: 'ries', name: 'Ries' }),
  regionOf({ id: 'allgaeu', name: 'Allgäu', productId: 'region.allgaeu' }),
  regionOf({ id: 'utrecht', name: 'Utrecht', country: 'NL', productId: 'region.utrecht' }),
];

async function asShop(app, publisher) {
  await untilState(app, state => !selectIsCatalogueLoading(state));
  const { files } = app.services.device;
  const { dispatch, getState } = app.store;
  const statusOf = id => selectRegionStatus(getState(), selectRegionsById(getState())[id]);
  const queue = (...ids) => dispatch(downloadRegions(ids.map(publisher.region)));

  return {
    ...app,
    publisher,
    dispatch,
    statusOf,
    queue,
    download: (...ids) => queue(...ids).then(() => untilQueueRests(app)),
    untilState: (id, state) => untilState(app, () => statusOf(id).state === state),
    usableIds: () => selectUsableRegionIds(getState()),
    mapFolders: () => files.list(mapsDir(files)),
    relaunch: async () => asShop(await app.relaunch(), publisher),

    tilesOf(id) {
      const { folder } = selectInstall(getState(), id);
      return Promise.all(TILE_NAMES.map(name => files.readText(`${folder}/${name}`)));
    },

    /** Resolves, with a function that lets it go on, when a download reaches the part `index`. */
    holdAtPart: index =>
      new Promise(onHold => {
        publisher.beforePart = request => {
          if (request.index !== index) return undefined;
          publisher.beforePart = () => undefined;
          return new Promise(release => onHold(() => release()));
        };
      }),
  };
}

/** The app with a catalogue in reach. Kempten and Ries are free; Allgäu and Utrecht are not. */
export async function launchShop({ regions = REGIONS, ...options } = {}) {
  const publisher = createFakePublisher(regions);
  return asShop(await launchApp({ prepare: publisher.serve, ...options }), publisher);
}
