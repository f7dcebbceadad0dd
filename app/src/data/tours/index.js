import { selectShownTourId, tourShown, toursSlice } from './toursSlice.js';

const SHOWN_TOUR_KEY = 'shownTourId';

export const toursReducers = { tours: toursSlice.reducer };

/** A rider follows the shown tour for days, so it outlives a relaunch. */
export const startTours =
  () =>
  async (dispatch, getState, { device, listen }) => {
    const shownTourId = await device.keyValue.read(SHOWN_TOUR_KEY);
    if (shownTourId) dispatch(tourShown(shownTourId));

    listen({
      predicate: (_, state, before) => selectShownTourId(state) !== selectShownTourId(before),
      effect: () => device.keyValue.write(SHOWN_TOUR_KEY, selectShownTourId(getState())),
    });
  };
