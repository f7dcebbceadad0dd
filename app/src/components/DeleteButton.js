import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useToast } from '../data/toasts/useToast.js';
import { RoundButton } from './RoundButton.js';
import { useConfirm } from './useConfirm.js';

/** Deletes one of the rider's own things, after asking. If `onDelete` rejects, it says so. */
export function DeleteButton({ name, onDelete }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();

  async function handlePress() {
    const isConfirmed = await confirm({
      title: t('tours.deletion.question', { name }),
      message: t('tours.deletion.warning'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed)
      await onDelete().catch(() => toast('tours.deletion.failed', { tone: 'danger' }));
  }

  return <RoundButton icon={Trash} label={t('common.delete')} onPress={handlePress} />;
}
