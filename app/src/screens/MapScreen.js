import { CycleMap } from '../components/map/CycleMap.js';
import { MapWithPanel } from '../components/MapWithPanel.js';
import { useIsRiding } from '../data/companion/useRide.js';
import { useHomeCamera } from '../data/map/useHomeCamera.js';
import { useMarkedPlace } from '../data/map/useMarkedPlace.js';
import { useHasRecording } from '../data/recording/useRecording.js';
import { useSettings } from '../data/settings/useSettings.js';
import { HomeControls } from './Map/HomeControls.js';
import { useControlsPadding } from './Map/MapControls.js';
import { PlacePin } from './Map/PlacePin.js';
import { FollowCamera } from './Map/position/FollowCamera.js';
import { PositionDot } from './Map/position/PositionDot.js';
import { RecordingLine } from './Map/recording/RecordingLine.js';
import { RideLayer } from './Map/ride/RideLayer.js';
import { HighlightPins } from './Map/tours/HighlightPins.js';
import { SelectionSheet } from './Map/tours/SelectionSheet.js';
import { SpotPin } from './Map/tours/SpotPin.js';
import { TourLayer } from './Map/tours/TourLayer.js';
import { useMapSelection } from './Map/tours/useMapSelection.js';
import { UnderwayPanel } from './Map/UnderwayPanel.js';

export function MapScreen() {
  const cameraProps = useHomeCamera();
  const [{ headingUp }] = useSettings();
  const isRiding = useIsRiding();
  const hasRecording = useHasRecording();
  const [markedPlace, unmarkPlace] = useMarkedPlace();
  const selection = useMapSelection();

  const isUnderway = isRiding || hasRecording;
  const padding = useControlsPadding({ hasChipAndActions: !isUnderway });

  function handlePress(position) {
    unmarkPlace();
    selection.selectTap(position);
  }

  const map = (
    <CycleMap
      {...cameraProps}
      padding={padding}
      isTurnable={headingUp}
      onPress={handlePress}
      onLongPress={selection.selectSpot}
      overlay={
        <>
          <HomeControls isUnderway={isUnderway} />
          <SelectionSheet selection={selection} />
        </>
      }
    >
      <TourLayer />
      <RideLayer />
      <RecordingLine />
      <HighlightPins onPress={selection.selectHighlight} />
      {markedPlace && (
        <PlacePin place={markedPlace} onPress={() => selection.selectSpot(markedPlace.position)} />
      )}
      <SpotPin position={selection.spot} />
      <PositionDot />
    </CycleMap>
  );

  return (
    <>
      <MapWithPanel
        map={map}
        panel={isUnderway && <UnderwayPanel hasBoth={isRiding && hasRecording} />}
      />
      <FollowCamera camera={cameraProps.ref} />
    </>
  );
}
