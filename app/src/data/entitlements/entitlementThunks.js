import { isAnyOf } from '@reduxjs/toolkit';
import { foregroundChanged } from '../system/systemSlice.js';
import { toastShown } from '../toasts/toastSlice.js';
import { lastDayStart, withFreeRegions } from './entitlementRules.js';
import {
  clockRead,
  entitlementsChanged,
  selectEntitlements,
  selectSubscription,
} from './entitlementsSlice.js';

const STORAGE_KEY = 'entitlements';

// A timer cannot span a year, and does not notice when the phone's clock is corrected.
const LONGEST_WAIT_MS = 60 * 60 * 1000;

/** Applies `change(entitlements, now)` and saves the result. */
export const changeEntitlements =
  change =>
  async (dispatch, getState, { device }) => {
    const now = Date.now();
    const before = selectEntitlements(getState());
    const held = change(before, now);
    if (held === before) return;

    dispatch(entitlementsChanged({ held, now }));
    try {
      await device.keyValue.write(STORAGE_KEY, held);
    } catch {
      dispatch(toastShown({ textKey: 'store.toasts.entitlementsNotSaved', tone: 'danger' }));
    }
  };

export const getFreeRegions = regions => {
  const regionIds = regions.filter(region => region.freeOffer).map(region => region.id);
  return changeEntitlements((held, now) => withFreeRegions(held, regionIds, now));
};

/** Reads the clock at the start of the subscription's last day, and at its very end. */
const followClock =
  () =>
  (dispatch, getState, { listen, onStop }) => {
    let timer;

    function readClock() {
      clearTimeout(timer);
      const now = Date.now();
      dispatch(clockRead(now));
      const subscription = selectSubscription(getState());
      if (!subscription) return;
      const nextAt = [lastDayStart(subscription), subscription.expiresAt].find(time => time > now);
      timer = setTimeout(readClock, Math.min(nextAt - now, LONGEST_WAIT_MS));
    }

    listen({ matcher: isAnyOf(entitlementsChanged, foregroundChanged), effect: readClock });
    onStop(() => clearTimeout(timer));
  };

export const startEntitlements =
  () =>
  async (dispatch, getState, { device }) => {
    const held = (await device.keyValue.read(STORAGE_KEY)) ?? [];
    dispatch(followClock());
    dispatch(entitlementsChanged({ held, now: Date.now() }));
  };
