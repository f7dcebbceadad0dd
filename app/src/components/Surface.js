import { createContext, useContext } from 'react';
import { colors } from '../theme/index.js';

export const SURFACES = {
  light: {
    isInk: false,
    background: colors.screen,
    text: colors.text,
    muted: colors.muted,
    accent: colors.accent,
    success: colors.successText,
    warning: colors.warningText,
    danger: colors.dangerText,
    fill: colors.fill,
    line: colors.outline,
  },
  ink: {
    isInk: true,
    background: colors.ink,
    text: colors.white,
    muted: colors.mutedOnInk,
    accent: colors.accentOnInk,
    success: colors.success,
    warning: colors.warning,
    danger: colors.dangerOnInk,
    fill: colors.inkRaised,
    line: colors.inkLine,
  },
};

export const SurfaceContext = createContext(SURFACES.light);

/** The colours that are readable on whatever lies behind the component. */
export const useSurface = () => useContext(SurfaceContext);
