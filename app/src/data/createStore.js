import { configureStore } from '@reduxjs/toolkit';
import { companionReducers } from './companion/index.js';
import { highlightsReducers } from './highlights/index.js';
import { mapReducers } from './map/index.js';
import { plannerReducers } from './planner/index.js';
import { positionReducers } from './position/index.js';
import { recordingReducers } from './recording/index.js';
import { regionsReducers } from './regions/index.js';
import { settingsSlice } from './settings/settingsSlice.js';
import { systemSlice } from './system/systemSlice.js';
import { toastSlice } from './toasts/toastSlice.js';
import { toursReducers } from './tours/index.js';

export function createStore(services, listeners) {
  return configureStore({
    reducer: {
      settings: settingsSlice.reducer,
      system: systemSlice.reducer,
      toast: toastSlice.reducer,
      ...regionsReducers,
      ...toursReducers,
      ...highlightsReducers,
      ...mapReducers,
      ...plannerReducers,
      ...positionReducers,
      ...recordingReducers,
      ...companionReducers,
    },
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        // Both checks walk every line in the state on each GPS fix.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
