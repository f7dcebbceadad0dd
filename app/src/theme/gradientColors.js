/** The elevation chart's fills, on ink. They differ in lightness too, for colour-blind riders. */
export const gradientColors = { gentle: '#4a66c9', rising: '#fbc94e', steep: '#f2643c' };
