import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { launchShop } from '../../../test/launchShop.js';
import { regionOf } from '../../../test/regions.js';
import { selectInstall } from '../regions/installsSlice.js';
import { deleteRegion } from '../regions/installThunks.js';
import { selectUsableRegions } from '../regions/regionSelectors.js';
import { selectDownload, selectDownloads } from './downloadsSlice.js';
import { cancelDownloads } from './downloadThunks.js';

const IDS = ['a', 'b', 'c'];
const RUNS = { seed: 7, numRuns: 60 };

const nextTurn = () => new Promise(resolve => setImmediate(resolve));

// Each gives the app to go on with, if that is a new one.
const MOVES = {
  download: (shop, id) => void shop.queue(id),
  cancel: (shop, id) => void shop.dispatch(cancelDownloads([id])),
  delete: (shop, id) => void shop.dispatch(deleteRegion(id)),
  publish: ({ publisher }, id) =>
    void publisher.publish(regionOf({ id, version: publisher.region(id).version + 1 })),
  goOffline: shop => shop.controls.network.setOnline(false),
  goOnline: shop => shop.controls.network.setOnline(true),
  kill: shop => shop.relaunch(),
};

const rides = fc.record({
  steps: fc.array(
    fc.record({
      move: fc.constantFrom('download', 'download', 'download', ...Object.keys(MOVES)),
      id: fc.constantFrom(...IDS),
      turnsAfter: fc.nat(12),
    }),
    { minLength: 5, maxLength: 25 },
  ),
  partStatuses: fc.array(fc.constantFrom(206, 206, 206, 206, 200, 404, 500, 503), { minLength: 8 }),
});

function isWhole(shop, { id, version, folder }) {
  const { files } = shop.controls;
  const tiles = files.paths(`${folder}/13`).map(path => String.fromCharCode(...files.read(path)));
  return tiles.length === 4 && tiles.every(tile => tile === `${id} ${version}`);
}

/** Plays the steps against a failing server. `observe` sees the app after every change. */
async function play({ steps, partStatuses }, observe = () => {}) {
  let shop = await launchShop({ regions: IDS.map(id => regionOf({ id })) });
  const watch = watched => watched.store.subscribe(() => observe(watched));
  const { publisher } = shop;
  publisher.beforePart = () => partStatuses[publisher.partRequests.length];
  let stopWatching = watch(shop);

  for (const { move, id, turnsAfter } of steps) {
    shop = (await MOVES[move](shop, id)) ?? shop;
    stopWatching();
    stopWatching = watch(shop);
    for (let turn = 0; turn < turnsAfter; turn++) await nextTurn();
  }
  await nextTurn();
  publisher.beforePart = () => undefined;
  shop.controls.network.setOnline(true);
  return shop;
}

const always = holds => fc.assert(fc.asyncProperty(rides, holds), RUNS);

async function finishAll(shop) {
  const lacking = () =>
    IDS.filter(id => {
      const state = shop.store.getState();
      return selectDownload(state, id) || !selectInstall(state, id);
    });
  // A part that was refused just before the server recovered can cost one more round.
  await shop.download(...lacking());
  await shop.download(...lacking());
}

test('whatever happens, no two downloads run at once', () =>
  always(async ride => {
    let mostRunning = 0;
    const observe = ({ store }) => {
      const running = selectDownloads(store.getState()).filter(
        ({ state }) => state === 'downloading',
      );
      mostRunning = Math.max(mostRunning, running.length);
    };
    await finishAll(await play(ride, observe));
    expect(mostRunning).toBe(1);
  }));

test('whatever happens, a region on the map has every tile of one version', () =>
  always(async ride => {
    const broken = [];
    const observe = shop =>
      broken.push(...selectUsableRegions(shop.store.getState()).filter(one => !isWhole(shop, one)));
    await finishAll(await play(ride, observe));
    expect(broken).toEqual([]);
  }));

test('whatever has happened, every region can be finished, and nothing else is left on disk', () =>
  always(async ride => {
    const shop = await play(ride);
    await finishAll(shop);
    expect([...shop.usableIds()].sort()).toEqual(IDS);
    await waitFor(async () => expect(await shop.mapFolders()).toHaveLength(3), { interval: 1 });
  }));
