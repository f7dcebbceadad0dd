export { colors } from './colors.js';
export { shadows } from './shadows.js';
export { radii, sizes, spacing } from './spacing.js';
export { typography } from './typography.js';
