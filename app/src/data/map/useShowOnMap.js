import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useGoToTab } from '../../navigation/useGoToTab.js';
import { followStopped } from '../position/positionSlice.js';
import { targetRequested } from './mapSlice.js';

/** `showOnMap({bbox})` or `showOnMap({position, zoom, label})`. A label drops a pin there. */
export function useShowOnMap() {
  const dispatch = useDispatch();
  const goToTab = useGoToTab();

  return useCallback(
    target => {
      dispatch(followStopped());
      dispatch(targetRequested(target));
      goToTab('Map');
    },
    [dispatch, goToTab],
  );
}
