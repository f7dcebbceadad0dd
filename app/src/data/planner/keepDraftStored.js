import { toastShown } from '../toasts/toastSlice.js';
import { writeDraft } from './draftRepository.js';
import { draftRestored, selectDraft, selectPlan } from './plannerSlice.js';

/** Writes the draft after each change, one write at a time. */
export const keepDraftStored =
  () =>
  (dispatch, getState, { database, listen }) => {
    let storedPlan = null;
    let lastWrite = Promise.resolve();

    async function writeLatest() {
      const draft = selectDraft(getState());
      if (draft.plan === storedPlan) return;
      try {
        await writeDraft(database, draft, storedPlan?.legs ?? []);
        storedPlan = draft.plan;
      } catch {
        dispatch(toastShown({ textKey: 'planner.draftNotStored', tone: 'danger' }));
      }
    }

    listen({
      predicate: (action, state, oldState) => selectPlan(state) !== selectPlan(oldState),
      effect(action) {
        if (draftRestored.match(action)) storedPlan = selectPlan(getState());
        else lastWrite = lastWrite.then(writeLatest);
      },
    });
  };
