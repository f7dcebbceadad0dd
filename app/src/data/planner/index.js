import { addOwnPosition } from './addOwnPosition.js';
import { keepDraftStored } from './keepDraftStored.js';
import { plannerSlice } from './plannerSlice.js';

export const plannerReducers = { planner: plannerSlice.reducer };

export const startPlanner =
  () =>
  (dispatch, getState, { listen }) => {
    dispatch(keepDraftStored());
    listen(addOwnPosition);
  };
