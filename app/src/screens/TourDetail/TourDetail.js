import MapIcon from 'lucide-react-native/icons/map';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ButtonRow } from '../../components/ButtonRow.js';
import { PillButton } from '../../components/PillButton.js';
import { RoundButton } from '../../components/RoundButton.js';
import { RideCard } from '../../components/tour/RideCard.js';
import { useTourLabels } from '../../components/tour/useTourLabels.js';
import { useExportGpx } from '../../data/tours/useExportGpx.js';
import { useShowTour } from '../../data/tours/useShowTour.js';
import { shadows } from '../../theme/index.js';
import { RideTourButton } from './companion/RideTourButton.js';
import { TourCompanion } from './companion/TourCompanion.js';
import { DeleteTourButton } from './DeleteTourButton.js';
import { PlannerRows } from './PlannerRows.js';
import { RenameTourButton } from './RenameTourButton.js';
import { useAsRidden } from './useAsRidden.js';

export function TourDetail({ tour, track }) {
  const { t } = useTranslation();
  const { kind, facts, description } = useTourLabels(tour);
  const showTour = useShowTour();
  const exportGpx = useExportGpx();
  const asRidden = useAsRidden(tour, track);
  const isOwn = tour.type === 'own';

  const showButton = (
    <PillButton
      kind="plain"
      isCompact
      icon={MapIcon}
      label={t('tours.actions.showOnMap')}
      onPress={() => showTour(tour)}
      style={shadows.floating}
    />
  );
  const exportButton = (
    <RoundButton
      icon={Share}
      label={t('tours.actions.export')}
      onPress={() => exportGpx({ name: tour.name, description, track })}
    />
  );
  const footer = (
    <ButtonRow>
      {isOwn && <RenameTourButton tour={tour} eyebrow={kind} />}
      {isOwn && <DeleteTourButton tour={tour} />}
      <RideTourButton tour={tour} />
    </ButtonRow>
  );

  return (
    <RideCard
      summary={asRidden.tour}
      track={asRidden.track}
      caption={facts ? `${kind} · ${facts}` : kind}
      description={description}
      mapAction={showButton}
      titleAction={isOwn && exportButton}
      footer={footer}
    >
      <View>
        <TourCompanion tour={tour} track={track} />
        <PlannerRows tour={tour} />
      </View>
    </RideCard>
  );
}
