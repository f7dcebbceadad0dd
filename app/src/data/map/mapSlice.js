import { createSlice } from '@reduxjs/toolkit';

/**
 * The Map tab. `lastView` is where it last stood, `target` is what it has been asked to show next,
 * and `markedPlace` is a search result that carries a pin.
 */
export const mapSlice = createSlice({
  name: 'map',
  initialState: { lastView: null, target: null, markedPlace: null },
  reducers: {
    viewChanged(state, { payload: view }) {
      state.lastView = view;
    },
    targetRequested(state, { payload: { label, ...target } }) {
      state.target = target;
      state.markedPlace = label ? { name: label, position: target.position } : null;
    },
    targetShown(state) {
      state.target = null;
    },
    placeUnmarked(state) {
      state.markedPlace = null;
    },
  },
  selectors: {
    selectLastView: state => state.lastView,
    selectTarget: state => state.target,
    selectMarkedPlace: state => state.markedPlace,
  },
});

export const { viewChanged, targetRequested, targetShown, placeUnmarked } = mapSlice.actions;
export const { selectLastView, selectTarget, selectMarkedPlace } = mapSlice.selectors;
