import { writeFile } from 'node:fs/promises';
import { bboxOf } from '@radblatt/shared/geo/bbox.js';

const FILE_CODE = 9994;
const VERSION = 1000;
const POLYGON = 5;
const HEADER_BYTES = 100;

const doubles = values => Buffer.from(Float64Array.from(values).buffer);
const littleInts = values => Buffer.from(Int32Array.from(values).buffer);
const bigInts = values => littleInts(values).swap32();

function polygonRecord(ring, index) {
  const content = Buffer.concat([
    littleInts([POLYGON]),
    doubles(bboxOf(ring)),
    littleInts([1, ring.length, 0]),
    doubles(ring.flat()),
  ]);
  return Buffer.concat([bigInts([index + 1, content.length / 2]), content]);
}

/** Writes closed rings as the polygons of a shapefile, which counts its lengths in 16-bit words. */
export function writeWaterFile(path, rings) {
  const records = Buffer.concat(rings.map(polygonRecord));
  const header = [
    bigInts([FILE_CODE, 0, 0, 0, 0, 0, (HEADER_BYTES + records.length) / 2]),
    littleInts([VERSION, POLYGON]),
    doubles([...bboxOf(rings.flat()), 0, 0, 0, 0]),
  ];
  return writeFile(path, Buffer.concat([...header, records]));
}
