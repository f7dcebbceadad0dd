import { readCatalogue } from '../catalogue/catalogueRepository.js';
import { catalogueChanged } from '../catalogue/catalogueSlice.js';
import { deleteDownloadStatement, readDownloads } from '../downloads/downloadRepository.js';
import { downloadsRead } from '../downloads/downloadsSlice.js';
import { saveQueue } from '../downloads/downloadThunks.js';
import { readInstalls } from './installRepository.js';
import { installsRead } from './installsSlice.js';
import { uninstallStatements } from './installThunks.js';
import { mapsDir, toInstall } from './mapFolders.js';
import { deleteMapFolders } from './storageSlice.js';

/**
 * Loads the catalogue, the installs and the queue, and squares them with the disk. A phone set up
 * from a backup has the records without the maps, and a kill can leave folders without a record.
 */
export const loadSavedRegions =
  () =>
  async (dispatch, getState, { database, device: { files } }) => {
    const [catalogue, installs, downloads, folderNames] = await Promise.all([
      readCatalogue(database),
      readInstalls(database),
      readDownloads(database),
      files.list(mapsDir(files)),
    ]);
    const hasFolder = record => folderNames.includes(record.folderName);
    const hasItsParts = download => download.doneBytes === 0 || hasFolder(download);

    dispatch(catalogueChanged(catalogue));
    dispatch(installsRead(installs.filter(hasFolder).map(record => toInstall(files, record))));
    dispatch(downloadsRead(downloads.filter(hasItsParts)));

    const lostInstalls = installs.filter(record => !hasFolder(record));
    const lostDownloads = downloads.filter(download => !hasItsParts(download));
    const corrections = [
      ...lostInstalls.flatMap(({ region }) => uninstallStatements(region.id)),
      ...lostDownloads.map(({ folderName }) => deleteDownloadStatement(folderName)),
    ];
    if (corrections.length > 0) await dispatch(saveQueue(corrections));

    const namesInUse = [...installs, ...downloads].map(record => record.folderName);
    dispatch(deleteMapFolders(folderNames.filter(name => !namesInUse.includes(name))));
  };
