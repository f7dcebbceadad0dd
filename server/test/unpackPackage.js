import { unzipSync } from 'fflate';

/** Every file in a package's parts, by name. */
export function unpackPackage(zip) {
  const parts = unzipSync(zip, { filter: entry => entry.name.startsWith('parts/') });
  return Object.assign({}, ...Object.values(parts).map(part => unzipSync(part)));
}
