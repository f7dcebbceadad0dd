import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { changeSettings, selectSettings } from './settingsSlice.js';

/** `[settings, change]`, where `change` takes the fields to set and stores them. */
export function useSettings() {
  const dispatch = useDispatch();
  const change = useCallback(changes => dispatch(changeSettings(changes)), [dispatch]);
  return [useSelector(selectSettings), change];
}
