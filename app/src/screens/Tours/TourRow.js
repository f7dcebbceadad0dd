import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { useFormat } from '../../i18n/useFormat.js';
import { colors, spacing } from '../../theme/index.js';
import { SmallProfile } from './SmallProfile.js';

function Figure({ icon: Icon, text }) {
  return (
    <View style={styles.figure}>
      <Icon color={colors.muted} size={16} />
      <AppText variant="strong">{text}</AppText>
    </View>
  );
}

export const TourRow = memo(function TourRow({ tour, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();

  const length = format.distance(tour.lengthKm * 1000);
  const ascent = format.height(tour.ascentM);
  const away =
    'distanceM' in tour && t('tours.list.away', { distance: format.distance(tour.distanceM) });
  const date = tour.createdAt && format.date(tour.createdAt);
  const caption = [tour.regions[0]?.name, away || date].filter(Boolean).join(' · ');
  const spoken = [tour.name, length, `${t('tours.figures.ascent')} ${ascent}`, caption].join(', ');

  return (
    <Card aria-label={spoken} onPress={() => onOpen(tour.id)} style={styles.card}>
      <AppText variant="heading" numberOfLines={2} style={styles.name}>
        {tour.name}
      </AppText>
      <AppText variant="caption" tone="muted" numberOfLines={2}>
        {caption}
      </AppText>
      <View style={styles.details}>
        <View style={styles.figures}>
          <Figure icon={MoveHorizontal} text={length} />
          <Figure icon={TrendingUp} text={ascent} />
        </View>
        <SmallProfile sketch={tour.sketch} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  name: { fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  details: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  figure: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
