import { packageIndexEndpoint, receiptHeaders } from '@radblatt/shared/api/packages.js';
import { PACKAGE_FORMAT_VERSION } from '@radblatt/shared/package/packageFormat.js';
import { selectEntitlementFor } from '../entitlements/entitlementsSlice.js';
import { mapFolder, mapsDir } from '../regions/mapFolders.js';
import { measureStorage } from '../regions/storageSlice.js';
import { saveDownloadStatement } from './downloadRepository.js';
import { downloadProgressed } from './downloadsSlice.js';
import { DownloadError } from './failures.js';
import { fetchPart } from './fetchPart.js';

/** A package needs room for the part in flight and for its tours, besides itself. */
export const spaceNeededFor = packageBytes => Math.round(packageBytes * 1.1);

function selectProofHeaders(state, region) {
  if (region.freeOffer) return {};
  const entitlement = selectEntitlementFor(state, region);
  if (!entitlement) throw new DownloadError('notEntitled');
  return receiptHeaders(entitlement.receipt);
}

async function prepareFolder(files, folder, { region, doneBytes }) {
  // Whatever lies there is half a first part, and perhaps of another version.
  if (doneBytes === 0) await files.remove(folder);

  const { freeBytes } = await files.storage();
  if (freeBytes < spaceNeededFor(region.packageBytes) - doneBytes) {
    throw new DownloadError('noSpace');
  }
  await files.makeDir(mapsDir(files), { isBackedUp: false });
  await files.makeDir(folder);
}

/** Fills a download's folder with the parts that it lacks, and records each as it is done. */
export const fetchPackage =
  (download, signal) =>
  async (dispatch, getState, { api, database, device: { files } }) => {
    const { region } = download;
    const folder = mapFolder(files, download.folderName);
    await prepareFolder(files, folder, download);

    const { formatVersion, packageBytes, parts } = await api.call(packageIndexEndpoint, {
      params: { regionId: region.id, version: region.version },
      headers: selectProofHeaders(getState(), region),
      signal,
    });
    if (formatVersion !== PACKAGE_FORMAT_VERSION) throw new DownloadError('appTooOld');

    const url = api.urlOf(region.packageUrl);
    for (const part of parts.filter(({ offset }) => offset >= download.doneBytes)) {
      const headers = selectProofHeaders(getState(), region);
      await fetchPart(files, { url, headers, packageBytes, part, folder, signal });
      if (signal.aborted) return;

      const doneBytes = part === parts.at(-1) ? packageBytes : part.offset + part.length;
      dispatch(downloadProgressed({ regionId: region.id, doneBytes }));
      dispatch(measureStorage());
      await database.batch([saveDownloadStatement({ ...download, doneBytes })]);
    }
  };
