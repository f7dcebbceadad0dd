import { memo } from 'react';
import { MapLine } from '../../../components/map/MapLine.js';
import { trackOfPoints } from '../../../data/recording/rideLog.js';
import { useRecordedRide } from '../../../data/recording/useRecording.js';
import { colors } from '../../../theme/index.js';

const Piece = memo(function Piece({ pointBefore, points }) {
  const { geometry, segmentStarts } = trackOfPoints(
    pointBefore ? [pointBefore, ...points] : points,
  );

  // A casing would show as a nick wherever two pieces meet.
  return (
    <MapLine
      testID="recording-line"
      geometry={geometry}
      segmentStarts={segmentStarts}
      colour={colors.ink}
      width={4}
      hasCasing={false}
      level="foreground"
    />
  );
});

/** The ride so far. Full pieces never change, so a fix sends only the short tail to the map. */
export function RecordingLine() {
  const { pieces, tail } = useRecordedRide();

  return (
    <>
      <FullPieces pieces={pieces} />
      <Piece pointBefore={pieces.at(-1)?.at(-1)} points={tail} />
    </>
  );
}

const FullPieces = memo(function FullPieces({ pieces }) {
  return pieces.map((points, index) => (
    <Piece key={index} pointBefore={pieces[index - 1]?.at(-1)} points={points} />
  ));
});
