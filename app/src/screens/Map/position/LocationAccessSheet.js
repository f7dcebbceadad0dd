import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.js';
import { PillButton } from '../../../components/PillButton.js';
import { Sheet } from '../../../components/Sheet.js';
import { useLocationAccess } from '../../../data/position/useLocationAccess.js';

/** Says why there is no position, whichever feature asked for it. */
export function LocationAccessSheet() {
  const { t } = useTranslation();
  const { access, isExplaining, closeExplanation, openSettings } = useLocationAccess();

  if (!isExplaining) return null;

  return (
    <Sheet
      eyebrow={t('position.access.eyebrow')}
      title={t(`position.access.${access}.title`)}
      onClose={closeExplanation}
      actions={
        <>
          <PillButton label={t('common.openSettings')} onPress={openSettings} />
          <PillButton kind="plain" label={t('position.access.notNow')} onPress={closeExplanation} />
        </>
      }
    >
      <AppText>{t(`position.access.${access}.message`)}</AppText>
      <AppText tone="muted">{t('position.access.mapStillWorks')}</AppText>
    </Sheet>
  );
}
