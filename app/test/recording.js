import { selectRecording } from '../src/data/recording/recordingSlice.js';
import { beginRecording } from '../src/data/recording/recordingThunks.js';
import { launchApp } from './launchApp.js';

/** Lets the work finish that a fix or a switch has set off. None of it waits on a timer. */
export const settle = () => new Promise(resolve => setImmediate(resolve));

export const recordingOf = app => selectRecording(app.store.getState());

/** The app on a phone where the rider has already decided on the location permission. */
export function launchWithLocation(grant, options) {
  const prepare = ({ controls }) => controls.permissions.setLocation(grant);
  return launchApp({ prepare, ...options });
}

export async function launchRecording(grant = 'always') {
  const app = await launchWithLocation(grant);
  await app.store.dispatch(beginRecording());
  await settle();
  return app;
}

export async function ride(app, stretch) {
  app.controls.gps.ride(stretch);
  await settle();
}

export async function killAndRelaunch(app) {
  const relaunched = await app.relaunch();
  await settle();
  return relaunched;
}
