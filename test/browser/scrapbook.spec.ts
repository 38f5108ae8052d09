import { buildBackupData } from '../support/recordBuilders';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.openApp({ data: buildBackupData() });
  await app.openFriend('Scrapbook');
});

for (const [width, height, expectedWidth, expectedHeight] of [
  [4000, 3000, 2048, 1536],
  [300, 200, 300, 200],
]) {
  test(`a ${width}×${height} photo is stored at ${expectedWidth}×${expectedHeight}`, async ({
    app,
  }) => {
    await app.addPhoto('Snow day', width, height);
    const image = app.getControl(/Snow day/).locator('img');
    await expect(image).toHaveJSProperty('naturalWidth', expectedWidth);
    await expect(image).toHaveJSProperty('naturalHeight', expectedHeight);
  });
}

test('a file that is no image gets a message and stores nothing', async ({
  app,
}) => {
  await app.tapControl('Add photo');
  await app.chooseFile('Choose from library', 'notes.jpg', 'hello');
  await expect(app.getText('not an image')).toBeVisible();
  expect(await app.callPreview('files')).toEqual([]);
});

for (const [permission, buttonName] of [
  ['camera', 'Take a photo'],
  ['photos', 'Choose from library'],
]) {
  test(`denied ${permission} access links to system settings`, async ({
    app,
  }) => {
    await app.callPreview('set', { [permission]: 'denied' });
    await app.tapControl('Add photo');
    await app.tapControl(buttonName);
    await app.tapControl('Open settings');
    expect(await app.callPreview('listSystemCalls')).toEqual([
      'settings:application',
    ]);
  });
}

test('the viewer swipes to the next photo', async ({ app, page }) => {
  await app.addPhoto('Older');
  await app.addPhoto('Newer');
  await app.tapControl(/Newer/);
  await app.swipeLeft(page.getByRole('dialog'));
  await expect(page.getByRole('dialog')).toContainText('Older');
});

test('caption and date are edited from the viewer', async ({ app }) => {
  await app.addPhoto('Snow day');
  await app.tapControl(/Snow day/);
  await app.tapControl('Edit photo');
  await app.getField('Caption').fill('First snow');
  await app.pickDate(/^Date/, '2024-01-09');
  await app.tapControl('Save');
  await expect(app.getControl(/First snow 9 Jan 2024/)).toBeVisible();
});
