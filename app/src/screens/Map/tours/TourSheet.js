import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { ButtonRow } from '../../../components/ButtonRow.js';
import { PillButton } from '../../../components/PillButton.js';
import { Sheet } from '../../../components/Sheet.js';
import { TourFigures } from '../../../components/tour/TourFigures.js';
import { useTourLabels } from '../../../components/tour/useTourLabels.js';
import { selectShownTourId, tourHidden } from '../../../data/tours/toursSlice.js';
import { useShowTour } from '../../../data/tours/useShowTour.js';

export function TourSheet({ tour, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showTour = useShowTour();
  const { kind, facts, description } = useTourLabels(tour);
  const isShown = useSelector(selectShownTourId) === tour.id;

  function toggleShown() {
    onClose();
    if (isShown) dispatch(tourHidden());
    else showTour(tour);
  }

  function openDetails() {
    onClose();
    navigation.navigate('TourDetail', { tourId: tour.id });
  }

  const actions = (
    <ButtonRow>
      <PillButton
        kind="plain"
        label={t(isShown ? 'tours.actions.hide' : 'tours.actions.showOnMap')}
        onPress={toggleShown}
      />
      <PillButton label={t('tours.actions.details')} onPress={openDetails} />
    </ButtonRow>
  );

  return (
    <Sheet eyebrow={kind} title={tour.name} actions={actions} onClose={onClose}>
      <TourFigures figures={tour} />
      <AppText tone="muted" numberOfLines={3}>
        {description || facts}
      </AppText>
    </Sheet>
  );
}
