import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/RoundButton.js';
import { usePlannerLaunch } from '../../data/planner/usePlannerLaunch.js';
import { RenewalNotice } from '../Store/RenewalNotice.js';
import { ActionPill } from './ActionPill.js';
import { CoverageBanner } from './CoverageBanner.js';
import { LayerButton } from './LayerButton.js';
import { MapControls } from './MapControls.js';
import { CompassButton } from './position/CompassButton.js';
import { LocateButton } from './position/LocateButton.js';
import { RecordButton } from './recording/RecordButton.js';
import { OffLineNotice } from './ride/OffLineNotice.js';
import { SearchPill } from './SearchPill.js';
import { ShownTourChip } from './tours/ShownTourChip.js';

/** What floats over the Map tab. Underway, search and plan shrink to leave the map to the rider. */
export function HomeControls({ isUnderway }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planner = usePlannerLaunch();

  const plan = { icon: Route, label: t('map.plan'), onPress: planner.open };
  const search = {
    label: t('map.search'),
    onPress: () => navigation.navigate('Search', { purpose: 'map' }),
  };

  return (
    <MapControls
      bar={!isUnderway && <SearchPill {...search} />}
      notices={
        <>
          <OffLineNotice />
          <CoverageBanner />
          <RenewalNotice isFloating />
          <ShownTourChip />
        </>
      }
      buttons={
        <>
          <LayerButton />
          <CompassButton />
          <LocateButton />
        </>
      }
      actions={
        <>
          <RecordButton />
          {isUnderway ? (
            <>
              <RoundButton kind="floating" {...plan} />
              <RoundButton kind="floating" icon={Search} {...search} />
            </>
          ) : (
            <ActionPill tone="accent" {...plan} />
          )}
        </>
      }
    />
  );
}
