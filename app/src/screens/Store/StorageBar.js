import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { selectFreeBytes } from '../../data/regions/storageSlice.js';
import { selectMapBytes } from '../../data/regions/storeSelectors.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';

const SMALLEST_VISIBLE_SHARE = 0.03;

/** What the maps take, against what they could take. */
export function StorageBar() {
  const { t } = useTranslation();
  const format = useFormat();
  const mapBytes = useSelector(selectMapBytes);
  const freeBytes = useSelector(selectFreeBytes);

  const share =
    mapBytes === 0 ? 0 : Math.max(SMALLEST_VISIBLE_SHARE, mapBytes / (mapBytes + freeBytes));

  return (
    <View testID="storage-bar" style={styles.storage}>
      <View style={styles.figures}>
        <AppText variant="strong">
          {mapBytes === 0
            ? t('store.storage.empty')
            : t('store.storage.used', { size: format.bytes(mapBytes) })}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t('store.storage.free', { size: format.bytes(freeBytes) })}
        </AppText>
      </View>
      <ProgressBar share={share} label={t('store.storage.label')} />
    </View>
  );
}

const styles = StyleSheet.create({
  storage: { gap: spacing.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
