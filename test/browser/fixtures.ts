import { expect, test as base } from '@playwright/test';

import { drive } from './driver';

/** Gives each test the app, and fails it on any warning or error in the console. */
export const test = base.extend({
  app: async ({ page }, runTest) => {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.message));
    page.on('console', (message) => {
      // Chromium itself logs each request that a test refuses.
      const isRefusal = message.text().startsWith('Failed to load resource');
      if (['warning', 'error'].includes(message.type()) && !isRefusal)
        complaints.push(message.text());
    });
    await runTest(await drive(page, process.env.APP_URL));
    expect(complaints).toEqual([]);
  },
});

export { expect };
