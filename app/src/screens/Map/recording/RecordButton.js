import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCanRecordInBackground,
  useHasRecording,
  useRecordingControls,
} from '../../../data/recording/useRecording.js';
import { useSettings } from '../../../data/settings/useSettings.js';
import { colors } from '../../../theme/index.js';
import { ActionPill } from '../ActionPill.js';
import { BackgroundSheet } from './BackgroundSheet.js';
import { BatteryWarningSheet } from './BatteryWarningSheet.js';

/** Starts a recording, after whichever of location, battery and background needs a word first. */
export function RecordButton() {
  const { t } = useTranslation();
  const [{ batteryWarnSeen }] = useSettings();
  const hasRecording = useHasRecording();
  const canRecordInBackground = useCanRecordInBackground();
  const controls = useRecordingControls();
  const [openSheet, setOpenSheet] = useState(null);

  const closeSheet = () => setOpenSheet(null);

  function begin() {
    closeSheet();
    controls.begin();
  }

  function checkBackground() {
    if (canRecordInBackground) begin();
    else setOpenSheet('background');
  }

  async function handlePress() {
    if (!(await controls.askForLocation())) return;
    if (batteryWarnSeen) checkBackground();
    else setOpenSheet('battery');
  }

  if (hasRecording) return null;

  return (
    <>
      <ActionPill
        icon={CircleDot}
        iconColour={colors.danger}
        label={t('recording.record')}
        onPress={handlePress}
      />
      {openSheet === 'battery' && (
        <BatteryWarningSheet onStart={checkBackground} onClose={closeSheet} />
      )}
      {openSheet === 'background' && <BackgroundSheet onStart={begin} onClose={closeSheet} />}
    </>
  );
}
