import AxeBuilder from '@axe-core/playwright';

import { MIN_TOUCH_SIZE } from '../../src/constants/layout';
import { THEME_IDS } from '../../src/constants/recordOptions';
import { expect, test } from './support/fixtures';
import {
  visitEmptyScreens,
  visitMainScreens,
  visitProfileScreens,
} from './support/screenVisitors';

const SCREEN_GROUPS = {
  empty: visitEmptyScreens,
  main: visitMainScreens,
  profile: visitProfileScreens,
};
const CONTROL_SELECTOR =
  'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

function listSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minimumSize) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minimumSize,
          )
          .map(control => control.outerHTML),
      MIN_TOUCH_SIZE,
    );
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

THEME_IDS.forEach((themeId, themeIndex) => {
  const viewport =
    themeIndex % 2 === 0
      ? { width: 320, height: 640 }
      : { width: 430, height: 932 };

  for (const [groupName, visitScreens] of Object.entries(SCREEN_GROUPS)) {
    test(`the ${groupName} screens are accessible in ${themeId} at width ${viewport.width}`, async ({
      app,
      page,
    }) => {
      test.slow();
      await page.setViewportSize(viewport);
      await visitScreens(app, themeId, async screenName => {
        await app.callPreview('waitUntilSettled');
        expect.soft(await listSeriousViolations(page), screenName).toEqual([]);
        expect.soft(await listSmallTargets(page), screenName).toEqual([]);
      });
    });
  }
});
