import FileUp from 'lucide-react-native/icons/file-up';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState.js';
import { PillButton } from '../../components/PillButton.js';
import { usePlannerLaunch } from '../../data/planner/usePlannerLaunch.js';
import { useGoToTab } from '../../navigation/useGoToTab.js';

/** Why the list is empty, and what to do about it. */
export function NoTours({ type, listing: { hasTours, hasRegions, clearFilters }, onImport }) {
  const { t } = useTranslation();
  const goToTab = useGoToTab();
  const planner = usePlannerLaunch();

  if (hasTours) {
    return (
      <EmptyState
        icon={FunnelX}
        title={t('tours.list.noMatch')}
        actionLabel={t('tours.list.clearFilters')}
        onAction={clearFilters}
      />
    );
  }

  if (type === 'own') {
    return (
      <EmptyState
        icon={Route}
        title={t('tours.list.noOwn')}
        actionLabel={t('tours.list.plan')}
        onAction={() => planner.open()}
      >
        <PillButton
          kind="plain"
          icon={FileUp}
          label={t('tours.import.choose')}
          onPress={onImport}
          style={styles.button}
        />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon={MapIcon}
      title={t(hasRegions ? `tours.list.noneInRegions.${type}` : 'tours.list.noRegion')}
      actionLabel={t('tours.list.openStore')}
      onAction={() => goToTab('Store')}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 200 },
});
