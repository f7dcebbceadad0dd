import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

function socketAddressOf(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/** Stands between a server and its database, so that a test can play a restart of PostgreSQL. */
export async function startDatabaseProxy(databaseUrl) {
  const sockets = new Set();
  const proxy = net.createServer(socket => {
    sockets.add(socket);
    const upstream = net.connect(socketAddressOf(databaseUrl));
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  const listenOn = port => once(proxy.listen(port, '127.0.0.1'), 'listening');
  await listenOn(0);
  const { port } = proxy.address();

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;
  url.searchParams.delete('host');

  return {
    url: url.href,
    comeBack: () => listenOn(port),

    /** Cuts every connection and refuses new ones. */
    async goAway() {
      const closed = once(proxy.close(), 'close');
      for (const socket of sockets) socket.destroy();
      await closed;
    },
  };
}
