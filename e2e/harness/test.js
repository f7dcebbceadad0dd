import { test as base, expect } from '@playwright/test';
import { createPhone } from './createPhone.js';

export { expect };

/** Each test gets a `phone` with a fresh install, and fails if the app throws. */
export const test = base.extend({
  async phone({ page }, runTest) {
    const appErrors = [];
    page.on('pageerror', error => appErrors.push(error.stack));
    await runTest(await createPhone(page, process.env.PREVIEW_URL));
    expect(appErrors).toEqual([]);
  },
});
