import { isAnyOf } from '@reduxjs/toolkit';
import { rideAdvanced, rideBegan, rideEnded, selectRide } from './rideSlice.js';
import { beginRide } from './rideThunks.js';

const STORAGE_KEY = 'ride';
const SAVE_EVERY_M = 100;

/** Stores the ride as it goes, so that it is there again after a restart. */
export const keepRide =
  () =>
  (dispatch, getState, { device, listen }) => {
    let savedAlongM = 0;
    listen({
      matcher: isAnyOf(rideBegan, rideAdvanced),
      async effect(action) {
        const { stage, progress } = selectRide(getState());
        const hasMoved = Math.abs(progress.alongM - savedAlongM) >= SAVE_EVERY_M;
        if (!hasMoved && !rideBegan.match(action)) return;
        savedAlongM = progress.alongM;
        await device.keyValue.write(STORAGE_KEY, { stage, alongM: savedAlongM });
      },
    });
    listen({ actionCreator: rideEnded, effect: () => device.keyValue.remove(STORAGE_KEY) });
  };

export const resumeRide =
  () =>
  async (dispatch, getState, { device }) => {
    const saved = await device.keyValue.read(STORAGE_KEY);
    if (saved) await dispatch(beginRide(saved.stage, saved.alongM));
  };
