import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { colors } from '../../../theme/index.js';
import { DropPin } from './DropPin.js';

export function SpotPin({ position }) {
  const { t } = useTranslation();
  if (!position) return null;
  return (
    <DropPin icon={Plus} colour={colors.ink} label={t('tours.map.spot')} position={position} />
  );
}
