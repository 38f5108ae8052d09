import { documents } from '../../src/platform/phone/documents';
import { setOperatingSystem } from './support/operatingSystem';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/app cache',
  moveFile: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

type MockModule = Record<string, jest.Mock>;
const { keepLocalCopy, pick, saveDocuments } = jest.requireMock<MockModule>(
  '@react-native-documents/picker',
);
const { moveFile, readDir, unlink } =
  jest.requireMock<MockModule>('react-native-fs');
const { open: openShareSheet } =
  jest.requireMock<MockModule>('react-native-share');

const CANCELLATION_ERROR = { code: 'OPERATION_CANCELED' };
const COPY_DIRECTORY_NAME = '0b9f6c1e-52a7-4d0c-9a55-3f1c7e2d8b64';
const PICKED_DOCUMENT = { uri: 'content://provider/1', size: 10 };
const ZIP_PATH = '/app cache/dearfolk/backup.zip';

describe('documents', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    readDir.mockResolvedValue(
      [COPY_DIRECTORY_NAME, 'dearfolk'].map(name => ({
        name,
        path: `/app cache/${name}`,
      })),
    );
  });

  it('resolves with null if picking is cancelled', async () => {
    pick.mockRejectedValue(CANCELLATION_ERROR);
    expect(await documents.pickDocument('zip')).toBeNull();
  });

  it('moves the local copy by its decoded path', async () => {
    keepLocalCopy.mockResolvedValue([
      {
        status: 'success',
        localUri: `file:///app%20cache/${COPY_DIRECTORY_NAME}/document`,
      },
    ]);
    await documents.copyDocument(PICKED_DOCUMENT, ZIP_PATH);
    expect(moveFile).toHaveBeenCalledWith(
      `/app cache/${COPY_DIRECTORY_NAME}/document`,
      ZIP_PATH,
    );
  });

  it("deletes only the picker's directory after a failed copy", async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No space left' },
    ]);
    await expect(
      documents.copyDocument(PICKED_DOCUMENT, ZIP_PATH),
    ).rejects.toThrow('No space left');
    expect(unlink.mock.calls).toEqual([[`/app cache/${COPY_DIRECTORY_NAME}`]]);
  });

  it.each([
    ['ios', 'cancelled'],
    ['android', 'completed'],
  ] as const)(
    'reports a dismissed share sheet on %s as %s',
    async (operatingSystem, expectedResult) => {
      setOperatingSystem(operatingSystem);
      openShareSheet.mockResolvedValue({ success: false });
      expect(await documents.shareZip(ZIP_PATH)).toBe(expectedResult);
    },
  );

  it("saves a copy under the archive's file name", async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);
    expect(await documents.saveZip(ZIP_PATH)).toBe('completed');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///app%20cache/dearfolk/backup.zip'],
      fileName: 'backup.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  it('rejects a save that resolves with an error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No space left' }]);
    await expect(documents.saveZip(ZIP_PATH)).rejects.toThrow('No space left');
  });

  it('reports a cancelled save', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION_ERROR);
    expect(await documents.saveZip(ZIP_PATH)).toBe('cancelled');
  });
});
