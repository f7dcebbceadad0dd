import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.js';
import { PillButton } from '../../../components/PillButton.js';
import { Sheet } from '../../../components/Sheet.js';
import {
  useCanRecordInBackground,
  useRecordingControls,
} from '../../../data/recording/useRecording.js';
import { useSettings } from '../../../data/settings/useSettings.js';

/** The next thing that would let recording run in the background. */
function useRemedy() {
  const [{ bgRecording }, changeSettings] = useSettings();
  const { askForLocationAlways, openSettings } = useRecordingControls();
  const [wasRefused, setWasRefused] = useState(false);

  if (!bgRecording) {
    const onPress = () => changeSettings({ bgRecording: true });
    return { reason: 'switchedOff', labelKey: 'recording.background.switchOn', onPress };
  }
  if (wasRefused) {
    return { reason: 'needsPermission', labelKey: 'common.openSettings', onPress: openSettings };
  }
  const onPress = async () => setWasRefused(!(await askForLocationAlways()));
  return { reason: 'needsPermission', labelKey: 'recording.background.allow', onPress };
}

/** Warns that recording will pause out of sight, and starts it as soon as that is put right. */
export function BackgroundSheet({ onStart, onClose }) {
  const { t } = useTranslation();
  const canRecordInBackground = useCanRecordInBackground();
  const remedy = useRemedy();

  useEffect(() => {
    if (canRecordInBackground) onStart();
  }, [canRecordInBackground, onStart]);

  return (
    <Sheet
      eyebrow={t('recording.eyebrow')}
      title={t('recording.background.title')}
      onClose={onClose}
      actions={
        <>
          <PillButton label={t(remedy.labelKey)} onPress={remedy.onPress} />
          <PillButton
            kind="plain"
            label={t('recording.background.startAnyway')}
            onPress={onStart}
          />
        </>
      }
    >
      <AppText>{t(`recording.background.${remedy.reason}`)}</AppText>
      <AppText tone="muted">{t('recording.background.otherwise')}</AppText>
    </Sheet>
  );
}
