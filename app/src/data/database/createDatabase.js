import { migrate } from './migrate.js';
import { MIGRATIONS } from './migrations.js';

const FILE_NAME = 'radblatt.db';

/** The rider's database. Every write goes through `batch`, which is one transaction. */
export function createDatabase(sqlite) {
  let connection;
  return {
    async open() {
      connection ??= await sqlite.open(FILE_NAME);
      await migrate(connection, MIGRATIONS);
    },
    all: (sql, params) => connection.all(sql, params),
    first: async (sql, params) => (await connection.all(sql, params))[0] ?? null,
    batch: statements => connection.batch(statements),
  };
}
