import { selectIsRecording } from '../recording/recordingSlice.js';
import { selectSettings } from '../settings/settingsSlice.js';
import { foregroundChanged, selectIsForeground } from '../system/systemSlice.js';
import { checkAccess } from './locationAccess.js';
import {
  accessChecked,
  compassRead,
  fixExpired,
  fixReceived,
  followStarted,
  positionSlice,
  selectCanLocate,
  selectFix,
} from './positionSlice.js';
import { runWhile } from './runWhile.js';

const MAX_FIX_AGE_MS = 60_000;

export const positionReducers = { position: positionSlice.reducer };

const selectIsGpsWanted = state =>
  selectCanLocate(state) && (selectIsForeground(state) || selectIsRecording(state));

const selectIsCompassWanted = state =>
  selectCanLocate(state) && selectIsForeground(state) && selectSettings(state).headingUp;

/** Runs GPS and compass whenever they are allowed and of use. It never asks the rider. */
export const startPosition =
  () =>
  async (dispatch, getState, { device, listen }) => {
    // The location switch is slow to read on Android. If it is off, the watch fails and finds out.
    const access = await device.permissions.checkLocation();
    const isAlwaysAllowed = await device.permissions.checkLocationAlways();
    dispatch(accessChecked({ access, isAlwaysAllowed }));
    if (selectIsCompassWanted(getState())) dispatch(followStarted());

    const recheckAccess = () => dispatch(checkAccess());
    const watchGps = () =>
      device.location.watch({ onFix: fix => dispatch(fixReceived(fix)), onFailure: recheckAccess });
    const watchCompass = () => device.compass.watch(deg => dispatch(compassRead(deg)));

    // While the app was away, the rider may have travelled on or changed the permission.
    function handleReturn() {
      const fix = selectFix(getState());
      if (fix && Date.now() - fix.time > MAX_FIX_AGE_MS) dispatch(fixExpired());
      return recheckAccess();
    }

    dispatch(runWhile(selectIsGpsWanted, watchGps));
    dispatch(runWhile(selectIsCompassWanted, watchCompass));
    listen({
      predicate: action => foregroundChanged.match(action) && action.payload,
      effect: handleReturn,
    });
  };
