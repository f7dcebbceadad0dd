import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';

export function RegionProgress({ region, status: { state, progress } }) {
  const { t } = useTranslation();
  const format = useFormat();

  if (state !== 'downloading' && progress === 0) return null;

  return (
    <View style={styles.row}>
      <ProgressBar
        share={progress}
        label={t('store.region.progress', { name: region.name })}
        style={styles.bar}
      />
      <AppText variant="caption" style={styles.percent}>
        {format.percent(progress)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
  percent: { minWidth: 48, textAlign: 'center', fontWeight: '700', fontVariant: ['tabular-nums'] },
});
