import { PACKAGE_FILES } from '@radblatt/shared/package/packageFormat.js';

// Places and services take a few megabytes of memory for each region.
const MOST_LARGE_FILES_KEPT = 8;

/** Reads one file of an installed region, and keeps it for the regions that were asked for last. */
function cachedReader({ name, decode }, mostKept = Infinity) {
  const readsByFolder = new Map();

  async function read(files, folder) {
    try {
      return decode(await files.readText(`${folder}/${name}`));
    } catch (error) {
      readsByFolder.delete(folder);
      throw error;
    }
  }

  return (files, { folder }) => {
    const reading = readsByFolder.get(folder) ?? read(files, folder);
    // A Map keeps its keys in the order of insertion, so the first is the one unused for longest.
    readsByFolder.delete(folder);
    readsByFolder.set(folder, reading);
    if (readsByFolder.size > mostKept) readsByFolder.delete(readsByFolder.keys().next().value);
    return reading;
  };
}

export const readManifest = cachedReader(PACKAGE_FILES.manifest);
export const readTowns = cachedReader(PACKAGE_FILES.towns);
export const readPlaces = cachedReader(PACKAGE_FILES.places, MOST_LARGE_FILES_KEPT);
export const readServices = cachedReader(PACKAGE_FILES.services, MOST_LARGE_FILES_KEPT);
