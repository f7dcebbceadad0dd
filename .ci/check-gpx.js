// Usage: node .ci/check-gpx.js DIR
// Reads every GPX file that DIR/expected.tsv lists, and fails if one gives another result.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { GpxRefusal } from '@radblatt/shared/gpx/GpxRefusal.js';
import { readGpx } from '@radblatt/shared/gpx/readGpx.js';
import { measureTrack } from '@radblatt/shared/track/measureTrack.js';

const LENGTH_TOLERANCE = 0.001;
// The table rounds lengths to four decimals.
const ROUNDING_KM = 0.00005;

async function readTable(file) {
  const lines = (await readFile(file, 'utf8')).trim().split('\n');
  const [columns, ...rows] = lines.map(line => line.split('\t'));
  return rows.map(row => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
}

function compare(what, actual, expected) {
  return String(actual) === expected ? [] : [`${what} is ${actual}, not ${expected}`];
}

function compareTour({ name, source, track, waypoints }, expected) {
  const { lengthKm } = measureTrack(track);
  const allowedKm = Math.max(ROUNDING_KM, expected.lengthKm * LENGTH_TOLERANCE);
  const isLengthRight = Math.abs(lengthKm - expected.lengthKm) <= allowedKm;
  const expectedName = expected.special.split('name must read: ')[1];
  return [
    ...compare('the result', source, expected.result),
    ...compare('the segment count', track.segmentStarts.length, expected.segments),
    ...compare('the waypoint count', waypoints.length, expected.waypoints),
    ...(isLengthRight ? [] : compare('the length', lengthKm, expected.lengthKm)),
    ...(expectedName ? compare('the name', name, expectedName) : []),
  ];
}

async function findDifferences(file, expected) {
  try {
    return compareTour(await readGpx(await readFile(file)), expected);
  } catch (error) {
    if (!(error instanceof GpxRefusal)) throw error;
    return compare('the result', error.message, expected.result);
  }
}

const dir = process.argv[2];
const table = await readTable(path.join(dir, 'expected.tsv'));
let rightCount = 0;
for (const expected of table) {
  const differences = await findDifferences(path.join(dir, expected.file), expected);
  if (differences.length === 0) rightCount += 1;
  else console.error(`${expected.file}: ${differences.join('; ')}`);
}
console.log(`${rightCount} of ${table.length} GPX files give the expected result`);
process.exitCode = rightCount === table.length ? 0 : 1;
