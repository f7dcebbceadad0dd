import { bboxOf } from '@radblatt/shared/geo/bbox.js';
import { CYCLE_MAP_NATIVE_ZOOM } from '@radblatt/shared/limits.js';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { useShowOnMap } from '../map/useShowOnMap.js';
import { locateRider } from '../position/locationAccess.js';
import { selectRide } from './rideSlice.js';
import { beginRide } from './rideThunks.js';

const FAR_FROM_TOUR_M = 2000;

/** `begin(stage)` starts the ride and shows it: around the rider, or whole if they are far from it. */
export function useBeginRide() {
  const { dispatch, getState } = useStore();
  const showOnMap = useShowOnMap();
  const [isBeginning, setIsBeginning] = useState(false);

  async function begin(stage) {
    setIsBeginning(true);
    const hasBegun = await dispatch(beginRide(stage));
    setIsBeginning(false);
    if (!hasBegun) return;

    const { guide, progress } = selectRide(getState());
    if (progress.wayBack?.offM > FAR_FROM_TOUR_M) {
      showOnMap({ bbox: bboxOf(guide.course.track.geometry) });
      return;
    }
    showOnMap({ position: guide.course.pointAt(progress.alongM), zoom: CYCLE_MAP_NATIVE_ZOOM });
    await dispatch(locateRider());
  }

  return { begin, isBeginning };
}
