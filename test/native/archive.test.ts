import { DeviceEventEmitter, NativeModules } from 'react-native';

import { archive } from '../../src/platform/phone/archive';

// The library's JavaScript runs for real and looks this module up on first use.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  zipFolderWithPassword: jest.fn(),
  unzipWithPassword: jest.fn(),
};
NativeModules.RNZipArchive = nativeModule;

const onProgress = jest.fn();
const options = { password: 'secret', onProgress };

const emitProgress = (progress: number) =>
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress });
const extractDataFile = () =>
  archive.extractEntries('/backup.zip', '/output', ['data.json'], options);

describe('archive', () => {
  beforeEach(() => jest.clearAllMocks());

  it("encrypts with AES-256 instead of the library's default", async () => {
    await archive.createZip('/source', '/backup.zip', options);
    expect(nativeModule.zipFolderWithPassword).toHaveBeenCalledWith(
      '/source',
      '/backup.zip',
      'secret',
      'AES-256',
      expect.any(Number),
    );
  });

  it('reports a wrong password as a result', async () => {
    nativeModule.unzipWithPassword.mockRejectedValueOnce({
      code: 'ERR_WRONG_PASSWORD',
    });
    expect(await extractDataFile()).toBe('wrongPassword');
  });

  it('rejects on any other extraction error', async () => {
    const error = { code: 'ERR_CORRUPT_ARCHIVE' };
    nativeModule.unzipWithPassword.mockRejectedValueOnce(error);
    await expect(extractDataFile()).rejects.toBe(error);
  });

  it('reports progress only while its operation runs', async () => {
    nativeModule.unzipWithPassword.mockImplementationOnce(() =>
      emitProgress(0.5),
    );
    await extractDataFile();
    emitProgress(0.9);
    expect(onProgress.mock.calls).toEqual([[0.5]]);
  });
});
