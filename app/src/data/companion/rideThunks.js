import { createGuide } from '@radblatt/shared/touring/createGuide.js';
import { advanceProgress, startProgress } from '@radblatt/shared/touring/followCourse.js';
import { selectFix } from '../position/positionSlice.js';
import { toastShown } from '../toasts/toastSlice.js';
import { findTour, readTrack } from '../tours/tourQueries.js';
import { riddenTourRenamed, rideAdvanced, rideBegan, rideEnded, selectRide } from './rideSlice.js';
import { trackOfStage } from './trackOfStage.js';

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
          tourLengthKm: tour.lengthKm,
          guide: createGuide(track),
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

/** Keeps the ride true to its tour when that is renamed, planned anew or deleted. */
export const catchUpWithTour =
  () =>
  async (dispatch, getState, { database }) => {
    const { stage, tourLengthKm, progress } = selectRide(getState());
    if (!stage) return;
    const tour = await findTour(database, stage.tourId);
    if (selectRide(getState()).stage !== stage) return;

    if (!tour) {
      dispatch(rideEnded());
    } else if (tour.lengthKm === tourLengthKm) {
      dispatch(riddenTourRenamed(tour.name));
    } else {
      // The day's ends were measured on the old line, so the ride goes on along the whole tour.
      const { day, ...wholeTour } = stage;
      await dispatch(beginRide(wholeTour, (day?.fromM ?? 0) + progress.alongM));
    }
  };
