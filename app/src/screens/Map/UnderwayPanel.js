import { useWindowDimensions } from 'react-native';
import { PanelHandle } from './PanelHandle.js';
import { RecordingPanel } from './recording/RecordingPanel.js';
import { RidePanel } from './ride/RidePanel.js';
import { usePanelFolding } from './usePanelFolding.js';

const SHORT_SCREEN_DP = 700;

/** The ride and the recording. It starts folded where it would leave too little of the map. */
export function UnderwayPanel({ hasBoth }) {
  const { height } = useWindowDimensions();
  const folding = usePanelFolding({ isCollapsedByDefault: hasBoth || height < SHORT_SCREEN_DP });

  return (
    <>
      <PanelHandle folding={folding} />
      <RidePanel isCollapsed={folding.isCollapsed} />
      <RecordingPanel isCollapsed={folding.isCollapsed} />
    </>
  );
}
