import { createSelector, createSlice } from '@reduxjs/toolkit';
import { chooseLocale } from '../../i18n/chooseLocale.js';
import { createFormat } from '../../i18n/createFormat.js';
import { foregroundChanged } from '../system/systemSlice.js';
import { toastShown } from '../toasts/toastSlice.js';

const STORAGE_KEY = 'settings';

const DEFAULT_SETTINGS = {
  headingUp: false,
  layer: 'cycle',
  batteryWarnSeen: false,
  // null follows the device.
  language: null,
  bgRecording: true,
  units: 'metric',
  keepScreenOn: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { chosen: DEFAULT_SETTINGS, deviceLocales: [] },
  reducers: {
    settingsChanged(state, { payload }) {
      Object.assign(state.chosen, payload);
    },
    deviceLocalesRead(state, { payload }) {
      state.deviceLocales = payload;
    },
  },
});

const { settingsChanged, deviceLocalesRead } = settingsSlice.actions;

export const selectSettings = state => state.settings.chosen;

const selectLocale = createSelector(
  [state => selectSettings(state).language, state => state.settings.deviceLocales],
  chooseLocale,
);

export const selectFormat = createSelector(
  [selectLocale, state => selectSettings(state).units],
  (locale, units) => createFormat(locale.tag, units),
);

export const changeSettings =
  changes =>
  async (dispatch, getState, { device, i18n }) => {
    dispatch(settingsChanged(changes));
    if ('language' in changes) i18n.changeLanguage(selectLocale(getState()).language);
    try {
      await device.keyValue.write(STORAGE_KEY, selectSettings(getState()));
    } catch {
      dispatch(toastShown({ textKey: 'common.settingNotSaved', tone: 'danger' }));
    }
  };

/** Android keeps the app running when the device's language changes. */
const readDeviceLocales =
  () =>
  (dispatch, getState, { device, i18n }) => {
    const locales = device.locale.preferred();
    if (JSON.stringify(locales) === JSON.stringify(getState().settings.deviceLocales)) return;
    dispatch(deviceLocalesRead(locales));
    i18n.changeLanguage(selectLocale(getState()).language);
  };

export const startSettings =
  () =>
  async (dispatch, getState, { device, i18n, listen }) => {
    dispatch(readDeviceLocales());
    listen({ actionCreator: foregroundChanged, effect: () => dispatch(readDeviceLocales()) });
    dispatch(settingsChanged(await device.keyValue.read(STORAGE_KEY)));
    await i18n.changeLanguage(selectLocale(getState()).language);
  };
