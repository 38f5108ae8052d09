import { readFile, unlink } from 'react-native-fs';
import { check } from 'react-native-permissions';

import { contacts } from '../../src/platform/phone/contacts';
import { setOperatingSystem } from './support/operatingSystem';

jest.mock('react-native-contacts', () => ({
  getAllWithoutPhotos: jest.fn(),
  getPhotoForId: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  readFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const { getAllWithoutPhotos, getPhotoForId } = jest.requireMock<
  Record<string, jest.Mock>
>('react-native-contacts');

// iOS omits `displayName` and uses empty strings for missing names.
const IOS_RECORD = {
  recordID: 'record-1',
  givenName: 'Mirel',
  middleName: '',
  familyName: 'Oss',
  company: '',
  birthday: { month: 3, day: 8, year: 1997 },
  phoneNumbers: [{ label: 'iPhone', number: '555 0100' }],
  emailAddresses: [{ label: 'home', email: 'mirel@example.com' }],
  hasThumbnail: true,
};

async function translateRecord(overrides: object = {}) {
  getAllWithoutPhotos.mockResolvedValue([{ ...IOS_RECORD, ...overrides }]);
  const [contact] = await contacts.listContacts();
  return contact;
}

describe('contacts', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.mocked(readFile).mockResolvedValue('cGhvdG8=');
    setOperatingSystem('ios');
  });

  it('translates an address book record', async () => {
    expect(await translateRecord()).toEqual({
      displayName: null,
      givenName: 'Mirel',
      middleName: null,
      familyName: 'Oss',
      company: null,
      birthday: { month: 3, day: 8, year: 1997 },
      phones: [{ label: 'iphone', value: '555 0100' }],
      emails: [{ label: 'home', value: 'mirel@example.com' }],
      photoReference: 'record-1',
    });
  });

  it.each([undefined, 1604])(
    'reads the birth year %s as unknown',
    async year => {
      const { birthday } = await translateRecord({
        birthday: { month: 2, day: 29, year },
      });
      expect(birthday).toEqual({ month: 2, day: 29, year: null });
    },
  );

  it.each(['Oss Plumbing', '555 0100', 'mirel@example.com'])(
    'discards %s as a given name substituted by Android',
    async displayName => {
      setOperatingSystem('android');
      const { givenName } = await translateRecord({
        displayName,
        givenName: displayName,
        familyName: '',
        company: 'Oss Plumbing',
      });
      expect(givenName).toBeNull();
    },
  );

  it('offers no photo under iOS limited access', async () => {
    jest.mocked(check).mockResolvedValueOnce('limited');
    const { photoReference } = await translateRecord();
    expect(photoReference).toBeNull();
  });

  it('deletes the thumbnail file that iOS writes', async () => {
    getPhotoForId.mockResolvedValue('/caches/rncontacts_record-1.png');
    await contacts.readPhotoBase64('record-1');
    expect(unlink).toHaveBeenCalledWith('/caches/rncontacts_record-1.png');
  });

  it("reads Android's content URI without deleting it", async () => {
    setOperatingSystem('android');
    getPhotoForId.mockResolvedValue(
      'content://com.android.contacts/display_photo/1',
    );
    expect(await contacts.readPhotoBase64('1')).toBe('cGhvdG8=');
    expect(unlink).not.toHaveBeenCalled();
  });
});
