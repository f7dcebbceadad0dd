function readCycleway(value) {
  return value?.match(/^(?:opposite_)?(track|lane)$/)?.[1] ?? null;
}

/** What a road's own tags put on its 'left' or 'right' side: 'track', 'lane' or null. */
export function roadsideCycleway(tags, side) {
  const sideValue = tags[`cycleway:${side}`] ?? tags['cycleway:both'];
  if (sideValue) return readCycleway(sideValue);
  if (tags.oneway !== 'yes') return readCycleway(tags.cycleway);

  const taggedSide = tags.cycleway?.startsWith('opposite') ? 'left' : 'right';
  return side === taggedSide ? readCycleway(tags.cycleway) : null;
}
