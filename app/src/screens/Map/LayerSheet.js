import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { ChoicePills } from '../../components/ChoicePills.js';
import { Notice } from '../../components/Notice.js';
import { PillButton } from '../../components/PillButton.js';
import { Sheet } from '../../components/Sheet.js';
import { useSettings } from '../../data/settings/useSettings.js';
import { useIsOnline } from '../../data/system/useIsOnline.js';

const LAYERS = ['cycle', 'open', 'both'];

export function LayerSheet({ onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ layer }, changeSettings] = useSettings();
  const isOnline = useIsOnline();

  function openLegend() {
    onClose();
    navigation.navigate('Legend');
  }

  return (
    <Sheet
      title={t('map.layers.title')}
      onClose={onClose}
      actions={
        <ButtonRow>
          <PillButton
            kind="plain"
            icon={BookOpen}
            label={t('map.layers.legend')}
            onPress={openLegend}
          />
          <PillButton label={t('common.done')} onPress={onClose} />
        </ButtonRow>
      }
    >
      <ChoicePills
        isWrapping
        label={t('map.layers.title')}
        options={LAYERS.map(value => ({ value, label: t(`map.layers.${value}`) }))}
        value={layer}
        onChange={value => changeSettings({ layer: value })}
      />
      <AppText tone="muted">{t(`map.layers.${layer}Hint`)}</AppText>
      {!isOnline && layer !== 'cycle' && (
        <Notice icon={WifiOff} message={t('map.layers.offline')} />
      )}
    </Sheet>
  );
}
