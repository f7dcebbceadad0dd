import { nanoid } from '@reduxjs/toolkit';
import { mapFolder } from '../regions/mapFolders.js';
import { DownloadError, failureOfStatus } from './failures.js';

const PARTIAL_CONTENT = 206;

function failureOfReply({ status, bytes, type }, part, packageBytes) {
  if (status === PARTIAL_CONTENT) return bytes < part.length ? 'connection' : null;
  // Our server refuses in JSON. A captive portal's page can come with any status, even a 404.
  if (type.includes('json') || status >= 500) return failureOfStatus(status);
  return bytes === packageBytes ? 'rangeIgnored' : 'signInPage';
}

/** Fetches one part of a package, checks it and unpacks it into `folder`, all in native code. */
export async function fetchPart(files, { url, headers, packageBytes, part, folder, signal }) {
  // A stopped transfer can still open its file on Android. Without the folder it leaves nothing.
  const partDir = mapFolder(files, `part-${nanoid(8)}`);
  const zipPath = `${partDir}/part.zip`;
  const request = {
    url,
    headers: { ...headers, Range: `bytes=${part.offset}-${part.offset + part.length - 1}` },
    toPath: zipPath,
    isWanted: status => status === PARTIAL_CONTENT,
    signal,
  };

  try {
    await files.makeDir(partDir);
    const reply = await files.download(request).catch(cause => {
      throw new DownloadError(cause.isDiskFull ? 'noSpace' : 'connection', { cause });
    });
    const failure = failureOfReply(reply, part, packageBytes);
    if (failure) throw new DownloadError(failure);
    if ((await files.sha256(zipPath)) !== part.sha256) throw new DownloadError('corrupt');
    await files.unzip(zipPath, folder);
  } finally {
    await files.remove(partDir);
  }
}
