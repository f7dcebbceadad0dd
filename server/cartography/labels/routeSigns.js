import { shortName } from './lettering.js';

const MAX_SHIELD_CHARS = 7;
const MAX_NAME_CHARS = 28;

const NETWORK_CODE = /^[ilnr]cn$/;
const WHOLE_NETWORK = /netz\b|netwerk|network/i;

/** A route's name without its code and section, or null where none would suit the map. */
export function routeTitle({ name }) {
  if (!name || WHOLE_NETWORK.test(name)) return null;
  const title = shortName(name.replace(/^\[.*?\]\s*/, '')).split(/ [-–] |: |, /)[0];
  return title.length <= MAX_NAME_CHARS ? title : null;
}

/** What a route's shield says: its code, if it has one. A district's whole network has none. */
export function shieldText({ ref, name }) {
  if (WHOLE_NETWORK.test(name ?? '')) return null;
  const code = ref?.split(';')[0].trim();
  return code && code.length <= MAX_SHIELD_CHARS && !NETWORK_CODE.test(code) ? code : null;
}
