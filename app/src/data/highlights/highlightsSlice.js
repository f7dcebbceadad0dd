import { createSlice } from '@reduxjs/toolkit';

// Highlights live in SQLite. Whatever shows them reads again when the revision changes.
export const highlightsSlice = createSlice({
  name: 'highlights',
  initialState: { revision: 0 },
  reducers: {
    highlightsChanged(state) {
      state.revision += 1;
    },
  },
  selectors: {
    selectHighlightsRevision: state => state.revision,
  },
});

export const { highlightsChanged } = highlightsSlice.actions;
export const { selectHighlightsRevision } = highlightsSlice.selectors;
