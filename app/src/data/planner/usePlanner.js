import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { measureTrack } from '@radblatt/shared/track/measureTrack.js';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useLoaded } from '../useLoaded.js';
import { ownPositionRequested } from './addOwnPosition.js';
import { restoreDraft, saveDraft } from './draftThunks.js';
import { drawPlan } from './drawPlan.js';
import { addWaypoint, editPlan } from './editPlan.js';
import * as edits from './edits.js';
import {
  draftClosed,
  redone,
  selectDraft,
  selectPlan,
  straightDrawingSwitched,
  undone,
} from './plannerSlice.js';
import { retryUnroutedLegs } from './routeLegs.js';
import { sumUpLegs } from './sumUpLegs.js';

// Only the latest result is kept: the default would hold a drawing for every step of undo.
const selectDrawnPlan = createSelector(
  [selectPlan],
  plan => {
    const { track, waypoints, legs } = drawPlan(plan);
    return { track, waypoints, legs, figures: measureTrack(track), summary: sumUpLegs(legs) };
  },
  { memoize: lruMemoize },
);

/** Reads the stored draft, and gives `{status, reload}`. */
export function useRestoredDraft() {
  const dispatch = useDispatch();
  return useLoaded(useCallback(() => dispatch(restoreDraft()), [dispatch]));
}

/** The draft as the planner shows it. */
export function usePlan() {
  const { past, future, name, tourId, isDrawingStraight } = useSelector(selectDraft);
  return {
    ...useSelector(selectDrawnPlan),
    name,
    isEditing: tourId !== null,
    isDrawingStraight,
    canUndo: past.length > 0,
    canRedo: future.length > 0,
  };
}

export function usePlanActions() {
  const dispatch = useDispatch();
  const apply = edit => void dispatch(editPlan(edit));

  return {
    add: place => void dispatch(addWaypoint(place)),
    addOwnPosition: () => dispatch(ownPositionRequested()),
    move: (index, position) => apply(edits.moveWaypoint(index, position)),
    remove: index => apply(edits.removeWaypoint(index)),
    insert: (legIndex, position) => apply(edits.insertWaypoint(legIndex, position)),
    split: (legIndex, position) => apply(edits.splitLeg(legIndex, position)),
    straighten: legIndex => apply(edits.redrawLeg(legIndex, { isStraight: true })),
    route: legIndex => apply(edits.redrawLeg(legIndex, { isStraight: false })),
    reverse: () => apply(edits.reversePlan),
    retry: () => void dispatch(retryUnroutedLegs()),
    drawStraight: isOn => dispatch(straightDrawingSwitched(isOn)),
    undo: () => dispatch(undone()),
    redo: () => dispatch(redone()),
    discard: () => dispatch(draftClosed()),
    save: name => dispatch(saveDraft(name)),
  };
}
