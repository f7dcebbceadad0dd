import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/PillButton.js';
import { useConfirm } from '../../../components/useConfirm.js';
import { useRecordingControls } from '../../../data/recording/useRecording.js';
import { useToast } from '../../../data/toasts/useToast.js';

export function DiscardButton({ isRideEmpty = false }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const { discard } = useRecordingControls();

  const question = {
    title: t('recording.finish.confirmTitle'),
    message: t('recording.finish.confirmMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('recording.finish.keepRide'),
    isDestructive: true,
  };

  async function handlePress() {
    if (!isRideEmpty && !(await confirm(question))) return;
    await discard().catch(() => toast('recording.finish.discardFailed', { tone: 'danger' }));
  }

  return <PillButton kind="danger" label={t('recording.finish.discard')} onPress={handlePress} />;
}
