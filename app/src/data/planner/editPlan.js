import { MAX_WAYPOINTS } from '@radblatt/shared/limits.js';
import { toastShown } from '../toasts/toastSlice.js';
import { appendWaypoint } from './edits.js';
import { snapWaypoints } from './plan.js';
import { planEdited, selectDraft, selectPlan } from './plannerSlice.js';
import { routeLegs } from './routeLegs.js';

/** Applies one of the edits as one step of undo, and has its new legs routed. */
export const editPlan = edit => async (dispatch, getState) => {
  const oldPlan = snapWaypoints(selectPlan(getState()));
  const plan = edit(oldPlan);
  if (plan.waypoints.length > MAX_WAYPOINTS) {
    dispatch(toastShown({ textKey: 'planner.full', values: { max: MAX_WAYPOINTS } }));
    return;
  }
  dispatch(planEdited(plan));
  const oldLegIds = oldPlan.legs.map(leg => leg.id);
  await dispatch(routeLegs(leg => leg.mode === 'routing' && !oldLegIds.includes(leg.id)));
};

/** Adds `{position, name}` to the end of the plan. */
export const addWaypoint = place => (dispatch, getState) => {
  const isStraight = selectDraft(getState()).isDrawingStraight;
  return dispatch(editPlan(appendWaypoint(place, { isStraight })));
};
