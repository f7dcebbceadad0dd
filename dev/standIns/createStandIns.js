import { createBillingStandIns } from './billingStandIns.js';
import { createExchangeStandIns } from './exchangeStandIns.js';
import { createFileStandIns } from './fileStandIns.js';
import { createSensorStandIns } from './sensorStandIns.js';
import { createSystemStandIns } from './systemStandIns.js';

const GROUPS = [
  createSystemStandIns,
  createFileStandIns,
  createExchangeStandIns,
  createSensorStandIns,
  createBillingStandIns,
];

/**
 * A phone without the hardware: `libraries` for createDevice, and the `controls` that steer them.
 * What a phone keeps across launches lives in `disk`, so handing the same one in again is a
 * relaunch. Each group sees the libraries and controls of those before it. The map needs a
 * renderer, so the caller brings its group as `createMapStandIns`.
 */
export async function createStandIns({ os, disk = new Map(), createMapStandIns, ...options }) {
  const libraries = { os };
  const controls = {};
  for (const createGroup of createMapStandIns ? [...GROUPS, createMapStandIns] : GROUPS) {
    const group = await createGroup({ os, disk, libraries, controls, ...options });
    Object.assign(libraries, group.libraries);
    Object.assign(controls, group.controls);
  }
  return { libraries, controls, disk };
}
