import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState.js';
import { SectionHeading } from '../../components/SectionHeading.js';
import { spacing } from '../../theme/index.js';
import { RegionListHeader } from './RegionListHeader.js';
import { RegionRow } from './RegionRow.js';
import { useCatalogueFilter } from './useCatalogueFilter.js';

const keyOf = row => row.key;
const typeOf = row => (row.region ? 'region' : 'country');

export function RegionList({ regions, onOpen }) {
  const { t } = useTranslation();
  const filter = useCatalogueFilter(regions);
  const list = useRef(null);
  useScrollToTop(list);

  const renderRow = useCallback(
    ({ item: { region, title } }) =>
      region ? (
        <RegionRow region={region} onOpen={onOpen} />
      ) : (
        <SectionHeading>{title}</SectionHeading>
      ),
    [onOpen],
  );

  return (
    <FlashList
      ref={list}
      data={filter.rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={typeOf}
      ListHeaderComponent={<RegionListHeader filter={filter} />}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('store.filter.noMatch')}
          actionLabel={t('store.filter.reset')}
          onAction={filter.reset}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
});
