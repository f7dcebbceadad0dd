import MapIcon from 'lucide-react-native/icons/map';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/PillButton.js';
import { RoundButton } from '../../components/RoundButton.js';
import { BuyButton } from './BuyButton.js';
import { useRegionActions } from './useRegionActions.js';

const COMPACT_ICONS = { show: MapIcon, cancel: X };
const KINDS = { get: 'ink', cancel: 'plain' };

/** The next thing to do with a region: compact in its row, and in full in its sheet. */
export function RegionActionButton({ region, status, isCompact = false }) {
  const { t } = useTranslation();
  const actions = useRegionActions(region, status);

  const { action } = status;
  if (action === 'buy') return <BuyButton region={region} isCompact={isCompact} />;

  const spoken = t(`store.actions.${action}.spoken`, { name: region.name });
  if (isCompact && action in COMPACT_ICONS) {
    return <RoundButton icon={COMPACT_ICONS[action]} label={spoken} onPress={actions[action]} />;
  }

  return (
    <PillButton
      kind={KINDS[action]}
      label={t(`store.actions.${action}.label`)}
      aria-label={spoken}
      isCompact={isCompact}
      onPress={actions[action]}
    />
  );
}
