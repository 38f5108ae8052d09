import { Platform } from 'react-native';

import AddressBook, { type Contact } from 'react-native-contacts';
import { readFile, unlink } from 'react-native-fs';
import { check, PERMISSIONS } from 'react-native-permissions';

import type { Contacts, DeviceContact, LabelledValue } from '../contacts';

// Apple's address book stores this year for a birthday without one, and syncs it to others.
const PLACEHOLDER_BIRTH_YEAR = 1604;

/** Under iOS limited access, the promise of `getPhotoForId` never settles. */
async function canReadPhotos(): Promise<boolean> {
  return (
    Platform.OS !== 'ios' ||
    (await check(PERMISSIONS.IOS.CONTACTS)) === 'granted'
  );
}

/** Android's `label` is null for a custom label without text. */
function toLabelledValue(label: string | null, value: string): LabelledValue {
  return { label: label?.toLowerCase() ?? '', value };
}

/** Android fills a missing given name with the display name, which can be one of these values. */
function toGivenName(contact: Contact): string | null {
  const { givenName, displayName, company, phoneNumbers, emailAddresses } =
    contact;
  const substitutes = [
    company,
    ...phoneNumbers.map(phone => phone.number),
    ...emailAddresses.map(address => address.email),
  ];
  const isSubstituted =
    givenName === displayName && substitutes.includes(givenName);
  return givenName && !isSubstituted ? givenName : null;
}

function toBirthday({ birthday }: Contact): DeviceContact['birthday'] {
  if (!birthday) {
    return null;
  }
  const { month, day, year = null } = birthday;
  return { month, day, year: year === PLACEHOLDER_BIRTH_YEAR ? null : year };
}

function toDeviceContact(
  contact: Contact,
  includePhoto: boolean,
): DeviceContact {
  return {
    displayName: contact.displayName || null,
    givenName: toGivenName(contact),
    middleName: contact.middleName || null,
    familyName: contact.familyName || null,
    company: contact.company || null,
    birthday: toBirthday(contact),
    phones: contact.phoneNumbers.map(phone =>
      toLabelledValue(phone.label, phone.number),
    ),
    emails: contact.emailAddresses.map(address =>
      toLabelledValue(address.label, address.email),
    ),
    photoReference:
      includePhoto && contact.hasThumbnail ? contact.recordID : null,
  };
}

export const contacts: Contacts = {
  async listContacts() {
    const includePhotos = await canReadPhotos();
    // On iOS, `getAll` would write every contact's thumbnail to the cache.
    const records = await AddressBook.getAllWithoutPhotos();
    return records.map(record => toDeviceContact(record, includePhotos));
  },

  async readPhotoBase64(photoReference) {
    // Android returns a content URI; iOS writes a cache file and returns its path.
    const photoLocation = await AddressBook.getPhotoForId(photoReference);
    if (!photoLocation) {
      throw new Error(`Contact ${photoReference} has no readable photo.`);
    }
    try {
      return await readFile(photoLocation, 'base64');
    } finally {
      if (Platform.OS === 'ios') {
        await unlink(photoLocation);
      }
    }
  },
};
