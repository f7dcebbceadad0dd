import { readPoint, readTexts, readTime } from './gpxValues.js';
import { elementsNamed, textOf } from './xmlElements.js';

/** All of a file's tracks, or all of its routes, as the segments of one line. */
function createLine() {
  return { geometry: [], segmentStarts: [], times: [], titles: [], tagCount: 0, isAfterGap: true };
}

function addPoint(line, element) {
  const point = readPoint(element);
  if (!point) return;
  if (line.isAfterGap) line.segmentStarts.push(line.geometry.length);
  line.isAfterGap = false;
  line.titles[line.titles.length - 1].hasPoints = true;
  line.geometry.push(point);
  line.times.push(readTime(element));
}

function addTrack(line, track) {
  if (!track.attributes.continued) line.titles.push(readTexts(track));
  for (const segment of elementsNamed('trkseg', track.children)) {
    if (!segment.attributes.continued) line.isAfterGap = true;
    for (const point of elementsNamed('trkpt', segment.children)) {
      line.tagCount += 1;
      addPoint(line, point);
    }
  }
}

/** Garmin keeps the road's shape between two route points inside the first of them. */
function shapePointsOf(routePoint) {
  return elementsNamed('extensions', routePoint.children)
    .flatMap(extensions => elementsNamed('RoutePointExtension', extensions.children))
    .flatMap(extension => elementsNamed('rpt', extension.children));
}

function addRoute(line, route) {
  if (!route.attributes.continued) {
    line.titles.push(readTexts(route));
    line.isAfterGap = true;
  }
  for (const routePoint of elementsNamed('rtept', route.children)) {
    line.tagCount += 1;
    for (const point of [routePoint, ...shapePointsOf(routePoint)]) addPoint(line, point);
  }
}

function addWaypoint(waypoints, element) {
  const point = readPoint(element);
  if (!point) return;
  const symbol = textOf('sym', element.children) || textOf('type', element.children);
  waypoints.push({ ...readTexts(element), symbol, position: [point[0], point[1]] });
}

/** What has been read of a file so far. */
export function createGpxContents() {
  return { title: null, tracks: createLine(), routes: createLine(), waypoints: [] };
}

/** Adds the root element of the file's next slice. */
export function addToContents(contents, root) {
  // GPX 1.1 names the file in its metadata, and 1.0 in the root itself.
  contents.title ??= readTexts(elementsNamed('metadata', root.children)[0] ?? root);
  for (const element of elementsNamed('wpt', root.children))
    addWaypoint(contents.waypoints, element);
  for (const element of elementsNamed('rte', root.children)) addRoute(contents.routes, element);
  for (const element of elementsNamed('trk', root.children)) addTrack(contents.tracks, element);
}
