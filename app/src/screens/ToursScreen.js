import FileUp from 'lucide-react-native/icons/file-up';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../components/PillButton.js';
import { Screen } from '../components/Screen.js';
import { useIsWide } from '../components/useIsWide.js';
import { useChooseFile } from '../data/tours/useChooseFile.js';
import { sizes } from '../theme/index.js';
import { TourList } from './Tours/TourList.js';
import { ToursMap } from './Tours/ToursMap.js';
import { TourTabs } from './Tours/TourTabs.js';
import { useTourListing } from './Tours/useTourListing.js';

export function ToursScreen({ navigation }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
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
    <View style={styles.screen}>
      <View style={isWide ? styles.column : styles.fill}>
        <Screen title={t('tours.title')} actions={importButton}>
          <TourTabs type={type} onChange={setType} />
          <TourList type={type} listing={listing} onOpen={openTour} onImport={importFile} />
        </Screen>
      </View>
      {isWide && <ToursMap tours={listing.tours} onOpen={openTour} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  column: { width: sizes.sideColumn },
});
