import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './appDriver';

export const HOUR_MS = 3_600_000;

/** Every test fails on a console error, an uncaught exception or a request to another origin. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: [
    async ({ page, baseURL }, runTest) => {
      const problems: string[] = [];
      page.on(
        'console',
        message => message.type() === 'error' && problems.push(message.text()),
      );
      page.on('pageerror', error => problems.push(String(error.stack)));
      page.on(
        'request',
        request =>
          new URL(request.url()).origin !== baseURL &&
          problems.push(`Request to ${request.url()}`),
      );
      // Keeps interception on, so that a file chooser cannot open before its listener is ready.
      page.on('filechooser', () => undefined);

      await runTest(new AppDriver(page));

      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
