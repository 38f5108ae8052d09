import type { Contacts, DeviceContact } from '../../src/platform/contacts';
import { encodeBase64 } from '../standIns/browserFileSystem';
import { drawSamplePicture } from './samplePictures';

const GIVEN_NAMES = [
  'Amara',
  'Bastian',
  'Cleo',
  'Dov',
  'Esme',
  'Farid',
  'Greta',
  'Hiro',
  'Inès',
  'Jonah',
  'Kalani',
  'Leif',
];
const FAMILY_NAMES = [
  'Ashby',
  'Brandt',
  'Castell',
  'Duarte',
  'Ekwueme',
  'Faroe',
  'Galloway',
];
const CONTACT_COUNT = 36;

function createContact(index: number): DeviceContact {
  const givenName = GIVEN_NAMES[index % GIVEN_NAMES.length];
  const familyName = FAMILY_NAMES[index % FAMILY_NAMES.length];
  const birthday = {
    month: 1 + ((index * 5) % 12),
    day: 1 + ((index * 11) % 28),
    year: index % 4 === 0 ? null : 1964 + index,
  };
  return {
    displayName: `${givenName} ${familyName}`,
    givenName,
    middleName: null,
    familyName,
    company: null,
    birthday: index % 6 === 5 ? null : birthday,
    phones: [{ label: 'mobile', value: `+44 7700 900${500 + index}` }],
    emails: [
      {
        label: 'home',
        value: `${familyName.toLowerCase()}${index}@example.org`,
      },
    ],
    photoReference: index % 2 === 0 ? `contact-${index}` : null,
  };
}

/** An address book of 36 invented people, 30 of whom have a birthday. */
export const sampleContacts: Contacts = {
  listContacts: async () =>
    Array.from({ length: CONTACT_COUNT }, (_, index) => createContact(index)),
  readPhotoBase64: async reference =>
    encodeBase64(await drawSamplePicture(reference, 160)),
};
