import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Touchable } from '../../components/Touchable.js';
import { useRegionStatus } from '../../data/regions/useRegionStatus.js';
import { useFormat } from '../../i18n/useFormat.js';
import { sizes, spacing } from '../../theme/index.js';
import { RegionActionButton } from './RegionActionButton.js';
import { RegionBadges } from './RegionBadges.js';
import { RegionNotice } from './RegionNotice.js';
import { RegionLocator } from './RegionLocator.js';
import { RegionProgress } from './RegionProgress.js';

/** Each row follows its own status, so one region's progress leaves the others alone. */
export const RegionRow = memo(function RegionRow({ region, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const status = useRegionStatus(region);

  return (
    <Card testID={`region-${region.id}`} style={styles.card}>
      <View style={styles.row}>
        <Touchable
          accessibilityHint={t('store.region.openHint')}
          onPress={() => onOpen(region.id)}
          style={styles.summary}
        >
          <RegionLocator region={region} size={sizes.target} />
          <View style={styles.texts}>
            <AppText variant="strong">{region.name}</AppText>
            <AppText variant="caption" tone="muted">
              {`${format.bytes(region.packageBytes)} · ${format.date(region.dataDate)}`}
            </AppText>
            <RegionBadges region={region} status={status} />
          </View>
        </Touchable>
        <RegionActionButton region={region} status={status} isCompact />
      </View>
      <RegionProgress region={region} status={status} />
      <RegionNotice region={region} status={status} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginTop: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
