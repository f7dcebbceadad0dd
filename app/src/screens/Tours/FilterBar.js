import { UNIT_SYSTEMS } from '@radblatt/shared/units.js';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectRegionsById } from '../../data/regions/regionSelectors.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { LENGTH_CLASSES } from './arrangeTours.js';
import { ListChoice } from './ListChoice.js';

const ORDERS = ['name', 'distance'];

function lengthTextKey({ from, to }) {
  if (!from) return 'tours.filters.under';
  return to ? 'tours.filters.between' : 'tours.filters.from';
}

export function FilterBar({ listing: { regions, filters, order, changeFilters, changeOrder } }) {
  const { t } = useTranslation();
  const { units } = useFormat();
  const chosenRegion = useSelector(selectRegionsById)[filters.regionId];

  const regionOptions = [
    { value: null, label: t('tours.filters.allRegions') },
    ...regions.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const lengthOptions = [
    { value: null, label: t('tours.filters.anyLength') },
    ...LENGTH_CLASSES[units].map((range, value) => ({
      value,
      label: t(lengthTextKey(range), { ...range, unit: UNIT_SYSTEMS[units].long.symbol }),
    })),
  ];

  return (
    <View style={styles.bar}>
      <ListChoice
        title={t('tours.filters.region')}
        text={chosenRegion?.name ?? t('tours.filters.allRegions')}
        options={regionOptions}
        value={filters.regionId}
        onChange={regionId => changeFilters({ regionId })}
        style={styles.region}
      />
      <ListChoice
        title={t('tours.filters.length')}
        text={lengthOptions.find(({ value }) => value === filters.lengthClass).label}
        options={lengthOptions}
        value={filters.lengthClass}
        onChange={lengthClass => changeFilters({ lengthClass })}
      />
      <ListChoice
        title={t('tours.filters.order')}
        text={t(`tours.filters.shortOrders.${order}`)}
        icon={ArrowUpDown}
        options={ORDERS.map(value => ({ value, label: t(`tours.filters.orders.${value}`) }))}
        value={order}
        onChange={changeOrder}
        style={styles.order}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.xl },
  region: { flexShrink: 1 },
  order: { marginLeft: 'auto' },
});
