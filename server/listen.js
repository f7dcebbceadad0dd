import { once } from 'node:events';
import http from 'node:http';
import { SetupError } from './config/SetupError.js';

// Longer than the 60 s for which load balancers commonly reuse a connection.
const KEEP_ALIVE_MS = 65_000;
const REQUEST_ARRIVAL_MS = 20_000;
// Shorter than the 30 s after which process managers commonly kill.
const DRAIN_MS = 25_000;
const IDLE_SWEEP_MS = 100;

/** Serves `app`. `drain()` takes no new connections and lets the answers under way finish. */
export async function listen(app, { host, port }) {
  const timeouts = { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_ARRIVAL_MS };
  const server = http.createServer(timeouts, app);
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new SetupError(`Cannot listen on port ${port} (${error.code}). Set PORT to a free one.`, {
      cause: error,
    });
  }

  async function drain() {
    server.prependListener('request', (_req, res) => res.setHeader('Connection', 'close'));
    // close() ends only the connections that are idle at that moment.
    const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
    await once(server.close(), 'close');
    clearInterval(sweep);
    clearTimeout(deadline);
  }

  return { port: server.address().port, drain };
}
