import { afterEach, expect, test, vi } from 'vitest';
import { createPacer } from './pacer.js';

afterEach(() => vi.useRealTimers());

async function didTimerRunAfter(busyMs) {
  vi.useFakeTimers({ toFake: ['Date'] });
  const letOthersRun = createPacer();
  let hasTimerRun = false;
  setTimeout(() => (hasTimerRun = true), 0);
  vi.setSystemTime(Date.now() + busyMs);
  await letOthersRun();
  return hasTimerRun;
}

test('short work goes straight on', async () => {
  expect(await didTimerRunAfter(10)).toBe(false);
});

test('long work lets waiting events through', async () => {
  expect(await didTimerRunAfter(500)).toBe(true);
});
