import Navigation from 'lucide-react-native/icons/navigation';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../components/ButtonRow.js';
import { useStageName } from '../../components/companion/useStageName.js';
import { PillButton } from '../../components/PillButton.js';
import { RoundButton } from '../../components/RoundButton.js';
import { useConfirm } from '../../components/useConfirm.js';
import { useBeginRide } from '../../data/companion/useBeginRide.js';
import { useExportGpx } from '../../data/tours/useExportGpx.js';

export function DayActions({ tour, stage, dayTrack, onSplitAgain }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const exportGpx = useExportGpx();
  const name = useStageName(tour.name, stage.day);
  const { begin, isBeginning } = useBeginRide();

  async function handleSplitAgain() {
    const isConfirmed = await confirm({
      title: t('companion.days.splitAgainQuestion'),
      message: t('companion.days.splitAgainMessage'),
      confirmLabel: t('companion.days.splitAgain'),
    });
    if (isConfirmed) onSplitAgain();
  }

  return (
    <ButtonRow>
      <RoundButton
        icon={Scissors}
        label={t('companion.days.splitAgain')}
        onPress={handleSplitAgain}
      />
      {tour.type === 'own' && (
        <RoundButton
          icon={Share}
          label={t('companion.days.export')}
          onPress={() => exportGpx({ name, track: dayTrack })}
        />
      )}
      <PillButton
        icon={Navigation}
        label={t('companion.days.rideDay', { number: stage.day.number })}
        isBusy={isBeginning}
        onPress={() => begin(stage)}
      />
    </ButtonRow>
  );
}
