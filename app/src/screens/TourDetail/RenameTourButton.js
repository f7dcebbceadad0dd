import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { RoundButton } from '../../components/RoundButton.js';
import { TourNameSheet } from '../../components/tour/TourNameSheet.js';
import { renameTour } from '../../data/tours/tourThunks.js';

export function RenameTourButton({ tour, eyebrow }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isOpen, setIsOpen] = useState(false);

  async function handleSave(name) {
    await dispatch(renameTour(tour.id, name));
    setIsOpen(false);
  }

  return (
    <>
      <RoundButton
        icon={Pencil}
        label={t('tours.actions.rename')}
        onPress={() => setIsOpen(true)}
      />
      <TourNameSheet
        isOpen={isOpen}
        eyebrow={eyebrow}
        title={t('tours.actions.rename')}
        initialName={tour.name}
        onSave={handleSave}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
