import { bboxContains } from '@radblatt/shared/geo/bbox.js';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Notice } from '../../../components/Notice.js';
import { Sheet } from '../../../components/Sheet.js';
import { useFreshPrices } from '../../../data/billing/useFreshPrices.js';
import { useNeededRegions } from '../../../data/companion/useNeededRegions.js';
import { useIsOnline } from '../../../data/system/useIsOnline.js';
import { useGoToTab } from '../../../navigation/useGoToTab.js';
import { RegionRow } from '../../Store/RegionRow.js';

export function TourMapsSheet({ positions, coverageText, onClose }) {
  const { t } = useTranslation();
  const goToTab = useGoToTab();
  const isOnline = useIsOnline();
  const regions = useNeededRegions(positions);
  useFreshPrices();
  const isOffered = position => regions.some(({ drawnBbox }) => bboxContains(drawnBbox, position));

  return (
    <Sheet
      eyebrow={t('companion.maps.eyebrow')}
      title={t('companion.maps.title')}
      onClose={onClose}
    >
      <AppText>{coverageText}</AppText>
      {!isOnline && <Notice tone="warning" icon={WifiOff} message={t('companion.maps.offline')} />}
      {!regions && (
        <Notice
          message={t('companion.maps.noCatalogue')}
          actionLabel={t('companion.maps.openStore')}
          onAction={() => goToTab('Store')}
        />
      )}
      {regions?.length > 0 && (
        <View>
          <AppText variant="eyebrow" tone="muted">
            {t('companion.maps.needed', { count: regions.length })}
          </AppText>
          {regions.map(region => (
            <RegionRow
              key={region.id}
              region={region}
              onOpen={regionId => goToTab('Store', { regionId })}
            />
          ))}
        </View>
      )}
      {regions && !positions.every(isOffered) && <Notice message={t('companion.maps.beyond')} />}
    </Sheet>
  );
}
