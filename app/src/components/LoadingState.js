import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { useSurface } from './Surface.js';

export function LoadingState({ label }) {
  const { t } = useTranslation();
  const surface = useSurface();

  return (
    <View accessible aria-busy style={styles.state}>
      <ActivityIndicator color={surface.accent} size="large" />
      <AppText tone="muted">{label ?? t('common.loading')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
});
