import { createSelector } from '@reduxjs/toolkit';
import { selectPublishedRegions } from '../catalogue/catalogueSlice.js';
import {
  selectDownload,
  selectDownloads,
  selectDownloadsById,
} from '../downloads/downloadsSlice.js';
import { entitlementFor } from '../entitlements/entitlementRules.js';
import {
  selectEntitlementFor,
  selectEntitlements,
  selectNow,
} from '../entitlements/entitlementsSlice.js';
import { selectInstall, selectInstallsById } from './installsSlice.js';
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
export const selectRegionsToFetch = createSelector(
  [selectPublishedRegions, selectEntitlements, selectNow, selectInstallsById, selectDownloadsById],
  (regions, held, now, installs, downloads) =>
    regions.filter(region => {
      const { action } = regionStatus({
        region,
        entitlement: entitlementFor(region, held, now),
        install: installs[region.id],
        download: downloads[region.id],
      });
      return FETCHING_ACTIONS.includes(action);
    }),
);

export const selectMapBytes = state =>
  totalPackageBytes(selectInstalledRegions(state)) +
  selectDownloads(state).reduce((sum, download) => sum + download.doneBytes, 0);
