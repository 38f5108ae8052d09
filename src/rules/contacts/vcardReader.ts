import type {
  CandidateList,
  CandidatePhoto,
  ImportCandidate,
  OmissionReason,
} from '../../types/contactImport';
import { groupByKey } from '../collections';
import { buildCandidateList, rankContactDetails } from './candidates';
import { readCardDates } from './vcardDates';
import {
  parseVcardLine,
  REPLACEMENT_CHARACTER,
  type VcardProperty,
} from './vcardProperties';
import { splitVcardFile, type RawCard } from './vcardSplitter';

const ANDROID_NICKNAME_TYPE = 'vnd.android.cursor.item/nickname';
const DATA_URI_PREFIX = /^data:[^,]*,/i;
const LINK_PREFIX = /^(?!data)[a-z]{2,10}\\?:/i;

function joinNameParts(property: VcardProperty | undefined): string {
  const [familyName, givenName, middleName, prefix, suffix] =
    property?.components ?? [];
  return [prefix, givenName, middleName, familyName, suffix]
    .filter(Boolean)
    .join(' ');
}

function listContactDetails(properties: VcardProperty[] = []): string[] {
  return rankContactDetails(
    properties.map(({ parameters, components }) => ({
      label: `${parameters.type ?? ''} ${
        parameters.pref === '1' ? 'pref' : ''
      }`,
      value: components[0].replace(/^(tel|mailto):/i, ''),
    })),
  );
}

function findEmbeddedPhoto(photoValues: string[]): CandidatePhoto | null {
  const value = photoValues.find(photoValue => !LINK_PREFIX.test(photoValue));
  return value
    ? { source: 'embedded', base64: value.replace(DATA_URI_PREFIX, '') }
    : null;
}

function readCard(
  card: RawCard,
  index: number,
): ImportCandidate | OmissionReason {
  // The last line of a truncated card can be half a name.
  if (!card.hasEnd) {
    return 'incompleteCard';
  }
  const properties = card.lines.flatMap(line => parseVcardLine(line) ?? []);
  const propertiesByName = groupByKey(properties, property => property.name);
  const listValues = (name: string): string[] =>
    (propertiesByName.get(name) ?? [])
      .map(({ components }) => components[0])
      .filter(Boolean);

  const [formattedName = ''] = listValues('fn');
  const structuredName = joinNameParts(propertiesByName.get('n')?.[0]);
  const [organization] = listValues('org');
  const isNamedAfterOrganization =
    organization !== undefined &&
    !structuredName &&
    [organization, ''].includes(formattedName);
  const kinds = [...listValues('kind'), ...listValues('x-abshowas')];
  if (
    isNamedAfterOrganization ||
    kinds.some(kind => /^(group|org|location|company)/i.test(kind))
  ) {
    return 'notAPerson';
  }

  const androidNickname = properties.find(
    ({ components }) => components[0] === ANDROID_NICKNAME_TYPE,
  );
  const nickname =
    listValues('nickname')[0] || androidNickname?.components[1] || null;
  const names = [formattedName, structuredName].filter(Boolean);
  const photoValues = listValues('photo');
  const photo = findEmbeddedPhoto(photoValues);
  const { birthday, dates, omissions } = readCardDates(properties);

  return {
    id: String(index),
    name:
      names.find(name => !name.includes(REPLACEMENT_CHARACTER)) ??
      names[0] ??
      nickname ??
      '',
    nickname,
    isDeceased: listValues('deathdate').length > 0,
    birthday,
    dates,
    phones: listContactDetails(propertiesByName.get('tel')),
    emails: listContactDetails(propertiesByName.get('email')),
    photo,
    omissions:
      photo === null && photoValues.length > 0
        ? [...omissions, 'photoLink']
        : omissions,
  };
}

/** Reads vCard 2.1, 3.0 and 4.0 from the bytes of a file, given as a binary string. */
export function readVcardFile(binary: string): CandidateList {
  return buildCandidateList(splitVcardFile(binary).map(readCard));
}
