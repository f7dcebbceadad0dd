import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { ChoicePills } from '../../components/ChoicePills.js';
import { SearchField } from '../../components/SearchField.js';
import { spacing } from '../../theme/index.js';
import { ConnectionNotice } from './ConnectionNotice.js';
import { QueueSummary } from './QueueSummary.js';
import { StorageBar } from './StorageBar.js';
import { SubscriptionCard } from './SubscriptionCard.js';
import { SHELF_NAMES } from './useCatalogueFilter.js';

/** The filter and the cards. The cards give way to a filter, so its matches show at once. */
export function RegionListHeader({ filter: { text, setText, shelf, setShelf } }) {
  const { t } = useTranslation();

  const shelves = SHELF_NAMES.map(value => ({ value, label: t(`store.shelves.${value}`) }));
  const isBrowsing = text === '';

  return (
    <View style={styles.header}>
      <SearchField label={t('store.filter.label')} value={text} onChangeText={setText} />
      <ChoicePills
        label={t('store.shelves.label')}
        options={shelves}
        value={shelf}
        onChange={setShelf}
        isWrapping
      />
      <ConnectionNotice />
      {isBrowsing && shelf === 'all' && <SubscriptionCard />}
      {isBrowsing && shelf !== 'free' && (
        <Card>
          <StorageBar />
          <QueueSummary />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
