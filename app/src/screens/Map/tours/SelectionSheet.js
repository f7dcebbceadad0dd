import { HighlightSheet } from './HighlightSheet.js';
import { SpotSheet } from './SpotSheet.js';
import { TappedToursSheet } from './TappedToursSheet.js';

/** The sheet for a selection. It reads the map's view, so it belongs in the map's overlay. */
export function SelectionSheet({ selection: { tap, spot, highlight, clear } }) {
  if (highlight) return <HighlightSheet highlight={highlight} onClose={clear} />;
  if (spot) return <SpotSheet position={spot} onClose={clear} />;
  if (tap) return <TappedToursSheet key={String(tap)} position={tap} onClose={clear} />;
  return null;
}
