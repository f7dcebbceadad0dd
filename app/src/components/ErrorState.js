import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState.js';

export function ErrorState({ title, message, onRetry, children }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={CircleAlert}
      title={title ?? t('common.loadFailed')}
      message={message}
      actionLabel={onRetry && t('common.retry')}
      onAction={() => onRetry()}
    >
      {children}
    </EmptyState>
  );
}
