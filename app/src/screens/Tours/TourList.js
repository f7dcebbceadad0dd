import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ErrorState } from '../../components/ErrorState.js';
import { LoadingState } from '../../components/LoadingState.js';
import { Notice } from '../../components/Notice.js';
import { spacing } from '../../theme/index.js';
import { FilterBar } from './FilterBar.js';
import { NoTours } from './NoTours.js';
import { TourRow } from './TourRow.js';

// The list would otherwise follow its first row to wherever a new order puts it.
const STAY_IN_PLACE = { disabled: true };

export function TourList({ type, listing, onOpen, onImport }) {
  const { t } = useTranslation();
  const { status, tours, filters, order } = listing;

  if (status === 'loading') return <LoadingState />;
  if (status === 'failed') return <ErrorState onRetry={listing.reload} />;

  return (
    <>
      {listing.hasTours && <FilterBar listing={listing} />}
      {listing.hasTours && listing.isWaitingForPosition && (
        <Notice message={t('tours.list.waitingForPosition')} style={styles.notice} />
      )}
      {tours.length === 0 ? (
        <ScrollView contentContainerStyle={styles.centred}>
          <NoTours type={type} listing={listing} onImport={onImport} />
        </ScrollView>
      ) : (
        <FlashList
          key={`${order} ${filters.regionId} ${filters.lengthClass}`}
          data={tours}
          keyExtractor={tour => tour.id}
          renderItem={({ item }) => <TourRow tour={item} onOpen={onOpen} />}
          maintainVisibleContentPosition={STAY_IN_PLACE}
          contentContainerStyle={styles.rows}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  centred: { flexGrow: 1 },
  rows: { paddingBottom: spacing.sm },
});
