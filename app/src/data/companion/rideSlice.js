import { createSlice } from '@reduxjs/toolkit';

const NO_RIDE = { stage: null, tourName: null, lineIdentity: null, guide: null, progress: null };

export const rideSlice = createSlice({
  name: 'ride',
  initialState: NO_RIDE,
  reducers: {
    rideBegan: (state, { payload }) => payload,
    rideEnded: () => NO_RIDE,
    rideAdvanced(state, { payload }) {
      state.progress = payload;
    },
    riddenTourRenamed(state, { payload }) {
      state.tourName = payload;
    },
  },
});

export const { rideBegan, rideEnded, rideAdvanced, riddenTourRenamed } = rideSlice.actions;

export const selectRide = state => state.ride;
export const selectIsRiding = state => state.ride.stage !== null;
export const selectRideCourse = state => state.ride.guide?.course ?? null;
