import { useTranslation } from 'react-i18next';
import { AppText } from './AppText.js';
import { PillButton } from './PillButton.js';
import { Sheet } from './Sheet.js';

export function ConfirmSheet({ question, onAnswer }) {
  const { t } = useTranslation();
  const { title, message, confirmLabel, cancelLabel, isDestructive } = question;

  return (
    <Sheet
      eyebrow={t('common.pleaseConfirm')}
      title={title}
      onClose={() => onAnswer(false)}
      actions={
        <>
          <PillButton
            kind={isDestructive ? 'danger' : 'accent'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <PillButton
            kind="plain"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
        </>
      }
    >
      {Boolean(message) && <AppText>{message}</AppText>}
    </Sheet>
  );
}
