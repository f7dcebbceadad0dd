import { startCompanion } from './companion/index.js';
import { startMap } from './map/index.js';
import { startPlanner } from './planner/index.js';
import { startPosition } from './position/index.js';
import { startRecording } from './recording/index.js';
import { startRegions } from './regions/index.js';
import { startSettings } from './settings/settingsSlice.js';
import { startSystem } from './system/systemSlice.js';
import { startTours } from './tours/index.js';

/** Loads what the first screen needs. No step reads a tour's line or waits for the network. */
export const startApp =
  () =>
  async (dispatch, getState, { database }) => {
    await dispatch(startSettings());
    dispatch(startSystem());
    await database.open();
    await dispatch(startRegions());
    await dispatch(startTours());
    await dispatch(startMap());
    await dispatch(startPlanner());
    await dispatch(startPosition());
    await dispatch(startRecording());
    await dispatch(startCompanion());
  };
