// Plays the downloads of @dr.pogodin/react-native-fs. Android writes into the target as bytes
// arrive, and rejects on a failure. iOS writes it at the end, and when a reply breaks off it only
// calls `resumable` and leaves the promise open.
import { joinBytes } from './joinBytes.js';

const never = () => new Promise(() => {});

export function createDownloadStandIn({ os, volume, isOnline, hasServer }) {
  const connections = new Map();
  const network = { fetch: hasServer ? (...request) => fetch(...request) : null, timeoutMs: null };
  let lastJobId = 0;

  function checkConnection(signal) {
    if (signal.aborted) throw signal.reason;
    if (!isOnline() || !network.fetch) throw new Error('Unable to resolve host');
  }

  async function withinTimeout(step, { readTimeout }, connection) {
    const timeOut = () => connection.abort(new Error('timeout'));
    const timer = setTimeout(timeOut, network.timeoutMs ?? readTimeout);
    try {
      return await step;
    } finally {
      clearTimeout(timer);
    }
  }

  async function receive(response, options, connection) {
    const reader = response.body.getReader();
    const chunks = [];
    try {
      for (;;) {
        const { done, value } = await withinTimeout(reader.read(), options, connection);
        if (done) return joinBytes(chunks);
        checkConnection(connection.signal);
        chunks.push(value);
      }
    } catch (error) {
      connection.abort(error);
      if (os === 'android') {
        volume.write(options.toFile, joinBytes(chunks));
        throw error;
      }
      options.resumable?.();
      return never();
    }
  }

  async function run(jobId, options, connection) {
    const { signal } = connection;
    checkConnection(signal);
    const request = { headers: options.headers, cache: 'no-store', signal };
    const response = await network.fetch(options.fromUrl, request);
    const contentLength = Number(response.headers.get('Content-Length') ?? -1);
    const reply = {
      jobId,
      statusCode: response.status,
      headers: Object.fromEntries(response.headers),
    };
    options.begin?.({ ...reply, contentLength });
    if (!response.ok) return { ...reply, bytesWritten: 0, body: await response.text() };

    const bytes = await receive(response, options, connection);
    volume.write(options.toFile, bytes);
    return { ...reply, bytesWritten: bytes.length };
  }

  return {
    library: {
      downloadFile(options) {
        const jobId = ++lastJobId;
        connections.set(jobId, new AbortController());
        const promise = run(jobId, options, connections.get(jobId));
        return { jobId, promise: promise.finally(() => connections.delete(jobId)) };
      },
      stopDownload: jobId => connections.get(jobId)?.abort(new Error('Download has been aborted')),
    },
    controls: {
      /** Answers downloads with a function in the shape of `fetch`, in place of a server. */
      answerDownloads: answer => (network.fetch = answer),
      /** Spares a test the phone's long wait for a reply that has stalled. */
      timeOutAfter: timeoutMs => (network.timeoutMs = timeoutMs),
    },
  };
}
