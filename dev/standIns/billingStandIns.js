import { createFakeBilling } from '../fakeBilling.js';

/** The fake store, with an account that outlives a relaunch and is out of reach in airplane mode. */
export function createBillingStandIns({ os, disk, controls, languageTag = 'en-GB' }) {
  const { isOnline } = controls.network;
  const fake = createFakeBilling({ os, memory: disk, isOnline, languageTag });
  return { libraries: fake.libraries, controls: { billing: fake.controls } };
}
