export const colors = {
  accent: '#274dd3',
  accentTint: '#eef1fb',
  accentHalo: 'rgba(39, 77, 211, 0.16)',
  accentOnInk: '#9db2ff',

  ink: '#191b20',
  inkRaised: '#2c2f36',
  inkLine: '#40444d',
  mutedOnInk: '#aeb2bb',
  resting: '#8b8f99',

  screen: '#f8f8fa',
  white: '#ffffff',
  row: '#f5f5f5',
  fill: '#ededf0',
  hairline: '#ececec',
  outline: '#d2d3d8',

  text: '#1a1a1a',
  muted: '#666666',

  // The state colours are too pale for text on white, so each has a darker twin.
  success: '#10b981',
  successText: '#067353',
  successTint: '#e4f7f0',
  warning: '#f59e0b',
  warningText: '#855000',
  warningTint: '#fef3dc',
  danger: '#ef4444',
  dangerText: '#b91c1c',
  dangerTint: '#fdecec',
  dangerOnInk: '#ff9b9b',

  backdrop: 'rgba(25, 27, 32, 0.5)',
  transparent: 'transparent',
};
