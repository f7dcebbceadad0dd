import { createSlice } from '@reduxjs/toolkit';

// Tours live in SQLite. Whatever shows them reads again when the revision changes.
export const toursSlice = createSlice({
  name: 'tours',
  initialState: { revision: 0, shownTourId: null },
  reducers: {
    toursChanged(state) {
      state.revision += 1;
    },
    tourDeleted(state, { payload: tourId }) {
      state.revision += 1;
      if (state.shownTourId === tourId) state.shownTourId = null;
    },
    tourShown(state, { payload: tourId }) {
      state.shownTourId = tourId;
    },
    tourHidden(state) {
      state.shownTourId = null;
    },
  },
  selectors: {
    selectToursRevision: state => state.revision,
    selectShownTourId: state => state.shownTourId,
  },
});

export const { toursChanged, tourDeleted, tourShown, tourHidden } = toursSlice.actions;
export const { selectToursRevision, selectShownTourId } = toursSlice.selectors;
