import type { Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** Drives the preview as a user would. A string name must match exactly. */
export class AppDriver {
  tapCount = 0;

  constructor(readonly page: Page) {}

  async openApp({
    now = '2027-03-01T08:00',
    data,
  }: { now?: string; data?: object } = {}) {
    await this.page.goto(`/?now=${now}`);
    await (data
      ? this.callPreview('restore', data)
      : this.callPreview('waitUntilSettled'));
  }

  /** Calls a method of `window.preview`. */
  callPreview(method: string, ...parameters: unknown[]) {
    return this.page.evaluate(
      call => window.preview[call.method](...call.parameters),
      { method, parameters },
    );
  }

  getControl(name: string | RegExp, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  getField(name: string) {
    return this.getControl(name, 'textbox');
  }

  /** Finds text on the current screen, ignoring inactive tabs and anything beneath a sheet. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .first();
  }

  async tapControl(name: string | RegExp, role: Role = 'button') {
    this.tapCount += 1;
    await this.getControl(name, role).click();
  }

  /** Stops the page's timers during `performTaps`, so a double tap is quick on any machine. */
  async runWithPausedTimers(performTaps: () => Promise<void>) {
    await this.page.clock.pauseAt(Date.now() + 60_000);
    await performTaps();
    await this.page.clock.resume();
  }

  async doubleTapControl(name: string | RegExp) {
    await this.getControl(name).hover();
    await this.runWithPausedTimers(() =>
      this.getControl(name).dblclick({ delay: 100 }),
    );
  }

  selectTab(name: string) {
    return this.tapControl(name, 'tab');
  }

  selectOption(name: string) {
    return this.tapControl(name, 'radio');
  }

  async openFriend(tabName?: string) {
    await this.tapControl(/^Mirel Oss/);
    if (tabName) {
      await this.selectTab(tabName);
    }
  }

  async fillYearlyDate(day: string, month: string, year = '') {
    await this.getField('Day').fill(day);
    await this.tapControl(/^Month/);
    await this.selectOption(month);
    await this.getField('Year (optional)').fill(year);
  }

  async pickDate(fieldName: RegExp, value: string) {
    await this.tapControl(fieldName);
    await this.page.getByRole('dialog').locator('input').fill(value);
    await this.tapControl('Done');
  }

  async chooseFile(
    buttonName: string,
    name: string,
    content: string | Uint8Array,
  ) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapControl(buttonName),
    ]);
    await fileChooser.setFiles({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    });
  }

  /** Picks a generated image from the open photo-source sheet. */
  async chooseImage(width = 640, height = 480) {
    const dataUrl = await this.page.evaluate(
      size =>
        Object.assign(document.createElement('canvas'), size).toDataURL(
          'image/jpeg',
        ),
      { width, height },
    );
    await this.chooseFile(
      'Choose from library',
      'photo.jpg',
      Buffer.from(dataUrl.split(',')[1], 'base64'),
    );
  }

  /** Adds a photo from the Scrapbook tab. */
  async addPhoto(caption: string, width?: number, height?: number) {
    await this.tapControl('Add photo');
    await this.chooseImage(width, height);
    await this.getField('Caption').fill(caption);
    await this.tapControl('Save');
    await this.getControl('Add photo').waitFor();
  }

  async swipeLeft(target: Locator) {
    await target.hover();
    const { x, y, width, height } = await target.boundingBox();
    await this.page.mouse.move(x + width * 0.8, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width * 0.1, y + height / 2, { steps: 12 });
    await this.page.mouse.up();
  }

  async leaveAndReturn(awayMs: number) {
    await this.callPreview('background');
    await this.callPreview('advance', awayMs);
    await this.callPreview('foreground');
  }

  /** Turns the lock on, returns to Home and makes further prompts fail. */
  async enableLock() {
    await this.callPreview('set', { biometrics: 'pass' });
    await this.selectTab('Settings');
    await this.tapControl(/^Biometric lock/, 'switch');
    await this.selectTab('Circle');
    await this.callPreview('set', { biometrics: 'fail' });
  }

  async unlockApp() {
    await this.callPreview('set', { biometrics: 'pass' });
    await this.tapControl(/^(Try again|Unlock)$/);
  }

  /** Lists pending notifications, with `fireAt` as a UTC `time`. */
  async listPending() {
    const notifications = await this.callPreview('pending');
    return notifications.map(item => ({
      ...item,
      time: new Date(item.fireAt).toISOString().slice(0, 16),
    }));
  }
}
