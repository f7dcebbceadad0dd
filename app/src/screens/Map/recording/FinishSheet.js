import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.js';
import { PillButton } from '../../../components/PillButton.js';
import { Sheet } from '../../../components/Sheet.js';
import { TourNameSheet } from '../../../components/tour/TourNameSheet.js';
import { useLiveRecording, useRecordingControls } from '../../../data/recording/useRecording.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { DiscardButton } from './DiscardButton.js';

/** Names and saves the paused ride, or discards it. */
export function FinishSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { figures, startedAt } = useLiveRecording();
  const { save } = useRecordingControls();

  async function handleSave(name) {
    navigation.navigate('TourDetail', { tourId: await save(name) });
  }

  if (isOpen && figures.distanceM === 0) {
    return (
      <Sheet
        eyebrow={t('recording.eyebrow')}
        title={t('recording.finish.emptyTitle')}
        onClose={onClose}
        actions={
          <>
            <DiscardButton isRideEmpty />
            <PillButton kind="plain" label={t('common.cancel')} onPress={onClose} />
          </>
        }
      >
        <AppText>{t('recording.finish.emptyMessage')}</AppText>
      </Sheet>
    );
  }

  return (
    <TourNameSheet
      isOpen={isOpen}
      eyebrow={`${format.distance(figures.distanceM)} · ${format.duration(figures.durationS)}`}
      title={t('recording.finish.title')}
      initialName={t('recording.finish.defaultName', { date: format.date(startedAt) })}
      onSave={handleSave}
      onClose={onClose}
    >
      <DiscardButton />
    </TourNameSheet>
  );
}
