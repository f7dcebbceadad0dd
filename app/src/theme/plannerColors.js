import { colors } from './colors.js';

export const legColors = {
  routed: colors.accent,
  kept: colors.accent,
  straight: colors.accent,
  routing: colors.resting,
  unrouted: colors.dangerText,
};

/** The shares of a plan, from the most to the least pleasant, as they show on the ink panel. */
export const surfaceColors = {
  paved: colors.accentOnInk,
  firm: '#f2d28b',
  rough: '#e07b4f',
  unknown: '#666b76',
};

export const trafficColors = {
  carFree: '#4fd1a1',
  light: '#d5ecb0',
  moderate: '#f5b544',
  heavy: '#f0655f',
  unknown: surfaceColors.unknown,
};
