import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText.js';
import { InkPanel } from '../components/InkPanel.js';
import { ListRow } from '../components/ListRow.js';
import { Screen } from '../components/Screen.js';
import { useServices } from '../data/ServicesContext.js';
import { useFormat } from '../i18n/useFormat.js';
import { spacing } from '../theme/index.js';
import { Logo } from './About/Logo.js';
import { useMapSources } from './About/useMapSources.js';
import { LinkRow } from './Settings/LinkRow.js';
import { SettingsSection } from './Settings/SettingsSection.js';

const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
const PRIVACY_TOPICS = ['ownData', 'search', 'planner', 'maps', 'purchases'];

export function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { config, os } = useServices().device;
  const { dataDates, terrain } = useMapSources();

  return (
    <Screen isScrolling hasBack title={t('settings.about.title')}>
      <InkPanel style={styles.nameplate}>
        <Logo />
        <View style={styles.names}>
          <AppText variant="title">{t('settings.about.name')}</AppText>
          <AppText tone="muted">
            {t('settings.about.version', { version: config.appVersion })}
          </AppText>
        </View>
      </InkPanel>

      <SettingsSection title={t('settings.about.sources')}>
        <LinkRow
          title={t('settings.about.osm.title')}
          subtitle={t('settings.about.osm.subtitle')}
          url={OSM_COPYRIGHT_URL}
        />
        <ListRow
          title={t('settings.about.dataDate')}
          subtitle={dataDates.map(format.date).join(' – ') || t('settings.about.noMaps')}
        />
        {dataDates.length > 0 && (
          <ListRow
            title={t('settings.about.terrain')}
            subtitle={
              terrain.value?.join(', ') ?? t(terrain.error ? 'common.loadFailed' : 'common.loading')
            }
          />
        )}
        <ListRow
          title={t('settings.licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
      </SettingsSection>

      <SettingsSection title={t('settings.privacy.title')}>
        {[...PRIVACY_TOPICS, os].map(topic => (
          <ListRow
            key={topic}
            title={t(`settings.privacy.${topic}.title`)}
            subtitle={t(`settings.privacy.${topic}.text`)}
          />
        ))}
      </SettingsSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  nameplate: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  names: { flex: 1 },
});
