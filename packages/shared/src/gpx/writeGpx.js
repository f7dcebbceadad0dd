import XMLBuilder from 'fast-xml-builder';
import { DEGREE_DECIMALS, heightOf } from '../track/precision.js';

const POINTS_PER_PIECE = 5000;

const OPENING = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Radblatt" xmlns="http://www.topografix.com/GPX/1/1">`;

// XML has no way to write most control characters, or half of a surrogate pair.
const NOT_XML = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const builder = new XMLBuilder();

function textElement(name, text) {
  return text ? builder.build({ [name]: text.replace(NOT_XML, '') }) : '';
}

function pointElement(point, time) {
  const lon = point[0].toFixed(DEGREE_DECIMALS);
  const lat = point[1].toFixed(DEGREE_DECIMALS);
  const heightM = heightOf(point);
  const ele = heightM === null ? '' : `<ele>${heightM}</ele>`;
  const when = Number.isFinite(time) ? `<time>${new Date(time).toISOString()}</time>` : '';
  return `<trkpt lat="${lat}" lon="${lon}">${ele}${when.replace('.000Z', 'Z')}</trkpt>\n`;
}

/**
 * A tour as GPX 1.1. The text comes in pieces, to be joined or appended to a file, so that a long
 * tour is never in memory whole.
 */
export function* writeGpx({ name, description, track }) {
  const texts = textElement('name', name) + textElement('desc', description);
  yield `${OPENING}\n<metadata>${texts}</metadata>\n<trk>${texts}\n<trkseg>\n`;

  const afterGap = new Set(track.segmentStarts.slice(1));
  for (let start = 0; start < track.geometry.length; start += POINTS_PER_PIECE) {
    const lines = track.geometry.slice(start, start + POINTS_PER_PIECE).map((point, offset) => {
      const gap = afterGap.has(start + offset) ? '</trkseg>\n<trkseg>\n' : '';
      return gap + pointElement(point, track.times?.[start + offset]);
    });
    yield lines.join('');
  }
  yield '</trkseg>\n</trk>\n</gpx>\n';
}
