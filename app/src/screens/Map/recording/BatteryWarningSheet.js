import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.js';
import { PillButton } from '../../../components/PillButton.js';
import { Sheet } from '../../../components/Sheet.js';
import { SwitchRow } from '../../../components/SwitchRow.js';
import { useSettings } from '../../../data/settings/useSettings.js';

export function BatteryWarningSheet({ onStart, onClose }) {
  const { t } = useTranslation();
  const [, changeSettings] = useSettings();
  const [isLastTime, setIsLastTime] = useState(false);

  function handleStart() {
    changeSettings({ batteryWarnSeen: isLastTime });
    onStart();
  }

  return (
    <Sheet
      eyebrow={t('recording.eyebrow')}
      title={t('recording.battery.title')}
      onClose={onClose}
      actions={<PillButton label={t('recording.start')} onPress={handleStart} />}
    >
      <AppText>{t('recording.battery.message')}</AppText>
      <AppText tone="muted">{t('recording.battery.tip')}</AppText>
      <SwitchRow
        title={t('recording.battery.dontShowAgain')}
        value={isLastTime}
        onChange={setIsLastTime}
      />
    </Sheet>
  );
}
