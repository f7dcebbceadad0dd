import { billingSlice } from '../billing/billingSlice.js';
import { checkPurchases } from '../billing/billingThunks.js';
import { catalogueSlice } from '../catalogue/catalogueSlice.js';
import { refreshCatalogue } from '../catalogue/catalogueThunks.js';
import { downloadsSlice } from '../downloads/downloadsSlice.js';
import { startQueue } from '../downloads/startQueue.js';
import {
  clockRead,
  entitlementsSlice,
  selectSubscription,
} from '../entitlements/entitlementsSlice.js';
import { startEntitlements } from '../entitlements/entitlementThunks.js';
import { installsSlice } from './installsSlice.js';
import { isBackInReach } from './isBackInReach.js';
import { loadSavedRegions } from './loadSavedRegions.js';
import { refreshTours } from './refreshTours.js';
import { storageSlice } from './storageSlice.js';

export const regionsReducers = {
  billing: billingSlice.reducer,
  catalogue: catalogueSlice.reducer,
  downloads: downloadsSlice.reducer,
  entitlements: entitlementsSlice.reducer,
  installs: installsSlice.reducer,
  storage: storageSlice.reducer,
};

const catchUp = () => async dispatch => {
  dispatch(checkPurchases());
  await dispatch(refreshCatalogue());
  await dispatch(refreshTours());
};

// Play does not announce a renewal, so the store is asked as the period runs out.
const isEndOfPeriod = (action, state, before) =>
  clockRead.match(action) && selectSubscription(before) !== null && !selectSubscription(state);

export const startRegions =
  () =>
  async (dispatch, getState, { device, listen, onStop }) => {
    await Promise.all([dispatch(startEntitlements()), dispatch(loadSavedRegions())]);

    onStop(device.billing.watch(() => dispatch(checkPurchases())));
    listen({ predicate: isEndOfPeriod, effect: () => dispatch(checkPurchases()) });
    listen({ predicate: isBackInReach, effect: () => dispatch(catchUp()) });
    dispatch(catchUp());
    dispatch(startQueue());
  };
