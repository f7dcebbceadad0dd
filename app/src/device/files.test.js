import { installApp } from '../../test/launchApp.js';

async function setUp() {
  const { services, controls } = await installApp();
  const { files } = services.device;
  return { files, disk: controls.files, path: `${files.cacheDir}/note.txt` };
}

test('written and appended text comes back whole', async () => {
  const { files, path } = await setUp();
  await files.writeText(path, 'Allgäu ');
  await files.appendText(path, '🚲');
  expect(await files.readText(path)).toBe('Allgäu 🚲');
});

test('a copy replaces the file that is in its way', async () => {
  const { files, disk, path } = await setUp();
  disk.write('/new.txt', 'new');
  disk.write(path, 'old');
  await files.copy('/new.txt', path);
  expect(await files.readText(path)).toBe('new');
});

test('removing what is not there is no error', async () => {
  const { files, path } = await setUp();
  await expect(files.remove(path)).resolves.toBeUndefined();
});

test('a write to a full disk says so', async () => {
  const { files, disk, path } = await setUp();
  disk.setFreeBytes(2);
  await expect(files.writeText(path, 'long')).rejects.toMatchObject({ isDiskFull: true });
});

test('a write that fails for another reason does not blame the disk', async () => {
  const { files } = await setUp();
  await expect(files.writeText('/nowhere/a', '')).rejects.toMatchObject({ isDiskFull: false });
});
