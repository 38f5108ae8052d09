import { MAX_VCARD_FILE_BYTES } from '../../constants/limits';
import { friendsTable } from '../../database/tables/friends';
import type { DeviceContact } from '../../platform/contacts';
import { AppError } from '../../rules/appError';
import {
  buildCandidateList,
  normalizeContactDate,
  rankContactDetails,
} from '../../rules/contacts/candidates';
import { matchCandidatesToFriends } from '../../rules/contacts/identity';
import { readVcardFile } from '../../rules/contacts/vcardReader';
import { joinNameAndNickname, sortByName } from '../../rules/names';
import { foldText } from '../../rules/search/folding';
import { collapseWhitespace } from '../../rules/text';
import type {
  CandidateList,
  ImportCandidate,
  OmissionReason,
} from '../../types/contactImport';
import type { ServiceContext } from '../context';
import { readBinaryString } from '../storage/fileOperations';
import {
  copyPickedDocument,
  createTemporaryDirectory,
  discardTemporaryPath,
} from '../storage/temporaryFiles';

export interface MatchedCandidate extends ImportCandidate {
  /** The friend that this contact already is, or null for a new person. */
  friendId: string | null;
  /** Folded name and nickname. */
  searchName: string;
}

export interface MatchedCandidateList extends CandidateList {
  /** Sorted by name. */
  candidates: MatchedCandidate[];
}

async function matchCandidateList(
  context: ServiceContext,
  { candidates, omissions }: CandidateList,
): Promise<MatchedCandidateList> {
  const friends = await context.database.read(reader =>
    friendsTable.selectAll(reader),
  );
  const matches = matchCandidatesToFriends(candidates, friends);
  return {
    omissions,
    candidates: sortByName(candidates).map(candidate => ({
      ...candidate,
      friendId: matches.get(candidate.id)?.id ?? null,
      searchName: foldText(joinNameAndNickname(candidate)),
    })),
  };
}

function convertDeviceContact(
  contact: DeviceContact,
  index: number,
): ImportCandidate | OmissionReason {
  const personalName = collapseWhitespace(
    [contact.givenName, contact.middleName, contact.familyName].join(' '),
  );
  // Without name parts, Android's display name is the company, an e-mail address or a number.
  if (personalName === '') {
    return contact.company ? 'notAPerson' : 'unnamed';
  }
  const birthday = contact.birthday && normalizeContactDate(contact.birthday);
  return {
    id: String(index),
    name: collapseWhitespace(contact.displayName ?? '') || personalName,
    nickname: null,
    isDeceased: false,
    birthday,
    dates: [],
    phones: rankContactDetails(contact.phones),
    emails: rankContactDetails(contact.emails),
    photo:
      contact.photoReference === null
        ? null
        : { source: 'contacts', reference: contact.photoReference },
    omissions: contact.birthday && !birthday ? ['unreadableDate'] : [],
  };
}

export async function loadDeviceCandidates(
  context: ServiceContext,
): Promise<MatchedCandidateList> {
  const { contacts, permissions } = context.platform;
  if ((await permissions.requestPermission('contacts')) !== 'granted') {
    throw new AppError(
      'permissionDenied',
      "Dearfolk has no access to your contacts. You can allow it in your phone's settings, or use a vCard file instead.",
    );
  }
  return matchCandidateList(
    context,
    buildCandidateList(
      (await contacts.listContacts()).map(convertDeviceContact),
    ),
  );
}

function assertFileSizeWithinLimit(byteCount: number): void {
  if (byteCount > MAX_VCARD_FILE_BYTES) {
    throw new AppError(
      'limitExceeded',
      'This file is larger than 50 MB. Export fewer contacts at a time, or leave out the photos.',
    );
  }
}

/** Returns null if the user cancels the file picker. */
export async function loadVcardCandidates(
  context: ServiceContext,
): Promise<MatchedCandidateList | null> {
  const { documents, files } = context.platform;
  const document = await documents.pickDocument('vcard');
  if (!document) {
    return null;
  }
  assertFileSizeWithinLimit(document.size ?? 0);
  const directory = await createTemporaryDirectory(context, 'import');
  try {
    const path = `${directory}/import.vcf`;
    await copyPickedDocument(context, document, path, 'vcardUnreadable');
    assertFileSizeWithinLimit(await files.getFileSize(path));
    return await matchCandidateList(
      context,
      readVcardFile(await readBinaryString(files, path)),
    );
  } finally {
    await discardTemporaryPath(context, directory);
  }
}
