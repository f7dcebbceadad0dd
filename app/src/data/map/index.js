import { distanceM } from '@radblatt/shared/geo/distance.js';
import { selectIsFollowing } from '../position/positionSlice.js';
import { mapSlice, viewChanged } from './mapSlice.js';

const LAST_VIEW_KEY = 'lastMapView';
// A map that follows the rider moves all day, and each write costs battery.
const FOLLOWED_VIEW_STEP_M = 200;

const isAlmostSameView = (one, other) =>
  Math.round(one.zoom) === Math.round(other.zoom) &&
  distanceM(one.position, other.position) < FOLLOWED_VIEW_STEP_M;

export const mapReducers = { map: mapSlice.reducer };

export const startMap =
  () =>
  async (dispatch, getState, { device, listen }) => {
    let storedView = await device.keyValue.read(LAST_VIEW_KEY);
    dispatch(viewChanged(storedView));
    listen({
      actionCreator: viewChanged,
      async effect({ payload: view }) {
        const isFollowing = selectIsFollowing(getState());
        if (isFollowing && storedView && isAlmostSameView(storedView, view)) return;
        storedView = view;
        await device.keyValue.write(LAST_VIEW_KEY, view);
      },
    });
  };
