import { v4 as uuid } from 'uuid';
import { findTour, readTrack } from '../tours/tourQueries.js';
import { toursChanged } from '../tours/toursSlice.js';
import { saveOwnTourStatements } from '../tours/tourStatements.js';
import { cutEvenly } from './cutIntoPlan.js';
import { readDraft } from './draftRepository.js';
import { drawPlan } from './drawPlan.js';
import { addWaypoint } from './editPlan.js';
import { draftClosed, draftOpened, draftRestored, selectDraft } from './plannerSlice.js';
import { readPlan, savePlanStatements } from './planRepository.js';

/** Reads the stored draft on first need. It holds lines, which start-up must not wait for. */
export const restoreDraft =
  () =>
  async (dispatch, getState, { database }) => {
    const isRestored = () => selectDraft(getState()).isRestored;
    if (isRestored()) return;
    const draft = await readDraft(database);
    if (!isRestored()) dispatch(draftRestored(draft));
  };

export const startDraftAt = place => dispatch => {
  dispatch(draftClosed());
  return dispatch(addWaypoint(place));
};

async function readTourAsPlan(database, tourId) {
  const tour = await findTour(database, tourId);
  const track = await readTrack(database, tourId);
  const plan = (await readPlan(database, tourId, track)) ?? cutEvenly(track, tour.lengthKm);
  return { plan, name: tour.name };
}

export const duplicateIntoDraft =
  tourId =>
  async (dispatch, getState, { database }) => {
    dispatch(draftOpened(await readTourAsPlan(database, tourId)));
  };

export const editInDraft =
  tourId =>
  async (dispatch, getState, { database }) => {
    dispatch(draftOpened({ ...(await readTourAsPlan(database, tourId)), tourId }));
  };

/** Saves the draft as an own tour, in one transaction, and gives the tour's id. */
export const saveDraft =
  name =>
  async (dispatch, getState, { database }) => {
    const { plan, tourId } = selectDraft(getState());
    const drawnPlan = drawPlan(plan);
    const editedTour = tourId && (await findTour(database, tourId));
    const tour = {
      ...(editedTour ?? { id: uuid(), origin: 'planned', createdAt: Date.now() }),
      name,
      track: drawnPlan.track,
      updatedAt: Date.now(),
    };
    await database.batch([
      ...(await saveOwnTourStatements(tour)),
      ...savePlanStatements(tour.id, drawnPlan),
    ]);
    dispatch(toursChanged());
    dispatch(draftClosed());
    return tour.id;
  };
