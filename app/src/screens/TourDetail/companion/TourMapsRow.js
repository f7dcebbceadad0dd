import { totalLengthM } from '@radblatt/shared/touring/mapCoverage.js';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { colors, sizes } from '../../../theme/index.js';
import { TourMapsSheet } from './TourMapsSheet.js';

export function TourMapsRow({ survey }) {
  const { t } = useTranslation();
  const format = useFormat();
  // The sheet keeps the positions it was opened with, so its regions stay while they download.
  const [sheetPositions, setSheetPositions] = useState(null);

  function describeCoverage() {
    if (survey.status === 'loading') return { subtitle: t('companion.maps.checking') };
    if (survey.status === 'failed') {
      return { subtitle: t('companion.maps.checkFailed'), onPress: survey.reload };
    }
    const { unmapped, unmappedPositions } = survey.value;
    if (unmapped.length === 0) {
      const trailing = <CircleCheck color={colors.success} size={sizes.icon} />;
      return { subtitle: t('companion.maps.covered'), trailing };
    }
    return {
      subtitle: t('companion.maps.missing', { distance: format.distance(totalLengthM(unmapped)) }),
      onPress: () => setSheetPositions(unmappedPositions),
    };
  }

  const coverage = describeCoverage();

  return (
    <>
      <ListRow icon={MapIcon} title={t('companion.maps.title')} {...coverage} />
      {sheetPositions && (
        <TourMapsSheet
          positions={sheetPositions}
          coverageText={coverage.subtitle}
          onClose={() => setSheetPositions(null)}
        />
      )}
    </>
  );
}
