export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { sm: 8, md: 12, card: 16, panel: 32, pill: 999 };

export const sizes = {
  target: 48,
  button: 52,
  icon: 22,
  smallIcon: 18,
  sideColumn: 380,
  readableWidth: 640,
  wideScreen: 768,
};
