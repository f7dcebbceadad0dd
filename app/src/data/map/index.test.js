import { at } from '@radblatt/shared/touring/test/tracks.js';
import { launchApp } from '../../../test/launchApp.js';
import { followStarted } from '../position/positionSlice.js';
import { viewChanged } from './mapSlice.js';

test('a map that follows the rider stores its view now and then, not at each fix', async () => {
  const { store, services } = await launchApp();
  const write = jest.spyOn(services.device.keyValue, 'write');
  store.dispatch(followStarted());
  for (let eastM = 0; eastM < 900; eastM += 5) {
    store.dispatch(viewChanged({ position: at(eastM), zoom: 13 }));
  }
  expect(write).toHaveBeenCalledTimes(5);
});
