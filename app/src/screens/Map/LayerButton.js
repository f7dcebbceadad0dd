import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/RoundButton.js';
import { LayerSheet } from './LayerSheet.js';

export function LayerButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <RoundButton
        kind="floating"
        icon={Layers}
        label={t('map.layers.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LayerSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
