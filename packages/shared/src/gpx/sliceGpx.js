import { MAX_GPX_POINTS } from '../limits.js';
import { GpxRefusal } from './GpxRefusal.js';

const SLICE_CHARS = 64 * 1024;
const CONTAINERS = new Set(['gpx', 'trk', 'trkseg', 'rte']);
const END_OF_RAW_TEXT = { '<!--': '-->', '<![CDATA[': ']]>' };
const LANDMARK =
  /<!--|<!\[CDATA\[|<(\/?)(?:[\w.-]+:)?(gpx|trk|trkseg|rte|trkpt|rtept|rpt|wpt)(?=[\s/>])[^<>]*>/;

/** Visits each tag that gives the file its shape, up to the end of the root element. */
function visitLandmarks(text, visit) {
  const landmark = new RegExp(LANDMARK, 'g');
  for (let match = landmark.exec(text); match; match = landmark.exec(text)) {
    const tag = match[0];
    if (match[2]) {
      visit({ name: match[2], isEnd: match[1] === '/', isEmpty: tag.endsWith('/>') }, match.index);
    } else {
      const rawTextEnd = text.indexOf(END_OF_RAW_TEXT[tag], landmark.lastIndex);
      landmark.lastIndex = rawTextEnd < 0 ? text.length : rawTextEnd;
    }
  }
}

/** Where the file can be cut between two points, and which elements are open there. */
function findCuts(text) {
  const cuts = [{ index: 0, open: [] }];
  const open = [];
  const counts = { gpx: 0, trk: 0, trkseg: 0, rte: 0, trkpt: 0, rtept: 0, rpt: 0, wpt: 0 };

  visitLandmarks(text, ({ name, isEnd, isEmpty }, index) => {
    if (counts.gpx === 0 && name !== 'gpx') throw new GpxRefusal('noTrack');
    if (isEnd) {
      if (open.pop() !== name) throw new GpxRefusal('damaged');
      return;
    }
    const isSliceFull = index - cuts[cuts.length - 1].index >= SLICE_CHARS;
    if (isSliceFull && CONTAINERS.has(open.at(-1))) cuts.push({ index, open: [...open] });
    if (open.includes(name)) throw new GpxRefusal('damaged');
    if (!isEmpty) open.push(name);
    counts[name] += 1;
  });

  if (open.length > 0) throw new GpxRefusal('damaged');
  return { cuts, counts };
}

/**
 * Cuts a GPX text into small documents, because the XML parser cannot pause and takes many seconds
 * over a large one. An element that a cut divides is opened again, marked `continued`. This quick
 * pass also refuses files that are cut off or too large, before any parsing.
 */
export function sliceGpx(text) {
  const { cuts, counts } = findCuts(text);
  const linePointCount = counts.trkpt > 1 ? counts.trkpt : counts.rtept + counts.rpt;
  if (linePointCount === 0) throw new GpxRefusal('noTrack');
  if (Math.max(linePointCount, counts.wpt) > MAX_GPX_POINTS) throw new GpxRefusal('tooManyPoints');

  const slices = cuts.map((cut, index) => {
    const next = cuts[index + 1] ?? { index: text.length, open: [] };
    const reopening = cut.open.map(name => `<${name} continued="true">`);
    const closing = next.open.map(name => `</${name}>`).reverse();
    return reopening.join('') + text.slice(cut.index, next.index) + closing.join('');
  });
  return { slices, pointTagCount: counts.trkpt + counts.rtept };
}
