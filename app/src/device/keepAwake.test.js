import { launchApp } from '../../test/launchApp.js';

test('the screen stays on until the last holder lets go', async () => {
  const { services, controls } = await launchApp();
  const releases = [services.device.keepAwake.hold(), services.device.keepAwake.hold()];

  const isAwakeAfter = releases.map(release => {
    release();
    return controls.screen.isKeptAwake();
  });

  expect(isAwakeAfter).toEqual([true, false]);
});
