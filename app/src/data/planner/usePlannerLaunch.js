import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useConfirm } from '../../components/useConfirm.js';
import { useToast } from '../toasts/useToast.js';
import { duplicateIntoDraft, editInDraft, restoreDraft, startDraftAt } from './draftThunks.js';
import { draftClosed, selectDraft, selectHasDraft } from './plannerSlice.js';

/** The ways into the planner. None replaces a draft without asking. */
export function usePlannerLaunch() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dispatch, getState } = useStore();
  const confirm = useConfirm();
  const toast = useToast();

  function open() {
    // An edit that was left with no waypoints is over, so a new plan cannot overwrite its tour.
    const isEmptiedEdit = selectDraft(getState()).tourId && !selectHasDraft(getState());
    if (isEmptiedEdit) dispatch(draftClosed());
    navigation.navigate('Planner');
  }

  const mayReplaceDraft = async () =>
    !selectHasDraft(getState()) ||
    confirm({
      title: t('planner.replace.title'),
      message: t('planner.replace.message'),
      confirmLabel: t('planner.replace.confirm'),
      cancelLabel: t('planner.keepDraft'),
      isDestructive: true,
    });

  async function openWith(newDraft, { isOpenAlready = () => false } = {}) {
    try {
      await dispatch(restoreDraft());
      if (!isOpenAlready()) {
        if (!(await mayReplaceDraft())) return;
        await dispatch(newDraft);
      }
      open();
    } catch {
      toast('planner.notOpened', { tone: 'danger' });
    }
  }

  return {
    open,
    planFrom: position => openWith(startDraftAt({ position })),
    duplicate: tourId => openWith(duplicateIntoDraft(tourId)),
    edit: tourId =>
      openWith(editInDraft(tourId), {
        isOpenAlready: () =>
          selectHasDraft(getState()) && selectDraft(getState()).tourId === tourId,
      }),
  };
}
