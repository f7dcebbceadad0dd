import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchRow } from '../../../components/SwitchRow.js';
import { useDays } from '../../../data/companion/useDays.js';
import { AheadRow } from './AheadRow.js';
import { DaysRow } from './DaysRow.js';
import { TourMapsRow } from './TourMapsRow.js';

/** What a rider settles before setting out: maps, supplies, days and direction. */
export function TourCompanion({ tour, track }) {
  const { t } = useTranslation();
  const { stage, course, survey, nights, turnRound } = useDays(tour, track);

  return (
    <View>
      <TourMapsRow survey={survey} />
      <AheadRow stage={stage} lengthM={course.lengthM} survey={survey} />
      <DaysRow tourId={tour.id} lengthM={course.lengthM} nights={nights} />
      <SwitchRow
        icon={ArrowLeftRight}
        title={t('companion.reversed')}
        subtitle={t('companion.reversedHint')}
        value={stage.isReversed}
        onChange={turnRound}
      />
    </View>
  );
}
