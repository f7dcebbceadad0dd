import Scan from 'lucide-react-native/icons/scan';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../components/ButtonRow.js';
import { PillButton } from '../../components/PillButton.js';
import { RoundButton } from '../../components/RoundButton.js';
import { Sheet } from '../../components/Sheet.js';
import { useRegionStatus } from '../../data/regions/useRegionStatus.js';
import { spacing } from '../../theme/index.js';
import { PendingNotice } from './PendingNotice.js';
import { RegionActionButton } from './RegionActionButton.js';
import { RegionBadges } from './RegionBadges.js';
import { RegionFacts } from './RegionFacts.js';
import { RegionNotice } from './RegionNotice.js';
import { RegionLocator } from './RegionLocator.js';
import { RegionProgress } from './RegionProgress.js';
import { useCountryName } from './useCountryName.js';
import { useRegionActions } from './useRegionActions.js';

const OUTLINE_SIZE = 140;

export function RegionSheet({ region, onClose }) {
  const { t } = useTranslation();
  const nameOfCountry = useCountryName();
  const status = useRegionStatus(region);
  const { showArea, cancel, remove } = useRegionActions(region, status);

  function handleDelete() {
    onClose();
    remove();
  }

  const actions = (
    <>
      <ButtonRow>
        <RoundButton icon={Scan} label={t('store.region.showArea')} onPress={showArea} />
        <RegionActionButton region={region} status={status} />
      </ButtonRow>
      {status.state === 'failed' && (
        <PillButton kind="plain" label={t('store.actions.cancel.label')} onPress={cancel} />
      )}
      {status.isInstalled && (
        <PillButton
          kind="danger"
          icon={Trash}
          label={t('store.delete.action')}
          onPress={handleDelete}
        />
      )}
    </>
  );

  return (
    <Sheet
      eyebrow={nameOfCountry(region.country)}
      title={region.name}
      onClose={onClose}
      actions={actions}
    >
      <RegionBadges region={region} status={status} />
      <View style={styles.overview}>
        <RegionLocator region={region} size={OUTLINE_SIZE} />
        <RegionFacts region={region} />
      </View>
      <RegionProgress region={region} status={status} />
      <RegionNotice region={region} status={status} />
      <PendingNotice productIds={[region.productId]} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  overview: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl },
});
