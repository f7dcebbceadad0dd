/** Point elements along the meridian of 10° east. A thousandth of a degree is 111.195 m. */
export const pointsAt = (lats, { tag = 'trkpt', inside = '' } = {}) =>
  lats.map(lat => `<${tag} lat="${lat}" lon="10">${inside}</${tag}>`).join('\n');

/** So many latitudes from 47° northwards, 11.1195 m apart. */
export const latitudes = count =>
  Array.from({ length: count }, (_, index) => (470_000 + index) / 10_000);

export const trackText = (points = pointsAt([47, 47.01]), name = '') =>
  `<trk><name>${name}</name><trkseg>${points}</trkseg></trk>`;

export const gpxText = (body = trackText(), encoding = 'UTF-8') =>
  `<?xml version="1.0" encoding="${encoding}"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;
