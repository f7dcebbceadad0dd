export const mapColors = {
  paper: '#efede6',
  labelPlate: 'rgba(255, 255, 255, 0.86)',
  offeredRegion: '#8b8f99',
};
