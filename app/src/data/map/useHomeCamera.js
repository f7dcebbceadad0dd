import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { followStopped, selectIsFollowing } from '../position/positionSlice.js';
import { selectLastView, selectTarget, targetShown, viewChanged } from './mapSlice.js';
import { selectFirstView } from './useStartView.js';

/**
 * The CycleMap props that tie the Map tab's camera to the store: it goes where it is asked to, and
 * its view is remembered. Until anything has moved it, it frames the regions that are on offer.
 */
export function useHomeCamera() {
  const dispatch = useDispatch();
  const { getState } = useStore();
  const isFocused = useIsFocused();
  const target = useSelector(selectTarget);
  const firstView = useSelector(selectFirstView);
  const camera = useRef(null);
  const hasMoved = useRef(selectLastView(getState()) !== null);

  useEffect(() => {
    if (!hasMoved.current) camera.current.show(firstView, { durationMs: 0 });
  }, [firstView]);

  useEffect(() => {
    if (!target || !isFocused) return;
    hasMoved.current = true;
    camera.current.show(target);
    dispatch(targetShown());
  }, [dispatch, target, isFocused]);

  return {
    ref: camera,
    onPan() {
      hasMoved.current = true;
      if (selectIsFollowing(getState())) dispatch(followStopped());
    },
    onViewChange({ centre, zoom }) {
      hasMoved.current ||= selectIsFollowing(getState());
      if (hasMoved.current) dispatch(viewChanged({ position: centre, zoom }));
    },
  };
}
