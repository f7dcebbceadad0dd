import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { askForLocation } from '../position/locationAccess.js';
import { fixReceived, selectPosition } from '../position/positionSlice.js';
import { toastShown } from '../toasts/toastSlice.js';
import { addWaypoint } from './editPlan.js';
import { draftClosed, draftOpened } from './plannerSlice.js';

const QUICK_FIX_MS = 1000;
const SLOW_FIX_MS = 15_000;

export const ownPositionRequested = createAction('planner/ownPositionRequested');

/** The listener that adds a waypoint where the rider is. A first fix can take a while. */
export const addOwnPosition = {
  matcher: isAnyOf(ownPositionRequested, draftOpened, draftClosed),
  async effect(action, { dispatch, getState, condition, cancelActiveListeners }) {
    const hasFixWithin = ms => selectPosition(getState()) || condition(fixReceived.match, ms);

    // A fix that was meant for one draft must not land in the next.
    cancelActiveListeners();
    if (!ownPositionRequested.match(action)) return;

    if (!(await dispatch(askForLocation()))) return;
    if (!(await hasFixWithin(QUICK_FIX_MS))) dispatch(toastShown({ textKey: 'planner.locating' }));

    if (await hasFixWithin(SLOW_FIX_MS)) {
      await dispatch(addWaypoint({ position: selectPosition(getState()) }));
    } else {
      dispatch(toastShown({ textKey: 'planner.noFix', tone: 'warning' }));
    }
  },
};
