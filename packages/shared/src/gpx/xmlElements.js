import { ENTITY_ACTION, EntityDecoder } from '@nodable/entities';
import { XMLParser } from 'fast-xml-parser';
import { GpxRefusal } from './GpxRefusal.js';

// In ordered form an element is `{[name]: children, ':@': attributes}`, and text is `{'#text'}`.
const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  trimValues: false,
  jPath: false,
  // Heart rates, turn hints and embedded pictures can make up most of a file.
  stopNodes: ['trkpt', 'trkseg', 'trk', 'wpt', 'gpx'].map(parent => `..${parent}.extensions`),
  // Entities that a file declares for itself are never expanded, so they cannot blow it up.
  entityDecoder: new EntityDecoder({ onInputEntity: () => ENTITY_ACTION.BLOCK }),
});

// The parser builds a text one character at a time, at some 40 bytes each. No field keeps this much.
const MAX_TEXT_CHARS = 100_000;

function clipLongTexts(xml) {
  if (xml.length <= MAX_TEXT_CHARS) return xml;
  const clip = piece =>
    piece.includes('>', MAX_TEXT_CHARS) ? piece : piece.slice(0, MAX_TEXT_CHARS);
  return xml.split('<').map(clip).join('<');
}

/** The nodes at the top of an XML document. */
export function parseXml(text) {
  try {
    return parser.parse(clipLongTexts(text));
  } catch (error) {
    throw new GpxRefusal('damaged', { cause: error });
  }
}

/** The `{attributes, children}` of each element of this name among the nodes. */
export function elementsNamed(name, nodes) {
  return nodes
    .filter(node => name in node)
    .map(node => ({ attributes: node[':@'] ?? {}, children: node[name] }));
}

/** The text of the first element of this name among the nodes; empty if there is none. */
export function textOf(name, nodes) {
  const element = nodes.find(node => name in node);
  if (!element) return '';
  return element[name].reduce((text, child) => text + (child['#text'] ?? ''), '').trim();
}
