import { buildFullBackupData } from '../support/recordBuilders';
import { expect, test } from './support/fixtures';

const listNoteBodies = async app =>
  (await app.callPreview('snapshot')).notes.map(({ body }) => body);

test.beforeEach(({ app }) => app.openApp({ data: buildFullBackupData() }));

test.describe('the Notes tab', () => {
  test.beforeEach(({ app }) => app.openFriend('Notes'));

  test('a tap edits a note', async ({ app }) => {
    await app.tapControl(/^Moving to Porto/);
    await app.getField('Note').fill('Staying after all');
    await app.tapControl('Save');
    await expect(app.getControl(/^Staying after all/)).toBeVisible();
  });

  test('a long press deletes a note', async ({ app }) => {
    await app.getControl(/^Moving to Porto/).click({ delay: 1200 });
    await app.tapControl('Delete');
    await expect(app.getText('No notes yet')).toBeVisible();
  });

  test('the editor deletes a note', async ({ app }) => {
    await app.tapControl(/^Moving to Porto/);
    await app.tapControl('Delete note');
    await app.tapControl('Delete');
    await expect(app.getText('No notes yet')).toBeVisible();
  });

  test('text over the limit gets a message and stays', async ({ app }) => {
    await app.tapControl('Add note');
    await app.getField('Note').fill('a'.repeat(2001));
    await app.tapControl('Save');
    await expect(app.getText('Note is too long')).toBeVisible();
    await expect(app.getField('Note')).toHaveValue('a'.repeat(2001));
  });

  test('text over the limit survives the end of the process, in quick capture', async ({
    app,
    page,
  }) => {
    await app.tapControl('Add note');
    await app.getField('Note').fill('a'.repeat(2001));
    await app.callPreview('background');
    await page.reload();
    await app.tapControl('Quick capture');
    await expect(app.getField('What to remember')).toHaveValue(
      'a'.repeat(2001),
    );
  });

  test('leaving the foreground saves the note, and Save then updates it', async ({
    app,
  }) => {
    await app.tapControl('Add note');
    await app.getField('Note').fill('Half a');
    await app.leaveAndReturn(1000);
    expect((await listNoteBodies(app)).slice(1)).toEqual(['Half a']);
    await app.getField('Note').fill('Half a thought');
    await app.tapControl('Save');
    expect((await listNoteBodies(app)).slice(1)).toEqual(['Half a thought']);
  });
});

test.describe('quick capture', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.tapControl('Quick capture');
    await expect(app.getField('What to remember')).toBeFocused();
    await page.keyboard.type('Fig jam');
  });

  test('a note takes three taps', async ({ app }) => {
    await app.selectOption('Mirel Oss');
    await app.tapControl('Save');
    expect(await listNoteBodies(app)).toContain('Fig jam');
    expect(app.tapCount).toBe(3);
  });

  for (const [kind, tableName] of [
    ['Gift idea', 'giftIdeas'],
    ['Nudge', 'nudges'],
  ]) {
    test(`a ${kind.toLowerCase()} takes four taps`, async ({ app }) => {
      await app.selectOption(kind);
      await app.selectOption('Mirel Oss');
      await app.tapControl('Save');
      expect((await app.callPreview('snapshot'))[tableName][1].title).toBe(
        'Fig jam',
      );
      expect(app.tapCount).toBe(4);
    });
  }

  test('text without a person survives the end of the process', async ({
    app,
    page,
  }) => {
    await app.callPreview('background');
    await page.reload();
    await app.tapControl('Quick capture');
    await expect(app.getField('What to remember')).toHaveValue('Fig jam');
  });

  test('an automatically saved note goes when the text becomes a gift', async ({
    app,
  }) => {
    await app.selectOption('Mirel Oss');
    await app.leaveAndReturn(1000);
    expect(await listNoteBodies(app)).toContain('Fig jam');
    await app.selectOption('Gift idea');
    await app.tapControl('Save');
    expect(await listNoteBodies(app)).not.toContain('Fig jam');
  });
});
