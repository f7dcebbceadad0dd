import { MAX_HIGHLIGHT_NOTE_CHARS, MAX_HIGHLIGHT_TITLE_CHARS } from '@radblatt/shared/limits.js';
import { clipText } from '../clipText.js';

// GPX has no list of symbols. These words cover Garmin's, OsmAnd's and Komoot's.
const SYMBOL_WORDS = {
  view: /scenic|view|summit|peak/i,
  cafe: /caf[eé]|coffee|restaurant|food|bakery/i,
  campsite: /camp/i,
  repair: /repair|bike.?shop|bicycle.?shop/i,
};

const categoryOf = symbol =>
  Object.keys(SYMBOL_WORDS).find(category => SYMBOL_WORDS[category].test(symbol)) ?? 'other';

const identityOf = ({ title, lon, lat }) => `${lon.toFixed(5)} ${lat.toFixed(5)} ${title}`;

/** A file's waypoints as the fields of highlights, less those that the rider already has. */
export function waypointHighlights(waypoints, { existing, untitled }) {
  const byIdentity = new Map();
  for (const { name, description, symbol, position } of waypoints) {
    const fields = {
      title: clipText(name || untitled, MAX_HIGHLIGHT_TITLE_CHARS),
      note: description === name ? '' : clipText(description, MAX_HIGHLIGHT_NOTE_CHARS),
      category: categoryOf(symbol),
      lon: position[0],
      lat: position[1],
    };
    byIdentity.set(identityOf(fields), fields);
  }
  for (const highlight of existing) byIdentity.delete(identityOf(highlight));
  return [...byIdentity.values()];
}
