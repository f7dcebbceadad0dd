import pg from 'pg';
import { SetupError } from '../config/SetupError.js';

const CONNECT_TIMEOUT_MS = 20_000;
const INSUFFICIENT_PRIVILEGE = '42501';

/** Runs `work` on a connection of its own, and explains a database that cannot be used. */
export async function withConnection(databaseUrl, work) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} ` +
        `(${error.message || error.code}). Start it, or set DATABASE_URL to its address and login.`,
      { cause: error },
    );
  }
  try {
    return await work(client);
  } catch (error) {
    if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
    const message = `The PostgreSQL login "${client.user}" needs more rights: ${error.message}.`;
    throw new SetupError(message, { cause: error });
  } finally {
    await client.end();
  }
}
