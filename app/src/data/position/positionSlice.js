import { distanceM } from '@radblatt/shared/geo/distance.js';
import { createSlice } from '@reduxjs/toolkit';
import { headingAfterCompass, headingAfterFix, UNKNOWN_HEADING } from './heading.js';

const ROUGH_POSITION_STEP_M = 100;

const NOWHERE = { fix: null, roughPosition: null, heading: UNKNOWN_HEADING, isFollowing: false };

const givesPosition = access => access === 'precise' || access === 'approximate';

export const positionSlice = createSlice({
  name: 'position',
  initialState: {
    ...NOWHERE,
    // The permission as device/permissions.js names it, or 'switchedOff'.
    access: 'denied',
    isAlwaysAllowed: false,
    isExplainingAccess: false,
  },
  reducers: {
    fixReceived(state, { payload: fix }) {
      state.fix = fix;
      state.heading = headingAfterFix(state.heading, fix);
      const { roughPosition } = state;
      if (!roughPosition || distanceM(roughPosition, fix.position) > ROUGH_POSITION_STEP_M) {
        state.roughPosition = fix.position;
      }
    },
    fixExpired(state) {
      state.fix = null;
      state.roughPosition = null;
    },
    compassRead(state, { payload: compassDeg }) {
      state.heading = headingAfterCompass(state.heading, compassDeg);
    },
    accessChecked(state, { payload: { access, isAlwaysAllowed } }) {
      if (!givesPosition(access)) Object.assign(state, NOWHERE);
      if (access === 'precise') state.isExplainingAccess = false;
      // Android's check calls a blocked permission merely denied.
      if (state.access !== 'blocked' || access !== 'denied') state.access = access;
      state.isAlwaysAllowed = isAlwaysAllowed;
    },
    accessExplanationOpened(state) {
      state.isExplainingAccess = true;
    },
    accessExplanationClosed(state) {
      state.isExplainingAccess = false;
    },
    followStarted(state) {
      state.isFollowing = true;
    },
    followStopped(state) {
      state.isFollowing = false;
    },
  },
});

export const {
  fixReceived,
  fixExpired,
  compassRead,
  accessChecked,
  accessExplanationOpened,
  accessExplanationClosed,
  followStarted,
  followStopped,
} = positionSlice.actions;

export const selectFix = state => state.position.fix;
export const selectPosition = state => state.position.fix?.position ?? null;
export const selectRoughPosition = state => state.position.roughPosition;
export const selectHeadingDeg = state => state.position.heading.deg;
export const selectIsFollowing = state => state.position.isFollowing;
export const selectAccess = state => state.position.access;
export const selectCanLocate = state => givesPosition(state.position.access);
export const selectIsAlwaysAllowed = state => state.position.isAlwaysAllowed;
export const selectIsExplainingAccess = state => state.position.isExplainingAccess;
