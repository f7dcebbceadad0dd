// Works on fast-xml-parser's ordered output: a list of `{name: children, ':@': attributes}`.

// Some devices write -32768 or 1e25 where they know no height.
const MIN_HEIGHT_M = -1000;
const MAX_HEIGHT_M = 20_000;

const TIME_WITHOUT_ZONE = /:\d\d:[\d.]+$/;

function textOf(children, name) {
  const parts = children.find(child => child[name])?.[name] ?? [];
  const text = parts.length === 1 ? parts[0]['#text'] : parts.map(part => part['#text']).join('');
  return text?.trim() || null;
}

// Programs that run in a German locale have been seen to write decimal commas.
const toNumber = text => (text ? Number(text.replace(',', '.')) : NaN);

function pointOf(attributes, children) {
  const lon = toNumber(attributes?.lon);
  const lat = toNumber(attributes?.lat);
  if (!(Math.abs(lon) <= 180 && Math.abs(lat) <= 90)) return null;
  const heightM = toNumber(textOf(children, 'ele'));
  return [lon, lat, heightM >= MIN_HEIGHT_M && heightM <= MAX_HEIGHT_M ? heightM : null];
}

/** GPX times are UTC, also where the Z is left off. */
function timeOf(children) {
  const text = textOf(children, 'time');
  if (!text) return null;
  const time = Date.parse(TIME_WITHOUT_ZONE.test(text) ? `${text}Z` : text);
  return Number.isNaN(time) ? null : time;
}

const labelOf = children => ({
  name: textOf(children, 'name'),
  description: textOf(children, 'desc'),
});

function addPoint(lines, attributes, children) {
  const point = pointOf(attributes, children);
  if (!point || lines.length === 0) return;
  const line = lines[lines.length - 1];
  line.points.push(point);
  line.times.push(timeOf(children));
}

const newLine = label => ({ label, points: [], times: [] });

export const createCollection = () => ({ label: {}, segments: [], routes: [], waypoints: [] });

/** Adds the lines, waypoints and names in `elements` to the collection, in document order. */
export function collectGpx(elements, found) {
  for (const element of elements) {
    const attributes = element[':@'];
    if (element.trkpt) {
      addPoint(found.segments, attributes, element.trkpt);
      continue;
    }

    const [[name, children]] = Object.entries(element);
    if (name === '#text') continue;
    if (name === 'gpx' || name === 'metadata') {
      if (!found.label.name) found.label = labelOf(children);
    } else if (name === 'trk') {
      found.segments.push(newLine(labelOf(children)));
    } else if (name === 'trkseg') {
      found.segments.push(newLine(found.segments.at(-1)?.label));
    } else if (name === 'rte') {
      found.routes.push(newLine(labelOf(children)));
    } else if (name === 'rtept' || name === 'rpt') {
      addPoint(found.routes, attributes, children);
    } else if (name === 'wpt') {
      const position = pointOf(attributes, children)?.slice(0, 2);
      const symbol = textOf(children, 'sym') ?? textOf(children, 'type');
      if (position) found.waypoints.push({ ...labelOf(children), symbol, position });
    }
    collectGpx(children, found);
  }
}
