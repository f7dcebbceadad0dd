/** A [lon, lat] position as react-native-maps takes it. */
export const toCoordinate = position => ({ longitude: position[0], latitude: position[1] });

export const toPosition = ({ longitude, latitude }) => [longitude, latitude];

export const toRegion = ([west, south, east, north]) => ({
  longitude: (west + east) / 2,
  latitude: (south + north) / 2,
  longitudeDelta: east - west,
  latitudeDelta: north - south,
});

export const toBbox = ({ longitude, latitude, longitudeDelta, latitudeDelta }) => [
  longitude - longitudeDelta / 2,
  latitude - latitudeDelta / 2,
  longitude + longitudeDelta / 2,
  latitude + latitudeDelta / 2,
];
