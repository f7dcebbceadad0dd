import { bboxOf, growBbox } from '@radblatt/shared/geo/bbox.js';
import Flatbush from 'flatbush';
import { toE7 } from '../graph/points.js';

/** The bytes of a spatial index over the edges' boxes. */
export function buildEdgeIndex({ edges, points }) {
  // Flatbush refuses to be empty, and an extract may hold no way at all.
  if (edges.firstPoint.length === 0) return new Uint8Array(0);

  const index = new Flatbush(edges.firstPoint.length, undefined, Int32Array);
  edges.firstPoint.forEach((firstPoint, edge) => {
    const line = [];
    for (let point = firstPoint; point <= edges.lastPoint[edge]; point++) {
      line.push([points.lonE7[point], points.latE7[point]]);
    }
    index.add(...bboxOf(line));
  });
  index.finish();
  return new Uint8Array(index.data);
}

/** Returns `edgesNear(position, radiusM)`: every edge within the radius, and some beyond it. */
export function openEdgeIndex(bytes) {
  if (bytes.length === 0) return () => [];

  const index = Flatbush.from(bytes.buffer);
  return (position, radiusM) => index.search(...growBbox(bboxOf([position]), radiusM).map(toE7));
}
