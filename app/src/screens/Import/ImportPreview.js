import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Notice } from '../../components/Notice.js';
import { PillButton } from '../../components/PillButton.js';
import { RoundButton } from '../../components/RoundButton.js';
import { RideCard } from '../../components/tour/RideCard.js';
import { TourNameSheet } from '../../components/tour/TourNameSheet.js';
import { saveImportedTour } from '../../data/tours/importThunks.js';
import { WaypointSwitch } from './WaypointSwitch.js';

const PANEL_SHARE_WITH_SWITCH = 0.68;

export function ImportPreview({ gpx }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [name, setName] = useState(gpx.name);
  const [isRenaming, setIsRenaming] = useState(false);
  // Many files' waypoints are only turn hints, so taking them is the rider's choice.
  const [takesWaypoints, setTakesWaypoints] = useState(false);
  const [saving, setSaving] = useState('idle');

  const { track, measures, description, waypoints } = gpx;

  function handleRename(newName) {
    setName(newName);
    setIsRenaming(false);
  }

  function handleSave() {
    setSaving('running');
    dispatch(saveImportedTour({ ...gpx, name, waypoints: takesWaypoints ? waypoints : [] })).then(
      tourId => navigation.isFocused() && navigation.replace('TourDetail', { tourId }),
      () => setSaving('failed'),
    );
  }

  const footer = (
    <>
      {saving === 'failed' && <Notice tone="danger" message={t('common.saveFailed')} />}
      {waypoints.length > 0 && (
        <WaypointSwitch
          count={waypoints.length}
          value={takesWaypoints}
          onChange={setTakesWaypoints}
        />
      )}
      <PillButton
        label={t('tours.import.save')}
        isBusy={saving === 'running'}
        onPress={handleSave}
      />
    </>
  );

  return (
    <RideCard
      summary={{ ...measures, name }}
      track={track}
      caption={t('tours.import.preview', { count: track.segmentStarts.length })}
      description={description}
      titleAction={
        <RoundButton
          icon={Pencil}
          label={t('tours.actions.rename')}
          onPress={() => setIsRenaming(true)}
        />
      }
      footer={footer}
      panelShare={waypoints.length > 0 ? PANEL_SHARE_WITH_SWITCH : undefined}
    >
      <TourNameSheet
        isOpen={isRenaming}
        eyebrow={t('tours.import.title')}
        title={t('tours.actions.rename')}
        initialName={name}
        saveLabel={t('common.done')}
        onSave={handleRename}
        onClose={() => setIsRenaming(false)}
      />
    </RideCard>
  );
}
