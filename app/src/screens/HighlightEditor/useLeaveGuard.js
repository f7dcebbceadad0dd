import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useConfirm } from '../../components/useConfirm.js';

/** Asks before unsaved changes are left behind. The returned function leaves without asking. */
export function useLeaveGuard(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(hasChanges && !isLeaving, async ({ data }) => {
    Keyboard.dismiss();
    const isConfirmed = await confirm({
      title: t('highlights.discardQuestion.title'),
      message: t('highlights.discardQuestion.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // The guard is lifted by a render, so leaving has to wait for that.
  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);

  return () => setIsLeaving(true);
}
