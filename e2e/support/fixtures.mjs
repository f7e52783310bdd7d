import { test as baseTest } from '@playwright/test';

import { startApiServer } from './apiServer.mjs';
import { createPhoneDriver } from './phone.mjs';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  scenario: ['full', { option: true }],

  server: [
    // Playwright reads a fixture's dependencies from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startApiServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  /** A newly seeded practice that no other test uses. */
  practice: async ({ server, scenario, timezoneId }, provide) => {
    await server.setModelBehaviour('draft');
    await provide(
      await server.callDevRoute('POST', '/practices', { scenario, timeZone: timezoneId }),
    );
  },

  phone: async ({ page, server, practice }, provide) => {
    await provide(await createPhoneDriver({ page, server, login: practice }));
  },
});
