export const mapColors = {
  paper: '#efede6',
  labelPlate: 'rgba(255, 255, 255, 0.86)',
  statusBarBacking: 'rgba(255, 255, 255, 0.6)',
  regionOutline: 'rgba(25, 27, 32, 0.45)',
};
