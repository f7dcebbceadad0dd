export const mapColors = {
  paper: '#efede6',
  labelPlate: 'rgba(255, 255, 255, 0.86)',
  regionOutline: 'rgba(25, 27, 32, 0.45)',
};
