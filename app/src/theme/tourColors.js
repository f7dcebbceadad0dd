/** Tours that are not the shown one lie on the map like highlighter, so the ways stay readable. */
export const tourTint = 'rgba(39, 77, 211, 0.2)';

/** Each is dark enough for a white icon. */
export const highlightColors = {
  view: '#0369a1',
  cafe: '#a8500a',
  campsite: '#067353',
  repair: '#3f4451',
  other: '#be185d',
};
