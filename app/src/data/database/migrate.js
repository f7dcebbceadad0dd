export class NewerDatabaseError extends Error {}

/** Brings the database to the last of `migrations`, each version in one transaction. */
export async function migrate(connection, migrations) {
  const [{ user_version: storedVersion }] = await connection.all('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(`The database has version ${storedVersion}, from a newer app`);
  }
  for (let version = storedVersion + 1; version <= migrations.length; version++) {
    const statements = [...migrations[version - 1], `PRAGMA user_version = ${version}`];
    await connection.batch(statements.map(sql => [sql]));
  }
}
