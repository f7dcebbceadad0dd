import { selectPublishedRegions } from '../catalogue/catalogueSlice.js';
import { selectDownload, selectDownloads } from '../downloads/downloadsSlice.js';
import { selectEntitlementFor } from '../entitlements/entitlementsSlice.js';
import { selectInstall } from './installsSlice.js';
import { selectInstalledRegions } from './regionSelectors.js';
import { regionStatus } from './regionStatus.js';

const FETCHING_ACTIONS = ['download', 'update', 'retry'];

export const totalPackageBytes = regions =>
  regions.reduce((sum, region) => sum + region.packageBytes, 0);

export const selectRegionStatus = (state, region) =>
  regionStatus({
    region,
    entitlement: selectEntitlementFor(state, region),
    install: selectInstall(state, region.id),
    download: selectDownload(state, region.id),
  });

/** What "Download all" would queue. */
export const selectRegionsToFetch = state =>
  selectPublishedRegions(state).filter(region =>
    FETCHING_ACTIONS.includes(selectRegionStatus(state, region).action),
  );

export const selectMapBytes = state =>
  totalPackageBytes(selectInstalledRegions(state)) +
  selectDownloads(state).reduce((sum, download) => sum + download.doneBytes, 0);
