import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import { photoPicker } from '../../src/platform/phone/photoPicker';
import { setOperatingSystem } from './support/operatingSystem';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  TemporaryDirectoryPath: '/temporary',
  readDir: jest.fn(),
  unlink: jest.fn(),
}));

const { readDir, unlink } =
  jest.requireMock<Record<string, jest.Mock>>('react-native-fs');

describe('photoPicker', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.mocked(launchImageLibrary).mockResolvedValue({
      assets: [
        { uri: 'file:///temporary/my%20photo.jpg', width: 2048, height: 1536 },
      ],
    });
  });

  it('requests a resized, re-encoded photo', async () => {
    await photoPicker.pickPhoto('library', 2048);
    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      maxWidth: 2048,
      maxHeight: 2048,
      quality: 0.8,
    });
  });

  it('returns the decoded path and the size', async () => {
    expect(await photoPicker.pickPhoto('library', 2048)).toEqual({
      status: 'picked',
      path: '/temporary/my photo.jpg',
      width: 2048,
      height: 1536,
    });
  });

  it.each<[ImagePickerResponse, string]>([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
    [{ errorCode: 'others' }, 'failed'],
    [{ assets: [] }, 'failed'],
  ])('maps %j to %s', async (response, expectedStatus) => {
    jest.mocked(launchCamera).mockResolvedValue(response);
    expect(await photoPicker.pickPhoto('camera', 2048)).toEqual({
      status: expectedStatus,
    });
  });

  it.each([
    ['ios', '0B9F6C1E-52A7-4D0C-9A55-3F1C7E2D8B64.jpg'],
    ['android', 'rn_image_picker_lib_temp_0b9f6c1e.heic'],
  ] as const)(
    "deletes only the picker's temporary files on %s",
    async (operatingSystem, fileName) => {
      setOperatingSystem(operatingSystem);
      readDir.mockResolvedValue(
        [fileName, 'dearfolk', 'other.jpg'].map(name => ({
          name,
          path: `/temporary/${name}`,
        })),
      );
      await photoPicker.deleteTemporaryFiles();
      expect(unlink.mock.calls).toEqual([[`/temporary/${fileName}`]]);
    },
  );
});
