import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useLocationAccess } from '../../data/position/useLocationAccess.js';
import { useSettings } from '../../data/settings/useSettings.js';
import { SettingsSection } from './SettingsSection.js';

export function RecordingSettings() {
  const { t } = useTranslation();
  const [{ bgRecording, batteryWarnSeen }, changeSettings] = useSettings();
  const { access, isAlwaysAllowed, change: changeAccess } = useLocationAccess();

  const accessKey = access === 'precise' && isAlwaysAllowed ? 'always' : access;

  return (
    <SettingsSection title={t('settings.sections.recording')}>
      <SwitchRow
        title={t('settings.background.title')}
        subtitle={t(bgRecording ? 'settings.background.on' : 'settings.background.off')}
        value={bgRecording}
        onChange={isOn => changeSettings({ bgRecording: isOn })}
      />
      <SwitchRow
        title={t('settings.batteryWarning.title')}
        subtitle={t('settings.batteryWarning.subtitle')}
        value={!batteryWarnSeen}
        onChange={isOn => changeSettings({ batteryWarnSeen: !isOn })}
      />
      <ListRow
        title={t('settings.access.title')}
        subtitle={t(`settings.access.${accessKey}`)}
        onPress={changeAccess}
      />
    </SettingsSection>
  );
}
