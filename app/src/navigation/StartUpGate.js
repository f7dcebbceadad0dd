import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../components/AppText.js';
import { ErrorState } from '../components/ErrorState.js';
import { LoadingState } from '../components/LoadingState.js';
import { Screen } from '../components/Screen.js';
import { useServices } from '../data/ServicesContext.js';
import { selectStartUp } from '../data/system/systemSlice.js';

/** Shows the screens once the rider's data is open, or says why it is not. */
export function StartUpGate({ onRetry, children }) {
  const { t } = useTranslation();
  const { supportEmail } = useServices().device.config;
  const { status, cause, detail } = useSelector(selectStartUp);

  if (status === 'ready') return children;
  if (status === 'starting') return <LoadingState />;

  return (
    <Screen isScrolling>
      <ErrorState
        title={t('common.startFailed.title')}
        message={t(`common.startFailed.${cause}`)}
        onRetry={onRetry}
      >
        <AppText selectable variant="caption" tone="muted" style={styles.support}>
          {t('common.startFailed.support', { email: supportEmail, detail })}
        </AppText>
      </ErrorState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  support: { textAlign: 'center' },
});
