import { nanoid } from '@reduxjs/toolkit';

/** Holds a folder for each install and each download. Only names are stored: iOS moves this path. */
export const mapsDir = files => `${files.documentsDir}/maps`;

export const mapFolder = (files, folderName) => `${mapsDir(files)}/${folderName}`;

/** No name is used twice, so deleting an old folder can never hit a new download. */
export const newFolderName = regionId => `${regionId}-${nanoid(8)}`;

export function toInstall(files, { region, folderName, downloadedAt }) {
  return { ...region, folderName, downloadedAt, folder: mapFolder(files, folderName) };
}
