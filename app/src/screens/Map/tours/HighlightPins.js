import { memo, useMemo } from 'react';
import { CATEGORY_ICONS } from '../../../components/highlight/categoryIcons.js';
import { useMapView } from '../../../components/map/mapContext.js';
import { useHighlightsWithin } from '../../../data/highlights/useHighlights.js';
import { highlightColors } from '../../../theme/tourColors.js';
import { DropPin } from './DropPin.js';
import { spaceOutPins } from './spaceOutPins.js';
import { useAreaInView } from './useAreaInView.js';

const HighlightPin = memo(function HighlightPin({ highlight, onPress }) {
  const { title, category, lon, lat } = highlight;
  return (
    <DropPin
      icon={CATEGORY_ICONS[category]}
      colour={highlightColors[category]}
      label={title}
      position={[lon, lat]}
      onPress={onPress && (() => onPress(highlight))}
    />
  );
});

/** The highlights in view. Without `onPress`, a tap on one goes to the map. */
export function HighlightPins({ onPress }) {
  const zoom = Math.round(useMapView().zoom);
  const highlights = useHighlightsWithin(useAreaInView());
  const pinned = useMemo(() => spaceOutPins(highlights, zoom), [highlights, zoom]);

  return pinned.map(highlight => (
    <HighlightPin key={highlight.id} highlight={highlight} onPress={onPress} />
  ));
}
