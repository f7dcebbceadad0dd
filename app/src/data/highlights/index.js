import { highlightsSlice } from './highlightsSlice.js';

export const highlightsReducers = { highlights: highlightsSlice.reducer };
