import { distanceM } from '@radblatt/shared/geo/distance.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { selectInstall } from '../../data/regions/installsSlice.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';

function sidesM([west, south, east, north]) {
  const lat = (south + north) / 2;
  return [distanceM([west, lat], [east, lat]), distanceM([west, south], [west, north])];
}

function Fact({ label, value }) {
  return (
    <View accessible>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <AppText variant="strong">{value}</AppText>
    </View>
  );
}

export function RegionFacts({ region }) {
  const { t } = useTranslation();
  const format = useFormat();
  const install = useSelector(state => selectInstall(state, region.id));

  const sides = sidesM(region.bbox).map(metres => format.distance(metres));

  return (
    <View style={styles.facts}>
      <Fact label={t('store.region.area')} value={sides.join(' × ')} />
      <Fact label={t('store.region.size')} value={format.bytes(region.packageBytes)} />
      <Fact label={t('store.region.dataDate')} value={format.date(region.dataDate)} />
      {install?.version < region.version && (
        <Fact label={t('store.region.installedDate')} value={format.date(install.dataDate)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flex: 1, gap: spacing.sm },
});
