const CONNECT_TIMEOUT_MS = 15_000;
const SILENCE_TIMEOUT_MS = 20_000;

function toReply(status, bytes, headers = {}) {
  const typeHeader = Object.keys(headers).find(name => name.toLowerCase() === 'content-type');
  return { status, bytes, type: headers[typeHeader] ?? '' };
}

/**
 * Fetches a URL into a file, natively, and resolves with `{status, bytes, type}` for any status.
 * If `isWanted(status)` says no when the reply begins, the rest is not fetched.
 *
 * The library's promise cannot be relied on to end. On iOS a transfer that could be resumed only
 * calls `resumable`, and on Android a stopped one waits for its next bytes first.
 */
export function downloadFile(fs, { url, headers, toPath, isWanted, signal }) {
  let abort;

  return new Promise((resolve, reject) => {
    if (signal.aborted) throw new Error('The download was stopped');

    const { jobId, promise } = fs.downloadFile({
      fromUrl: url,
      toFile: toPath,
      headers,
      cacheable: false,
      connectionTimeout: CONNECT_TIMEOUT_MS,
      readTimeout: SILENCE_TIMEOUT_MS,
      begin(start) {
        if (isWanted(start.statusCode)) return;
        resolve(toReply(start.statusCode, start.contentLength, start.headers));
        fs.stopDownload(jobId);
      },
      resumable: () => reject(new Error('The connection was lost')),
    });
    promise.then(end => resolve(toReply(end.statusCode, end.bytesWritten, end.headers)), reject);

    abort = () => {
      reject(new Error('The download was stopped'));
      fs.stopDownload(jobId);
    };
    signal.addEventListener('abort', abort);
  }).finally(() => signal.removeEventListener('abort', abort));
}
