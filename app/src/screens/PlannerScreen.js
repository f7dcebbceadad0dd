import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ErrorState } from '../components/ErrorState.js';
import { LoadingState } from '../components/LoadingState.js';
import { MapWithPanel } from '../components/MapWithPanel.js';
import { Screen } from '../components/Screen.js';
import { usePlan, useRestoredDraft } from '../data/planner/usePlanner.js';
import { usePanelFolding } from './Map/usePanelFolding.js';
import { LegSheet } from './Planner/LegSheet.js';
import { OptionsSheet } from './Planner/OptionsSheet.js';
import { PlanActions } from './Planner/PlanActions.js';
import { PlanMap } from './Planner/PlanMap.js';
import { PlanPanel } from './Planner/PlanPanel.js';
import { SaveSheet } from './Planner/SaveSheet.js';
import { WaypointSheet } from './Planner/WaypointSheet.js';

// The open panel has one height, whatever it holds, so the map never shifts under a finger.
const PANEL_SHARE = 0.42;
const PANEL_WITH_PROFILE_DP = 310;
const WARNING_ZOOM = 15;

export function PlannerScreen() {
  const { t } = useTranslation();
  const { status, reload } = useRestoredDraft();
  const { track } = usePlan();
  const { height } = useWindowDimensions();
  const folding = usePanelFolding();
  const camera = useRef(null);
  const [lastMark, setLastMark] = useState(null);
  const [sheet, setSheet] = useState(null);

  const mark = lastMark?.track === track ? lastMark : null;

  const closeSheet = () => setSheet(null);
  const openWaypoint = index => setSheet({ kind: 'waypoint', index });
  const openLeg = (index, position) => setSheet({ kind: 'leg', index, position });

  if (status !== 'ready') {
    return (
      <Screen hasBack title={t('planner.title')}>
        {status === 'failed' ? (
          <ErrorState message={t('planner.notOpened')} onRetry={reload} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  return (
    <>
      <MapWithPanel
        panelShare={Math.max(PANEL_SHARE, PANEL_WITH_PROFILE_DP / height)}
        isPanelScrolling={folding.isCollapsed}
        map={
          <PlanMap
            camera={camera}
            markedPosition={mark?.point}
            onWaypointPress={openWaypoint}
            onLegPress={openLeg}
          />
        }
        panel={
          <PlanPanel
            folding={folding}
            markedM={mark?.alongM ?? null}
            onMark={newMark => setLastMark({ ...newMark, track })}
            onWaypointPress={openWaypoint}
            onLegPress={openLeg}
            onWarningPress={position => camera.current.show({ position, zoom: WARNING_ZOOM })}
          />
        }
        footer={
          <PlanActions
            onOptions={() => setSheet({ kind: 'options' })}
            onSave={() => setSheet({ kind: 'save' })}
          />
        }
      />
      {sheet?.kind === 'waypoint' && <WaypointSheet index={sheet.index} onClose={closeSheet} />}
      {sheet?.kind === 'leg' && (
        <LegSheet index={sheet.index} position={sheet.position} onClose={closeSheet} />
      )}
      {sheet?.kind === 'options' && <OptionsSheet onClose={closeSheet} />}
      <SaveSheet isOpen={sheet?.kind === 'save'} onClose={closeSheet} />
    </>
  );
}
