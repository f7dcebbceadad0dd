import { createVolume } from './files/createVolume.js';
import { createDownloadStandIn } from './files/downloadStandIn.js';
import { createFsStandIn, plainPath } from './files/fsStandIn.js';
import { createZipStandIn } from './files/zipStandIn.js';

const toBytes = content =>
  typeof content === 'string' ? Uint8Array.from(new TextEncoder().encode(content)) : content;

/** The file system, its downloads and zip archives. */
export function createFileStandIns({ os, disk, controls, serverUrl }) {
  const volume = createVolume({ os, disk });
  const fs = createFsStandIn({ os, volume });
  const zip = createZipStandIn({ volume });
  const downloads = createDownloadStandIn({
    os,
    volume,
    isOnline: controls.network.isOnline,
    hasServer: serverUrl !== undefined,
  });

  return {
    libraries: { fs: { ...fs.library, ...downloads.library }, zip: zip.library },
    controls: {
      files: {
        ...downloads.controls,
        read: path => volume.read(plainPath(path)),
        write: (path, content) => volume.writeWithFolders(plainPath(path), toBytes(content)),
        paths: volume.paths,
        freeBytes: volume.freeBytes,
        setFreeBytes: volume.setFreeBytes,
        isBackedUp: volume.isBackedUp,
        reads: fs.reads,
        dieWhileUnzipping: zip.dieWhileUnzipping,
      },
    },
  };
}
