import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ListBesideMap } from '../components/ListBesideMap.js';
import { Screen } from '../components/Screen.js';
import { useFreshCatalogue } from '../data/catalogue/useFreshCatalogue.js';
import { CatalogueMap } from './Store/CatalogueMap.js';
import { MissingCatalogue } from './Store/MissingCatalogue.js';
import { RegionList } from './Store/RegionList.js';
import { RegionSheet } from './Store/RegionSheet.js';
import { RestoreButton } from './Store/RestoreButton.js';

/** The Map Store. The route's `regionId` is the region whose sheet is open. */
export function StoreScreen({ navigation, route }) {
  const { t } = useTranslation();
  const regions = useFreshCatalogue();

  const openSheet = useCallback(regionId => navigation.setParams({ regionId }), [navigation]);
  const closeSheet = useCallback(() => navigation.setParams({ regionId: null }), [navigation]);
  useEffect(() => navigation.addListener('blur', closeSheet), [navigation, closeSheet]);

  const openRegion = regions.find(region => region.id === route.params?.regionId);
  const hasRegions = regions.length > 0;

  return (
    <ListBesideMap map={hasRegions && <CatalogueMap regions={regions} onOpen={openSheet} />}>
      <Screen title={t('store.title')} actions={<RestoreButton />}>
        {hasRegions ? <RegionList regions={regions} onOpen={openSheet} /> : <MissingCatalogue />}
      </Screen>
      {openRegion && <RegionSheet region={openRegion} onClose={closeSheet} />}
    </ListBesideMap>
  );
}
