import { roundDegrees } from '../track/precision.js';
import { textOf } from './xmlElements.js';

// Devices write -32768, 9999 or 1e25 for "no height".
const MIN_HEIGHT_M = -500;
const MAX_HEIGHT_M = 9000;

const ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(?:Z|([+-]\d\d):?(\d\d))?$/;

/** NaN where the text is empty. Tools on German systems write a decimal comma. */
function readNumber(text = '') {
  return text.trim() === '' ? NaN : Number(text.replace(',', '.'));
}

/** A point element's `[lon, lat, ele]`, or null if it lies nowhere on Earth. */
export function readPoint({ attributes, children }) {
  const lon = readNumber(attributes.lon);
  const lat = readNumber(attributes.lat);
  const isOnEarth = Math.abs(lon) <= 180 && Math.abs(lat) <= 90;
  // Loggers write 0,0 while they have no fix.
  if (!isOnEarth || (lon === 0 && lat === 0)) return null;

  const heightM = readNumber(textOf('ele', children));
  const isHeightKnown = heightM >= MIN_HEIGHT_M && heightM <= MAX_HEIGHT_M;
  return [roundDegrees(lon), roundDegrees(lat), isHeightKnown ? heightM : null];
}

/** A point element's time in epoch milliseconds, or null. GPX times without a zone are UTC. */
export function readTime({ children }) {
  const parts = ISO_TIME.exec(textOf('time', children));
  if (!parts) return null;
  const zone = parts[3] ? `${parts[3]}:${parts[4]}` : 'Z';
  const time = Date.parse(`${parts[1]}T${parts[2]}${zone}`);
  return Number.isNaN(time) ? null : time;
}

/** An element's name, on one line, and its description. */
export function readTexts({ children }) {
  return {
    name: textOf('name', children).replace(/\s+/g, ' ').normalize(),
    description: textOf('desc', children) || textOf('cmt', children),
  };
}
