import { UNIT_SYSTEMS } from '@radblatt/shared/units.js';
import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../components/ListRow.js';
import { Screen } from '../components/Screen.js';
import { SwitchRow } from '../components/SwitchRow.js';
import { useServices } from '../data/ServicesContext.js';
import { useSettings } from '../data/settings/useSettings.js';
import { ChoiceRow } from './Settings/ChoiceRow.js';
import { LinkRow } from './Settings/LinkRow.js';
import { RecordingSettings } from './Settings/RecordingSettings.js';
import { SettingsSection } from './Settings/SettingsSection.js';

const LANGUAGES = [null, 'de', 'en'];

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const [settings, changeSettings] = useSettings();
  const { config, os } = useServices().device;

  const optionsOf = (setting, values) =>
    values.map(value => ({ value, label: t(`settings.${setting}.${value ?? 'device'}`) }));
  const mailSubject = encodeURIComponent(`Radblatt ${config.appVersion} (${os})`);

  return (
    <Screen isScrolling title={t('settings.title')}>
      <SettingsSection title={t('settings.sections.mapAndTours')}>
        <ListRow
          icon={BookOpen}
          title={t('settings.legend')}
          onPress={() => navigation.navigate('Legend')}
        />
        <ListRow
          icon={Archive}
          title={t('settings.backup')}
          onPress={() => navigation.navigate('Backup')}
        />
      </SettingsSection>

      <SettingsSection title={t('settings.sections.display')}>
        <ChoiceRow
          title={t('settings.units.title')}
          options={optionsOf('units', Object.keys(UNIT_SYSTEMS))}
          value={settings.units}
          onChange={units => changeSettings({ units })}
        />
        <ChoiceRow
          title={t('settings.language.title')}
          options={optionsOf('language', LANGUAGES)}
          value={settings.language}
          onChange={language => changeSettings({ language })}
        />
        <SwitchRow
          title={t('settings.keepScreenOn.title')}
          subtitle={t('settings.keepScreenOn.subtitle')}
          value={settings.keepScreenOn}
          onChange={keepScreenOn => changeSettings({ keepScreenOn })}
        />
      </SettingsSection>

      <RecordingSettings />

      <SettingsSection title={t('settings.sections.help')}>
        <LinkRow
          icon={Mail}
          title={t('settings.support.title')}
          subtitle={t('settings.support.subtitle', { email: config.supportEmail })}
          url={`mailto:${config.supportEmail}?subject=${mailSubject}`}
        />
        <ListRow
          icon={Info}
          title={t('settings.about.title')}
          value={config.appVersion}
          onPress={() => navigation.navigate('About')}
        />
      </SettingsSection>
    </Screen>
  );
}
