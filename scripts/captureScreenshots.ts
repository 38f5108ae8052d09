import { chromium } from '@playwright/test';

import { findChromiumPath } from './chromiumPath';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const ANIMATION_TIMEOUT_MS = 800;

/** Captures the README's screenshots from the preview, with the sample circle. */
async function captureScreenshots(): Promise<void> {
  const { build, preview } = await import('vite');
  await build({ logLevel: 'error' });
  const server = await preview({ preview: { port: 0 } });
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({
    viewport: { width: 390, height: 800 },
    deviceScaleFactor: 1.5,
  });

  const selectTab = (name: string) => page.getByRole('tab', { name }).click();
  const saveScreenshot = async (name: string): Promise<void> => {
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
  };

  try {
    await page.goto(`${server.resolvedUrls?.local[0]}?now=2027-03-01T08:00`);
    await page.evaluate('window.preview.loadSample()');
    await saveScreenshot('home');

    await page
      .getByRole('button', { name: /^Mirel Oss/ })
      .first()
      .click();
    await saveScreenshot('overview');
    await selectTab('Scrapbook');
    await saveScreenshot('scrapbook');

    await page.getByRole('button', { name: 'Back' }).click();
    await selectTab('Settings');
    await page.getByRole('radio', { name: 'Midnight Velvet' }).click();
    await selectTab('Reminders');
    await saveScreenshot('reminders');
  } finally {
    await browser.close();
    await server.close();
  }
}

captureScreenshots();
