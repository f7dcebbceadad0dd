import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { MAX_GPX_BYTES } from '../limits.js';
import { createPacer } from '../pacer.js';
import { segmentsOf } from '../track/segments.js';
import { addToContents, createGpxContents } from './gpxContents.js';
import { GpxRefusal } from './GpxRefusal.js';
import { sliceGpx } from './sliceGpx.js';
import { elementsNamed, parseXml } from './xmlElements.js';

function decode(bytes) {
  return legacyHookDecode(bytes, getEncoding(bytes, { defaultEncoding: 'utf-8' }).toLowerCase());
}

async function readContents(bytes, onProgress) {
  const letOthersRun = createPacer();
  const text = decode(bytes);
  await letOthersRun();

  const { slices, pointTagCount } = sliceGpx(text);
  const contents = createGpxContents();
  for (const [index, slice] of slices.entries()) {
    await letOthersRun();
    for (const root of elementsNamed('gpx', parseXml(slice))) addToContents(contents, root);
    onProgress?.((index + 1) / slices.length);
  }

  // The parser forgives a tag that is never closed, and the points after it end up inside it.
  const isComplete = contents.tracks.tagCount + contents.routes.tagCount === pointTagCount;
  if (!isComplete) throw new GpxRefusal('damaged');
  return contents;
}

function hasLength(line) {
  return segmentsOf(line).some(segment =>
    segment.some(point => point[0] !== segment[0][0] || point[1] !== segment[0][1]),
  );
}

function trackOf({ geometry, segmentStarts, times }) {
  // Planners with no terrain data write 0 for every height.
  const hasHeights = geometry.some(point => point[2] !== null && point[2] !== 0);
  return {
    geometry: hasHeights ? geometry : geometry.map(point => [point[0], point[1], null]),
    segmentStarts,
    times: times.some(time => time !== null) ? times : null,
  };
}

/** A single track names the tour. Of several, each names only a part, so the file's name leads. */
function titleOf(line, fileTitle) {
  const titles = line.titles.filter(title => title.hasPoints);
  const [first, second] = titles.length > 1 ? [fileTitle, titles[0]] : [titles[0], fileTitle];
  return {
    name: first.name || second.name || null,
    description: first.description || second.description,
  };
}

/**
 * Reads a GPX file's bytes as one tour: `{name, description, source, track, waypoints}`. Its line is
 * the file's tracks or, without any, its routes. Throws a GpxRefusal for a file that has no line, is
 * damaged or is too large. `onProgress` gets the share that has been read.
 */
export async function readGpx(bytes, { onProgress } = {}) {
  if (bytes.length > MAX_GPX_BYTES) throw new GpxRefusal('tooManyBytes');
  const contents = await readContents(bytes, onProgress);

  const line = [contents.tracks, contents.routes].find(hasLength);
  if (!line) throw new GpxRefusal('noTrack');
  return {
    ...titleOf(line, contents.title),
    source: line === contents.tracks ? 'track' : 'route',
    track: trackOf(line),
    waypoints: contents.waypoints,
  };
}
