import { Profiler } from 'react';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../App';
import { saveNote } from '../../src/services/notes';
import { buildFullBackupData } from '../support/recordBuilders';
import { launchApp } from '../support/serviceHarness';

const NOTE_KEY = { id: 'note', friendId: 'mirel' };

jest.useFakeTimers();

/** Runs several rounds, because a render can start a query whose result causes another render. */
async function waitUntilSettled() {
  for (let round = 0; round < 5; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(200));
  }
}

/** Renders with React Native's own components and the libraries' native builds, unlike the preview. */
async function renderApp({ onRender = () => undefined } = {}) {
  const { device } = await launchApp({ data: buildFullBackupData() });
  const application = device.startProcess();
  const runtime = await application.startRuntime();
  await saveNote(runtime, NOTE_KEY, { body: 'First', color: 'mint' });
  await runtime.reminderQueue.flushTopUp();
  render(
    <Profiler id="app" onRender={onRender}>
      <App application={application} />
    </Profiler>,
  );
  await waitUntilSettled();
  return runtime;
}

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await waitUntilSettled();
}

describe('the app on the native renderer', () => {
  it.each([
    ['Overview', 'Before you meet'],
    ['Notes', 'Moving to Porto in June'],
    ['Scrapbook', 'Last swim of summer'],
    ['Dossier', 'Food and allergies'],
    ['Gifts', 'Pottery tool roll'],
    ['Dates', 'Special dates'],
  ])('renders the %s tab of a friend', async (tabName, expectedText) => {
    await renderApp();
    await pressControl(/days overdue/);
    await pressControl(tabName);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Reminders', 'Check in with Mirel Oss'],
    ['Settings', 'Biometric lock'],
  ])('renders %s', async (tabName, expectedText) => {
    await renderApp();
    await pressControl(tabName);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('renders nothing on Home again when a note is saved', async () => {
    const onRender = jest.fn();
    const runtime = await renderApp({ onRender });
    expect(screen.getByText('Upcoming')).toBeOnTheScreen();
    onRender.mockClear();

    await act(() =>
      saveNote(runtime, NOTE_KEY, { body: 'Second', color: 'mint' }).then(() =>
        runtime.database.waitUntilIdle(),
      ),
    );

    expect(onRender).not.toHaveBeenCalled();
  });

  it('withdraws the backup from an open iOS share sheet when the app locks', async () => {
    const { platform, paths } = await renderApp();
    const listTemporaryFiles = () =>
      platform.files.listFilesRecursively(paths.temporaryDirectory);
    jest
      .spyOn(platform.archive, 'createZip')
      .mockImplementation((_directory, zipPath) =>
        platform.files.appendBase64(zipPath, 'UEs='),
      );
    jest
      .spyOn(platform.documents, 'shareZip')
      .mockReturnValue(new Promise(() => undefined));
    await pressControl('Settings');
    await pressControl(/^Biometric lock/, 'switch');
    await pressControl(/^Export a backup/);
    await pressControl(/^Protect with a password/, 'switch');
    await pressControl('Share backup');
    expect(await listTemporaryFiles()).toHaveLength(1);

    await act(async () => platform.lifecycle.state.setValue('background'));
    jest
      .spyOn(platform.systemClock, 'getEpochMs')
      .mockReturnValue(Date.parse('2027-03-01T08:02Z'));
    await act(async () => platform.lifecycle.state.setValue('active'));
    await waitUntilSettled();

    expect(await listTemporaryFiles()).toEqual([]);
  });

  it('shows a message instead of a screen that throws', async () => {
    const consoleSpy = jest
      .spyOn(console, 'error')
      .mockImplementation(() => undefined);
    const runtime = await renderApp();
    jest.spyOn(runtime.platform.files, 'getImageUri').mockImplementation(() => {
      throw new Error('Injected render failure');
    });
    await pressControl(/days overdue/);
    await pressControl('Scrapbook');

    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
    consoleSpy.mockRestore();
  });
});
