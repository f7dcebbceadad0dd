import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../components/Screen.js';
import { useIsWide } from '../components/useIsWide.js';
import { useScreenInsets } from '../components/useScreenInsets.js';
import { useFreshCatalogue } from '../data/catalogue/useFreshCatalogue.js';
import { sizes } from '../theme/index.js';
import { CatalogueMap } from './Store/CatalogueMap.js';
import { MissingCatalogue } from './Store/MissingCatalogue.js';
import { RegionList } from './Store/RegionList.js';
import { RegionSheet } from './Store/RegionSheet.js';
import { RestoreButton } from './Store/RestoreButton.js';

/** The Map Store. The route's `regionId` is the region whose sheet is open. */
export function StoreScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const insets = useScreenInsets();
  const regions = useFreshCatalogue();

  const openSheet = useCallback(regionId => navigation.setParams({ regionId }), [navigation]);
  const closeSheet = useCallback(() => navigation.setParams({ regionId: null }), [navigation]);
  useEffect(() => navigation.addListener('blur', closeSheet), [navigation, closeSheet]);

  const openRegion = regions.find(region => region.id === route.params?.regionId);
  const hasRegions = regions.length > 0;
  const hasMap = isWide && hasRegions;

  return (
    <View style={styles.screen}>
      <View style={hasMap ? { width: sizes.sideColumn + insets.left + insets.right } : styles.fill}>
        <Screen title={t('store.title')} actions={<RestoreButton />}>
          {hasRegions ? <RegionList regions={regions} onOpen={openSheet} /> : <MissingCatalogue />}
        </Screen>
      </View>
      {hasMap && <CatalogueMap regions={regions} onOpen={openSheet} />}
      {openRegion && <RegionSheet region={openRegion} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
});
