import { mapSlice, viewChanged } from './mapSlice.js';

const LAST_VIEW_KEY = 'lastMapView';

export const mapReducers = { map: mapSlice.reducer };

export const startMap =
  () =>
  async (dispatch, getState, { device, listen }) => {
    dispatch(viewChanged(await device.keyValue.read(LAST_VIEW_KEY)));
    listen({
      actionCreator: viewChanged,
      effect: ({ payload: view }) => device.keyValue.write(LAST_VIEW_KEY, view),
    });
  };
