import { createSlice } from '@reduxjs/toolkit';
import { EMPTY_PLAN } from './plan.js';

const MAX_UNDO_STEPS = 100;

/** `tourId` is the saved tour that the draft replaces, and `name` is suggested when saving. */
const NO_DRAFT = {
  plan: EMPTY_PLAN,
  tourId: null,
  name: '',
  past: [],
  future: [],
  isDrawingStraight: false,
  isRestored: true,
};

export const plannerSlice = createSlice({
  name: 'planner',
  initialState: { ...NO_DRAFT, isRestored: false },
  reducers: {
    draftRestored: (state, { payload: draft }) => ({ ...NO_DRAFT, ...draft }),
    draftOpened: (state, { payload: draft }) => ({ ...NO_DRAFT, ...draft }),
    draftClosed: () => NO_DRAFT,

    planEdited(state, { payload: plan }) {
      state.past = [...state.past, state.plan].slice(-MAX_UNDO_STEPS);
      state.plan = plan;
      state.future = [];
    },
    undone(state) {
      if (state.past.length === 0) return;
      state.future.push(state.plan);
      state.plan = state.past.pop();
    },
    redone(state) {
      if (state.future.length === 0) return;
      state.past.push(state.plan);
      state.plan = state.future.pop();
    },

    /** Reaches the leg in every step of the history, so undo and redo need no network. */
    legUpdated(state, { payload: update }) {
      for (const plan of [...state.past, state.plan, ...state.future]) {
        const leg = plan.legs.find(({ id }) => id === update.id);
        if (leg) Object.assign(leg, update);
      }
    },

    straightDrawingSwitched(state, { payload: isOn }) {
      state.isDrawingStraight = isOn;
    },
  },
});

export const {
  draftRestored,
  draftOpened,
  draftClosed,
  planEdited,
  undone,
  redone,
  legUpdated,
  straightDrawingSwitched,
} = plannerSlice.actions;

export const selectDraft = state => state.planner;
export const selectPlan = state => state.planner.plan;
export const selectHasDraft = state => state.planner.plan.waypoints.length > 0;
