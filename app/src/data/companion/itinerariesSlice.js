import { createSlice } from '@reduxjs/toolkit';
import { toastShown } from '../toasts/toastSlice.js';
import { listItineraries, saveItineraryStatement } from './itineraryRepository.js';

export const itinerariesSlice = createSlice({
  name: 'itineraries',
  initialState: {},
  reducers: {
    itinerariesStored(state, { payload: itineraries }) {
      for (const itinerary of itineraries) state[itinerary.tourId] = itinerary;
    },
  },
});

export const { itinerariesStored } = itinerariesSlice.actions;

export const selectStoredItinerary = (state, tourId) => state.itineraries[tourId];

export const loadItineraries =
  () =>
  async (dispatch, getState, { database }) => {
    dispatch(itinerariesStored(await listItineraries(database)));
  };

export const saveItinerary =
  itinerary =>
  async (dispatch, getState, { database }) => {
    const stamped = { ...itinerary, updatedAt: Date.now() };
    try {
      await database.batch([saveItineraryStatement(stamped)]);
      dispatch(itinerariesStored([stamped]));
    } catch {
      dispatch(toastShown({ textKey: 'common.saveFailed', tone: 'danger' }));
    }
  };
