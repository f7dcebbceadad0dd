import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import { ContentError } from '../ContentError.js';

const HEADER_BYTES = 64 * 1024;
const LENGTH_BYTES = 4;
const NANODEGREES = 1e9;

/** Reads a protocol buffer message. `fields` gives the `[name, method]` of each wanted number. */
function readMessage(bytes, fields) {
  return new PbfReader(bytes).readFields((number, message, reader) => {
    const [name, method] = fields[number] ?? [];
    if (name) message[name] = reader[method]();
  }, {});
}

// The field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
function parsePbfHeader(bytes) {
  const blobStart = LENGTH_BYTES + bytes.readUInt32BE(0);
  const { size } = readMessage(bytes.subarray(LENGTH_BYTES, blobStart), {
    3: ['size', 'readVarint'],
  });
  const { raw, zipped } = readMessage(bytes.subarray(blobStart, blobStart + size), {
    1: ['raw', 'readBytes'],
    3: ['zipped', 'readBytes'],
  });
  const { box, timeS } = readMessage(raw ?? inflateSync(zipped), {
    1: ['box', 'readBytes'],
    32: ['timeS', 'readVarint'],
  });
  return { bbox: box ? parsePbfBox(box) : null, date: timeS ? new Date(timeS * 1000) : null };
}

function parsePbfBox(bytes) {
  const { west, south, east, north } = readMessage(bytes, {
    1: ['west', 'readSVarint'],
    2: ['east', 'readSVarint'],
    3: ['north', 'readSVarint'],
    4: ['south', 'readSVarint'],
  });
  return [west, south, east, north].map(edge => edge / NANODEGREES);
}

function parseXmlHeader(bytes) {
  const attribute = (element, name) =>
    bytes.toString().match(new RegExp(`<${element}\\b[^>]*\\b${name}=["']([^"']+)`))?.[1];
  const bbox = ['minlon', 'minlat', 'maxlon', 'maxlat'].map(name =>
    Number(attribute('bounds', name)),
  );
  const timestamp = attribute('osm', 'timestamp');
  return {
    bbox: bbox.every(Number.isFinite) ? bbox : null,
    date: timestamp ? new Date(timestamp) : null,
  };
}

/**
 * What an extract says about itself: the `bbox` that it was cut to (or null) and its `dataDate`.
 * Where it names no date, `isDated` is false and the day that the file was written stands in.
 */
export async function readExtractHeader(file) {
  try {
    const bytes = await buffer(createReadStream(file, { end: HEADER_BYTES }));
    const { bbox, date } = file.endsWith('.pbf') ? parsePbfHeader(bytes) : parseXmlHeader(bytes);
    const { mtime } = await stat(file);
    return { bbox, isDated: date !== null, dataDate: (date ?? mtime).toISOString().slice(0, 10) };
  } catch (error) {
    if (error.code === 'ENOENT') throw new ContentError(`${file} does not exist.`);
    if (error.syscall) throw new ContentError(`${file} cannot be read: ${error.message}`);
    throw new ContentError(`${file} is damaged, or is not an OpenStreetMap extract.`);
  }
}
