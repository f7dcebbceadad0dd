import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { useMapView } from '../../components/map/mapContext.js';
import { SurfaceContext, SURFACES } from '../../components/Surface.js';
import { Touchable } from '../../components/Touchable.js';
import { useMapRegions } from '../../data/map/useMapRegions.js';
import { useGoToTab } from '../../navigation/useGoToTab.js';
import { colors, radii, shadows, sizes, spacing } from '../../theme/index.js';
import { coverageGapAt } from './coverageGapAt.js';

/** Says why there is no cycle map here, and leads to the Map Store. */
export function CoverageBanner() {
  const { t } = useTranslation();
  const goToTab = useGoToTab();
  const gap = coverageGapAt(useMapView(), useMapRegions());

  if (!gap) return null;

  const { kind, region } = gap;
  const Icon = kind === 'lapsed' ? Lock : Download;
  const title = kind === 'lapsed' ? region.name : t('map.coverage.getRegions');
  const missingText = region
    ? t('map.coverage.notDownloaded', { name: region.name })
    : t('map.coverage.noMap');

  return (
    <SurfaceContext value={SURFACES.ink}>
      <Touchable style={styles.banner} onPress={() => goToTab('Store', { regionId: region?.id })}>
        <Icon color={colors.accentOnInk} size={sizes.icon} />
        <View style={styles.texts}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" tone="muted">
            {kind === 'lapsed' ? t('store.lapsed') : missingText}
          </AppText>
        </View>
        <ChevronRight color={colors.mutedOnInk} size={sizes.smallIcon} />
      </Touchable>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.ink,
    ...shadows.floating,
  },
  texts: { flex: 1 },
});
