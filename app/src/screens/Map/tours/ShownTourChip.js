import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { RoundButton } from '../../../components/RoundButton.js';
import { SurfaceContext, SURFACES } from '../../../components/Surface.js';
import { Touchable } from '../../../components/Touchable.js';
import { tourHidden } from '../../../data/tours/toursSlice.js';
import { colors, radii, shadows, sizes, spacing } from '../../../theme/index.js';
import { useShownTour } from './useShownTour.js';

/** Names the shown tour, opens it, and takes it off the map. */
export function ShownTourChip() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const tour = useShownTour();

  if (!tour) return null;

  return (
    <SurfaceContext value={SURFACES.ink}>
      <View style={styles.chip}>
        <Touchable
          onPress={() => navigation.navigate('TourDetail', { tourId: tour.id })}
          style={styles.name}
        >
          <Route color={colors.accentOnInk} size={sizes.smallIcon} />
          <AppText
            variant="strong"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.shrinking}
          >
            {tour.name}
          </AppText>
        </Touchable>
        <RoundButton
          icon={X}
          label={t('tours.actions.hide')}
          onPress={() => dispatch(tourHidden())}
          style={styles.hide}
        />
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.ink,
    ...shadows.floating,
  },
  name: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  shrinking: { flexShrink: 1 },
  hide: { backgroundColor: colors.transparent },
});
