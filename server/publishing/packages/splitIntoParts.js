const MAX_PART_BYTES = 8_000_000;
// The phone holds one part beside the unpacked ones, and checks for 10% of room to spare.
const MAX_PART_SHARE = 0.05;

const ZIP_END_BYTES = 22;
// An entry's local header and its record in the zip's directory. Both repeat the name.
const ZIP_ENTRY_BYTES = 30 + 46;

const zippedBytes = file => ZIP_ENTRY_BYTES + 2 * file.name.length + file.bytes;

/** Groups files, `{name, bytes}`, in order. One that is larger than a part may be stands alone. */
export function splitIntoParts(files) {
  const totalBytes = files.reduce((sum, file) => sum + zippedBytes(file), 0);
  const capacityBytes = Math.min(MAX_PART_BYTES, totalBytes * MAX_PART_SHARE) - ZIP_END_BYTES;

  const parts = [];
  let roomBytes = 0;
  for (const file of files) {
    if (zippedBytes(file) > roomBytes) {
      parts.push([]);
      roomBytes = capacityBytes;
    }
    parts.at(-1).push(file);
    roomBytes -= zippedBytes(file);
  }
  return parts;
}
