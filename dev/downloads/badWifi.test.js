// The app's real runtime downloads from the real server, through a proxy that misbehaves.
import { createRuntime } from '@radblatt/app/src/createRuntime.js';
import { buyProduct } from '@radblatt/app/src/data/billing/billingThunks.js';
import {
  selectCatalogueFailure,
  selectIsCatalogueLoading,
} from '@radblatt/app/src/data/catalogue/catalogueSlice.js';
import { refreshCatalogue } from '@radblatt/app/src/data/catalogue/catalogueThunks.js';
import {
  cancelDownloads,
  downloadRegions,
} from '@radblatt/app/src/data/downloads/downloadThunks.js';
import { mapsDir } from '@radblatt/app/src/data/regions/mapFolders.js';
import {
  selectRegionsById,
  selectUsableRegions,
} from '@radblatt/app/src/data/regions/regionSelectors.js';
import { selectRegionStatus } from '@radblatt/app/src/data/regions/storeSelectors.js';
import { createDevice } from '@radblatt/app/src/device/createDevice.js';
import { startTestServer } from '@radblatt/server/test/testServer.js';
import { unzipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { fakeReceiptReaders } from '../server/fakeReceiptReaders.js';
import { createStandIns } from '../standIns/createStandIns.js';
import { startMisbehavingProxy } from './misbehavingProxy.js';
import { untilQueueRests, untilState } from './untilState.js';

let server;
let regionCount = 0;

beforeAll(async () => {
  server = await startTestServer({ receiptReaders: fakeReceiptReaders });
});
afterAll(() => server.close());

async function launch(options) {
  const { libraries, controls, disk } = await createStandIns(options);
  const runtime = createRuntime(createDevice(libraries));
  onTestFinished(runtime.stop);
  await runtime.start();
  await untilState(runtime, state => !selectIsCatalogueLoading(state));
  return { ...runtime, controls, relaunch: () => launch({ ...options, disk }) };
}

async function download(app, region) {
  await app.store.dispatch(downloadRegions([region]));
  await untilQueueRests(app);
}

/** A phone that has a region's first version, and knows of its second. */
async function phoneWithUpdateOnOffer(os) {
  const proxy = await startMisbehavingProxy(server.url);
  onTestFinished(proxy.close);
  const id = `de-region-${++regionCount}`;
  const old = await server.publish({ id });
  const app = await launch({ os, serverUrl: proxy.url });
  await download(app, old);
  const update = await server.publish({ id });
  await app.store.dispatch(refreshCatalogue());
  return { app, proxy, old, update };
}

const at70Percent = region => request =>
  Number(request.headers.range?.match(/\d+/)) > region.packageBytes * 0.7;
const atCatalogue = request => request.url.startsWith('/catalogue');

function statusOf({ store }, { id }) {
  return selectRegionStatus(store.getState(), selectRegionsById(store.getState())[id]);
}

const asText = ([name, bytes]) => [name, Buffer.from(bytes).toString('base64')];

async function publishedFiles(region) {
  const response = await fetch(server.url + region.packageUrl);
  const entries = Object.entries(unzipSync(new Uint8Array(await response.arrayBuffer())));
  const parts = entries.filter(([name]) => name.endsWith('.zip'));
  return Object.fromEntries(
    parts.flatMap(([, part]) => Object.entries(unzipSync(part))).map(asText),
  );
}

function filesOnMap({ store, controls }) {
  const [{ folder }] = selectUsableRegions(store.getState());
  const read = path => [path.slice(folder.length + 1), controls.files.read(path)];
  return Object.fromEntries(controls.files.paths(folder).map(read).map(asText));
}

const mapFolders = ({ services: { device } }) => device.files.list(mapsDir(device.files));
const repeatCount = ({ partRequests }) => partRequests.length - new Set(partRequests).size;

const FAULTS = [
  { fault: 'a cut', behaviour: 'cut', title: 'No connection to the server' },
  {
    fault: 'a stall',
    behaviour: 'stall',
    spoil: files => files.timeOutAfter(50),
    mend: files => files.timeOutAfter(null),
    title: 'No connection to the server',
  },
  { fault: 'a corrupt part', behaviour: 'corrupt', title: 'Part of the map arrived damaged' },
  {
    fault: 'a 200 in reply to a range',
    behaviour: 'ignoreRange',
    title: 'This network blocks resumable downloads',
  },
  {
    fault: 'a captive portal',
    behaviour: 'signInPage',
    title: 'This network wants you to sign in',
  },
  {
    fault: 'a captive portal that answers 404',
    behaviour: 'signInPageAs404',
    title: 'This network wants you to sign in',
  },
  {
    fault: 'a full disk',
    spoil: files => files.setFreeBytes(100),
    mend: files => files.setFreeBytes(1e9),
    title: 'Not enough space',
  },
];

describe.each(['android', 'ios'])('on %s', os => {
  describe.each(FAULTS)('after $fault at 70% of an update', ({ behaviour, spoil, mend, title }) => {
    async function failedUpdate() {
      const phone = await phoneWithUpdateOnOffer(os);
      const { app, proxy, update } = phone;
      const before = () => spoil?.(app.controls.files);
      proxy.misbehaveOnce({ when: at70Percent(update), before, behaviour });
      await download(app, update);
      mend?.(app.controls.files);
      return phone;
    }

    test('the message names the cause', async () => {
      const { app, update } = await failedUpdate();
      const { failure } = statusOf(app, update);
      expect(app.services.i18n.t(`store.failures.${failure}.title`)).toBe(title);
    });

    test('the old map still works', async () => {
      const { app, old } = await failedUpdate();
      expect(filesOnMap(app)).toEqual(await publishedFiles(old));
    });

    test('the part in flight is gone, and cancelling removes the rest', async () => {
      const { app, update } = await failedUpdate();
      expect(app.controls.files.paths().filter(path => path.endsWith('.zip'))).toEqual([]);
      await app.store.dispatch(cancelDownloads([update.id]));
      expect(await mapFolders(app)).toHaveLength(1);
    });

    test('a retry completes the map and fetches only one part twice', async () => {
      const { app, proxy, update } = await failedUpdate();
      await download(app, update);
      expect(filesOnMap(app)).toEqual(await publishedFiles(update));
      expect(repeatCount(proxy)).toBe(1);
    });
  });

  test('a bought region is served against the receipt of this platform', async () => {
    const region = await server.publish({ id: `de-paid-${os}`, freeOffer: false });
    const app = await launch({ os, serverUrl: server.url });
    await app.store.dispatch(buyProduct(region.productId));
    await download(app, region);
    expect(statusOf(app, region)).toMatchObject({ access: 'owned', state: 'downloaded' });
  });
});

test('1.1 times its size is room enough to install a package', async () => {
  const region = await server.publish({ id: 'de-tight-fit' });
  const app = await launch({ os: 'android', serverUrl: server.url });
  app.controls.files.setFreeBytes(Math.ceil(region.packageBytes * 1.1));
  await download(app, region);
  expect(statusOf(app, region).state).toBe('downloaded');
});

describe('after the app is killed while unpacking an update', () => {
  async function killedPhone() {
    const phone = await phoneWithUpdateOnOffer('android');
    const death = phone.app.controls.files.dieWhileUnzipping(5);
    await phone.app.store.dispatch(downloadRegions([phone.update]));
    await death;
    phone.app.stop();
    return phone;
  }

  test('the old map works offline', async () => {
    const { app, old } = await killedPhone();
    app.controls.network.setOnline(false);
    expect(filesOnMap(await app.relaunch())).toEqual(await publishedFiles(old));
  });

  test('the next launch completes the map and fetches only one part twice', async () => {
    const { app: killed, proxy, update } = await killedPhone();
    const app = await killed.relaunch();
    await untilQueueRests(app);
    expect(filesOnMap(app)).toEqual(await publishedFiles(update));
    expect(repeatCount(proxy)).toBe(1);
  });

  test('nothing but the new map is left in the end', async () => {
    const app = await (await killedPhone()).app.relaunch();
    await untilQueueRests(app);
    await expect.poll(() => mapFolders(app), { timeout: 20_000 }).toHaveLength(1);
  });
});

describe('with a captive portal in place of the catalogue', () => {
  test('the saved catalogue stays, and the cause is known', async () => {
    const { app, proxy, update } = await phoneWithUpdateOnOffer('android');
    proxy.misbehaveOnce({ when: atCatalogue, behaviour: 'signInPage' });
    await app.store.dispatch(refreshCatalogue());
    expect(selectRegionsById(app.store.getState())[update.id]).toEqual(update);
    expect(selectCatalogueFailure(app.store.getState())).toBe('signInPage');
  });

  test('an update is not finished without its tours, and a retry fetches no part again', async () => {
    const { app, proxy, old, update } = await phoneWithUpdateOnOffer('android');
    proxy.misbehaveOnce({ when: atCatalogue, behaviour: 'signInPage' });
    await download(app, update);
    expect(filesOnMap(app)).toEqual(await publishedFiles(old));
    await download(app, update);
    expect([statusOf(app, update).state, repeatCount(proxy)]).toEqual(['downloaded', 0]);
  });
});

describe('with new versions published in mid-download', () => {
  async function overtakenBy(versionCount) {
    const phone = await phoneWithUpdateOnOffer('android');
    const { app, proxy, update } = phone;
    async function before() {
      for (let count = 0; count < versionCount; count++) {
        phone.newest = await server.publish({ id: update.id });
      }
    }
    proxy.misbehaveOnce({ when: at70Percent(update), before });
    await download(app, update);
    return phone;
  }

  test('the download finishes unmixed, and the next version is offered', async () => {
    const { app, update } = await overtakenBy(1);
    expect(filesOnMap(app)).toEqual(await publishedFiles(update));
    expect(statusOf(app, update).state).toBe('updateAvailable');
  });

  test('a version that the server has dropped fails as superseded', async () => {
    const { app, update } = await overtakenBy(2);
    expect(statusOf(app, update)).toMatchObject({ failure: 'superseded', isInstalled: true });
  });

  test('a retry then installs the newest version, unmixed', async () => {
    const { app, update, newest } = await overtakenBy(2);
    await download(app, update);
    expect(filesOnMap(app)).toEqual(await publishedFiles(newest));
  });
});
