import { launchApp } from '../../test/launchApp.js';

test('closing the share sheet is no error', async () => {
  const { controls, services } = await launchApp();
  const path = `${services.device.files.cacheDir}/tour.gpx`;
  controls.files.write(path, 'tour');
  controls.sharing.cancelNext();
  await expect(services.device.sharing.shareFile({ path })).resolves.toBeUndefined();
});
