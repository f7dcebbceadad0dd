import { backupSlice } from '../backup/backupSlice.js';
import { fixReceived } from '../position/positionSlice.js';
import { startUpChanged } from '../system/systemSlice.js';
import { selectToursRevision } from '../tours/toursSlice.js';
import { alertOffLine } from './alertOffLine.js';
import { itinerariesSlice, itinerariesStored, loadItineraries } from './itinerariesSlice.js';
import { keepRide, resumeRide } from './keepRide.js';
import { rideSlice } from './rideSlice.js';
import { catchUpWithTour, followFix } from './rideThunks.js';

export const companionReducers = {
  backup: backupSlice.reducer,
  itineraries: itinerariesSlice.reducer,
  ride: rideSlice.reducer,
};

export const startCompanion =
  () =>
  async (dispatch, getState, { listen }) => {
    await dispatch(loadItineraries());
    dispatch(keepRide());
    dispatch(alertOffLine());
    listen({ actionCreator: fixReceived, effect: ({ payload }) => dispatch(followFix(payload)) });
    listen({
      predicate: (action, state, before) =>
        selectToursRevision(state) !== selectToursRevision(before) ||
        itinerariesStored.match(action),
      effect: () => dispatch(catchUpWithTour()),
    });
    // The first screen does not wait for the line of a ride that was under way.
    listen({
      predicate: action => startUpChanged.match(action) && action.payload.status === 'ready',
      effect: () => dispatch(resumeRide()),
    });
  };
