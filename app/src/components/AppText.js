import { Text } from 'react-native';
import { typography } from '../theme/index.js';
import { useSurface } from './Surface.js';

// Type that is large already grows less with the system's text size, so that it still fits.
const MAX_SCALES = { title: 1.3, heading: 1.5, figure: 1.2 };
const DEFAULT_MAX_SCALE = 2;

export function AppText({ variant = 'body', tone = 'text', style, ...textProps }) {
  const surface = useSurface();

  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALES[variant] ?? DEFAULT_MAX_SCALE}
      style={[typography[variant], { color: surface[tone] }, style]}
      {...textProps}
    />
  );
}
