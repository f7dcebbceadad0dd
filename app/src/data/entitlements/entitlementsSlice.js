import { createSlice } from '@reduxjs/toolkit';
import { entitlementFor, lastDayStart, runningSubscription } from './entitlementRules.js';

export const entitlementsSlice = createSlice({
  name: 'entitlements',
  // Selectors cannot read the clock, so `now` is moved on whenever that could change an answer.
  initialState: { held: [], now: 0 },
  reducers: {
    entitlementsChanged: (state, { payload: { held, now } }) => ({ held, now }),
    clockRead(state, { payload }) {
      state.now = payload;
    },
  },
});

export const { entitlementsChanged, clockRead } = entitlementsSlice.actions;

export const selectEntitlements = state => state.entitlements.held;
export const selectNow = state => state.entitlements.now;

export const selectEntitlementFor = (state, region) =>
  entitlementFor(region, selectEntitlements(state), selectNow(state));

export const selectSubscription = state =>
  runningSubscription(selectEntitlements(state), selectNow(state));

/** The subscription, once its period has less than a day left. */
export function selectEndingSubscription(state) {
  const subscription = selectSubscription(state);
  return subscription && lastDayStart(subscription) <= selectNow(state) ? subscription : null;
}
