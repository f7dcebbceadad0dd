import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText.js';
import { Screen } from '../components/Screen.js';
import { LegendSection } from './Legend/LegendSection.js';
// Drawn by the map's own style, with `npm run legend`.
import picturesBySection from './Legend/pictures.json';

export function LegendScreen() {
  const { t } = useTranslation();

  return (
    <Screen isScrolling hasBack title={t('legend.title')}>
      <AppText tone="muted">{t('legend.intro')}</AppText>
      {Object.entries(picturesBySection).map(([section, pictures]) => (
        <LegendSection key={section} section={section} pictures={pictures} />
      ))}
    </Screen>
  );
}
