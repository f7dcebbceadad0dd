import { changeSettings, selectSettings } from '../settings/settingsSlice.js';
import { toastShown } from '../toasts/toastSlice.js';
import {
  accessChecked,
  accessExplanationOpened,
  followStarted,
  selectAccess,
  selectCanLocate,
} from './positionSlice.js';

const noteAccess =
  permission =>
  async (dispatch, getState, { device }) => {
    const isSwitchedOff = permission !== 'denied' && !(await device.location.isSwitchedOn());
    const isAlwaysAllowed = await device.permissions.checkLocationAlways();
    dispatch(
      accessChecked({ access: isSwitchedOff ? 'switchedOff' : permission, isAlwaysAllowed }),
    );
  };

/** Finds out, without asking the rider, what the system allows now. */
export const checkAccess =
  () =>
  async (dispatch, getState, { device }) => {
    await dispatch(noteAccess(await device.permissions.checkLocation()));
  };

/** Asks for location if need be, and says whether there is any. If not, the rider is told why. */
export const askForLocation =
  ({ isApproximateEnough = false } = {}) =>
  async (dispatch, getState, { device }) => {
    const isEnough = () =>
      isApproximateEnough ? selectCanLocate(getState()) : selectAccess(getState()) === 'precise';

    await dispatch(checkAccess());
    if (!isEnough()) await dispatch(noteAccess(await device.permissions.requestLocation()));
    if (!isEnough()) dispatch(accessExplanationOpened());
    return isEnough();
  };

/** Asks for location while the app is out of sight, and says whether it was given. */
export const askForLocationAlways =
  () =>
  async (dispatch, getState, { device }) => {
    const isAllowed = await device.permissions.requestLocationAlways();
    await dispatch(checkAccess());
    return isAllowed;
  };

export const openLocationSettings =
  () =>
  async (dispatch, getState, { device }) => {
    try {
      if (selectAccess(getState()) === 'switchedOff') await device.permissions.openLocationSwitch();
      else await device.permissions.openAppSettings();
    } catch {
      dispatch(toastShown({ textKey: 'position.settingsNotOpened', tone: 'danger' }));
    }
  };

/** Keeps the map on the rider, and says whether that is possible. */
export const locateRider = options => async dispatch => {
  const isAllowed = await dispatch(askForLocation(options));
  if (isAllowed) dispatch(followStarted());
  return isAllowed;
};

export const toggleHeadingUp = () => async (dispatch, getState) => {
  const wasHeadingUp = selectSettings(getState()).headingUp;
  const headingUp = !wasHeadingUp && (await dispatch(locateRider()));
  await dispatch(changeSettings({ headingUp }));
};
