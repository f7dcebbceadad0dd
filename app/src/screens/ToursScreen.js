import FileUp from 'lucide-react-native/icons/file-up';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListBesideMap } from '../components/ListBesideMap.js';
import { PillButton } from '../components/PillButton.js';
import { Screen } from '../components/Screen.js';
import { useChooseFile } from '../data/tours/useChooseFile.js';
import { TourList } from './Tours/TourList.js';
import { ToursMap } from './Tours/ToursMap.js';
import { TourTabs } from './Tours/TourTabs.js';
import { useTourListing } from './Tours/useTourListing.js';

export function ToursScreen({ navigation }) {
  const { t } = useTranslation();
  const [type, setType] = useState('expert');
  const listing = useTourListing(type);

  const openTour = useCallback(
    tourId => navigation.navigate('TourDetail', { tourId }),
    [navigation],
  );
  const importFile = useChooseFile(file => {
    setType('own');
    listing.clearFilters();
    navigation.navigate('Import', file);
  });

  const importButton = (
    <PillButton
      kind="plain"
      isCompact
      icon={FileUp}
      label={t('tours.import.title')}
      aria-label={t('tours.import.action')}
      onPress={importFile}
    />
  );

  return (
    <ListBesideMap map={<ToursMap tours={listing.tours} onOpen={openTour} />}>
      <Screen title={t('tours.title')} actions={importButton}>
        <TourTabs type={type} onChange={setType} />
        <TourList type={type} listing={listing} onOpen={openTour} onImport={importFile} />
      </Screen>
    </ListBesideMap>
  );
}
