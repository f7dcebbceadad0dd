import { installApp } from '../../test/launchApp.js';

async function openNotes() {
  const { services, controls } = await installApp();
  const connection = await services.device.sqlite.open('notes.db');
  await connection.batch([
    ['CREATE TABLE notes (text TEXT NOT NULL)'],
    ['INSERT INTO notes VALUES (?)', ['kept']],
  ]);
  return { connection, controls };
}

const FAILING_INSERT = ['INSERT INTO notes VALUES (?)', [null]];

test('a batch that fails changes nothing', async () => {
  const { connection } = await openNotes();
  await expect(connection.batch([['DELETE FROM notes'], FAILING_INSERT])).rejects.toThrow();
  expect(await connection.all('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
});

test('no statement is sent after one that failed', async () => {
  const { connection, controls } = await openNotes();
  controls.sqlite.startLog();
  await expect(connection.batch([FAILING_INSERT, ['DELETE FROM notes']])).rejects.toThrow();
  expect(controls.sqlite.statements).not.toContain('DELETE FROM notes');
});

test('a full disk is named as the cause', async () => {
  const { connection, controls } = await openNotes();
  controls.sqlite.setDiskFull(true);
  const saving = connection.batch([['INSERT INTO notes VALUES (?)', ['more']]]);
  await expect(saving).rejects.toMatchObject({ isDiskFull: true });
});
