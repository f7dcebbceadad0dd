import { useNavigation } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../components/ErrorState.js';
import { Screen } from '../components/Screen.js';

function ScreenFailure({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen hasBack={navigation.canGoBack()}>
      <ErrorState
        title={t('common.screenFailed.title')}
        message={t('common.screenFailed.message')}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}

/** Keeps a fault inside the screen that has it, and leaves the rider a way back. */
export function ScreenBoundary({ children }) {
  return <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>;
}
