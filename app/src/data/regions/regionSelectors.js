import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectPublishedRegions } from '../catalogue/catalogueSlice.js';
import { entitlementFor } from '../entitlements/entitlementRules.js';
import { selectEntitlements, selectNow } from '../entitlements/entitlementsSlice.js';
import { selectInstallsById } from './installsSlice.js';

// A list with the same regions stays the same list, so a check of the store redraws no map.
const KEEP_EQUAL_LIST = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

export const selectInstalledRegions = createSelector([selectInstallsById], installs =>
  Object.values(installs),
);

/** The published regions, and those on the phone that are published no longer. */
export const selectCatalogueRegions = createSelector(
  [selectPublishedRegions, selectInstalledRegions],
  (published, installed) => {
    const publishedIds = new Set(published.map(region => region.id));
    return [...published, ...installed.filter(region => !publishedIds.has(region.id))];
  },
  KEEP_EQUAL_LIST,
);

export const selectRegionsById = createSelector([selectCatalogueRegions], regions =>
  Object.fromEntries(regions.map(region => [region.id, region])),
);

/** The regions that are on the phone and that the rider may use. */
export const selectUsableRegions = createSelector(
  [selectInstalledRegions, selectEntitlements, selectNow],
  (installed, held, now) => installed.filter(region => entitlementFor(region, held, now)),
  KEEP_EQUAL_LIST,
);

export const selectUsableRegionIds = createSelector(
  [selectUsableRegions],
  regions => regions.map(region => region.id),
  KEEP_EQUAL_LIST,
);

/** The regions that stay on the phone, hidden, after their subscription has ended. */
export const selectLapsedRegions = createSelector(
  [selectInstalledRegions, selectUsableRegions],
  (installed, usable) => installed.filter(region => !usable.includes(region)),
  KEEP_EQUAL_LIST,
);
