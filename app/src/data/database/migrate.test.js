import { installApp } from '../../../test/launchApp.js';
import { migrate, NewerDatabaseError } from './migrate.js';

const FIRST = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('kept')"];
const SECOND = ['ALTER TABLE notes ADD COLUMN stars INTEGER DEFAULT 3'];

async function databaseAt(migrations) {
  const { services } = await installApp();
  const connection = await services.device.sqlite.open('notes.db');
  await migrate(connection, migrations);
  return connection;
}

test('an update runs only the versions that are new', async () => {
  const connection = await databaseAt([FIRST]);
  await migrate(connection, [FIRST, SECOND]);
  expect(await connection.all('SELECT * FROM notes')).toEqual([{ text: 'kept', stars: 3 }]);
});

test('a version that fails midway leaves the one before whole', async () => {
  const connection = await databaseAt([FIRST]);
  await expect(migrate(connection, [FIRST, [...SECOND, 'NOT SQL']])).rejects.toThrow();
  expect(await connection.all('SELECT * FROM notes')).toEqual([{ text: 'kept' }]);
});

test('a database from a newer app is refused', async () => {
  const connection = await databaseAt([FIRST, SECOND]);
  await expect(migrate(connection, [FIRST])).rejects.toThrow(NewerDatabaseError);
});
