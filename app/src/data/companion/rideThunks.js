import { createGuide } from '@radblatt/shared/touring/createGuide.js';
import { advanceProgress, startProgress } from '@radblatt/shared/touring/followCourse.js';
import { selectFix } from '../position/positionSlice.js';
import { toastShown } from '../toasts/toastSlice.js';
import { lineIdentityOf } from '../tours/lineIdentity.js';
import { findTour, readTrack } from '../tours/tourQueries.js';
import { selectStoredItinerary } from './itinerariesSlice.js';
import { dayOfStage, fitItinerary } from './itinerary.js';
import { riddenTourRenamed, rideAdvanced, rideBegan, rideEnded, selectRide } from './rideSlice.js';
import { startOfStageM, trackOfStage } from './trackOfStage.js';

export const followFix = fix => (dispatch, getState) => {
  const { guide, progress } = selectRide(getState());
  if (!guide || !fix) return;
  const advanced = advanceProgress(progress, fix, guide);
  if (advanced !== progress) dispatch(rideAdvanced(advanced));
};

/** Starts to follow a stage, from `alongM` on. Resolves to whether that worked. */
export const beginRide =
  (stage, alongM = 0) =>
  async (dispatch, getState, { database }) => {
    try {
      const tour = await findTour(database, stage.tourId);
      const track = trackOfStage(await readTrack(database, stage.tourId), stage);
      dispatch(
        rideBegan({
          stage,
          tourName: tour.name,
          lineIdentity: lineIdentityOf(tour),
          // Frozen, which spares Redux a walk through every point.
          guide: Object.freeze(createGuide(track)),
          progress: startProgress(alongM),
        }),
      );
    } catch {
      dispatch(rideEnded());
      dispatch(toastShown({ textKey: 'companion.ride.notLoaded', tone: 'danger' }));
      return false;
    }
    dispatch(followFix(selectFix(getState())));
    return true;
  };

// The last day ends at the tour's length, which is stored apart from the rounded line.
const endsOf = day => day && `${Math.round(day.fromM)} ${Math.round(day.toM)}`;

/**
 * Keeps the ride true to its tour when that is renamed, planned anew, split anew or deleted. If the
 * day is no more, the ride goes on along the whole tour.
 */
export const catchUpWithTour =
  () =>
  async (dispatch, getState, { database }) => {
    const { stage, lineIdentity, progress } = selectRide(getState());
    if (!stage) return;
    const tour = await findTour(database, stage.tourId);
    if (selectRide(getState()).stage !== stage) return;
    if (!tour) {
      dispatch(rideEnded());
      return;
    }

    const day = dayOfStage(fitItinerary(selectStoredItinerary(getState(), tour.id), tour), stage);
    if (lineIdentityOf(tour) === lineIdentity && endsOf(day) === endsOf(stage.day)) {
      dispatch(riddenTourRenamed(tour.name));
      return;
    }
    const alongTourM = startOfStageM(stage) + progress.alongM;
    const newStage = { ...stage, day };
    await dispatch(beginRide(newStage, Math.max(0, alongTourM - startOfStageM(newStage))));
  };
