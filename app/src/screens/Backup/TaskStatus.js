import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice.js';
import { ProgressBar } from '../../components/ProgressBar.js';

export function TaskStatus({ isRunning, progress, failure, restored }) {
  const { t } = useTranslation();

  if (isRunning) return <ProgressBar share={progress} label={t('companion.backup.progress')} />;
  if (failure) return <Notice tone="danger" message={t(`companion.backup.failures.${failure}`)} />;
  if (!restored) return null;

  return (
    <Notice
      tone="success"
      title={t('companion.backup.restored')}
      message={t('companion.backup.restoredMessage', restored)}
    />
  );
}
