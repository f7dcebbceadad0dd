import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.js';
import { PillButton } from '../../../components/PillButton.js';
import { Sheet } from '../../../components/Sheet.js';
import { useAccessExplanation } from '../../../data/position/useAccessExplanation.js';

/** Says why there is no position, whichever feature asked for it. */
export function LocationAccessSheet() {
  const { t } = useTranslation();
  const { obstacle, close, openSettings } = useAccessExplanation();

  if (!obstacle) return null;

  return (
    <Sheet
      eyebrow={t('position.access.eyebrow')}
      title={t(`position.access.${obstacle}.title`)}
      onClose={close}
      actions={
        <>
          <PillButton label={t('common.openSettings')} onPress={openSettings} />
          <PillButton kind="plain" label={t('position.access.notNow')} onPress={close} />
        </>
      }
    >
      <AppText>{t(`position.access.${obstacle}.message`)}</AppText>
      <AppText tone="muted">{t('position.access.mapStillWorks')}</AppText>
    </Sheet>
  );
}
