import type { ImportCandidate } from '../../types/contactImport';
import type { Friend } from '../../types/records';
import type { YearlyDate } from '../../types/time';
import { getBirthday } from '../birthdays';
import { getDialString } from '../contactLinks';
import { isHonorific } from '../names';
import { foldText } from '../search/folding';
import { hashText } from '../text';
import { isSameMonthAndDay } from '../yearlyDates';

// The end of a number is the same with or without a country code or trunk prefix.
const COMPARED_DIGIT_COUNT = 7;
// Keeps matching linear for a block list with thousands of cards of one name.
const MAX_NAMESAKE_COUNT = 50;

/** The normalised facts that decide whether two contacts are the same person. */
interface Identity {
  /** The name's words in sorted order, so that "Vorn, Ansel" equals "Ansel Vorn". */
  nameKey: string;
  birthday: YearlyDate | null;
  phones: string[];
  emails: string[];
}

function buildNameKey(name: string): string {
  const words = foldText(name)
    .split(/[\s,.]+/)
    .filter(Boolean);
  // In "Mr Oss" and "Mrs Oss", the honorific is all that tells two people apart.
  const significantWords =
    words.length > 2 ? words.filter(word => !isHonorific(word)) : words;
  return significantWords.sort().join(' ');
}

export function getCandidateIdentity(
  person: Pick<ImportCandidate, 'name' | 'birthday' | 'phones' | 'emails'>,
): Identity {
  return {
    nameKey: buildNameKey(person.name),
    birthday: person.birthday,
    phones: person.phones
      .map(phone => getDialString(phone).slice(-COMPARED_DIGIT_COUNT))
      .filter(Boolean),
    emails: person.emails.map(email => email.toLowerCase()),
  };
}

function isSameBirthday(left: YearlyDate, right: YearlyDate): boolean {
  const isSameYear =
    left.year === null || right.year === null || left.year === right.year;
  return isSameYear && isSameMonthAndDay(left, right);
}

/** Tells namesakes apart by birthday or, failing that, by phone and e-mail. */
function isSamePerson(left: Identity, right: Identity): boolean {
  if (left.birthday && right.birthday) {
    return isSameBirthday(left.birthday, right.birthday);
  }
  const isComparable =
    (left.phones.length > 0 && right.phones.length > 0) ||
    (left.emails.length > 0 && right.emails.length > 0);
  return (
    !isComparable ||
    left.phones.some(phone => right.phones.includes(phone)) ||
    left.emails.some(email => right.emails.includes(email))
  );
}

export class IdentityIndex<Value> {
  private readonly namesakesByNameKey = new Map<string, Map<Value, Identity>>();

  setIdentity(value: Value, identity: Identity): void {
    const namesakes =
      this.namesakesByNameKey.get(identity.nameKey) ??
      new Map<Value, Identity>();
    if (namesakes.size < MAX_NAMESAKE_COUNT) {
      this.namesakesByNameKey.set(
        identity.nameKey,
        namesakes.set(value, identity),
      );
    }
  }

  findMatch(
    identity: Identity,
    isEligible: (value: Value) => boolean = () => true,
  ): Value | undefined {
    for (const [value, namesake] of this.namesakesByNameKey.get(
      identity.nameKey,
    ) ?? []) {
      if (isSamePerson(namesake, identity) && isEligible(value)) {
        return value;
      }
    }
    return undefined;
  }
}

/** Lists the contact's fingerprint, then those that it had before it gained a birthday or a detail. */
function listFingerprints({
  nameKey,
  birthday,
  phones,
  emails,
}: Identity): string[] {
  const birthdayKeys = birthday
    ? [birthday.year, null].map(year =>
        [year, birthday.month, birthday.day].join('-'),
      )
    : [];
  const details = [...birthdayKeys, ...phones, ...emails];
  return (details.length > 0 ? details : ['']).map(detail =>
    hashText(`${nameKey}|${detail}`).toString(36),
  );
}

/** Stored on an imported friend, so that the contact is recognised after the friend is edited. */
export function getImportFingerprint(candidate: ImportCandidate): string {
  return listFingerprints(getCandidateIdentity(candidate))[0];
}

/** Maps the id of each candidate who is already in the circle to that friend, one to one. */
export function matchCandidatesToFriends(
  candidates: ImportCandidate[],
  friends: Friend[],
): Map<string, Friend> {
  const friendsByFingerprint = new Map(
    friends.map(friend => [friend.importFingerprint, friend]),
  );
  const friendIndex = new IdentityIndex<Friend>();
  for (const friend of friends) {
    const { name, phone, email } = friend;
    friendIndex.setIdentity(
      friend,
      getCandidateIdentity({
        name,
        birthday: getBirthday(friend),
        phones: phone ? [phone] : [],
        emails: email ? [email] : [],
      }),
    );
  }

  const matches = new Map<string, Friend>();
  const matchedFriends = new Set<Friend>();
  const isUnmatched = (friend: Friend): boolean => !matchedFriends.has(friend);
  // Strongest evidence first, so that a namesake cannot take another candidate's match.
  const strategies: ((identity: Identity) => Friend | undefined)[] = [
    identity => friendsByFingerprint.get(listFingerprints(identity)[0]),
    identity =>
      friendIndex.findMatch(
        identity,
        friend =>
          identity.birthday !== null &&
          friend.birthdayDay !== null &&
          isUnmatched(friend),
      ),
    identity => friendIndex.findMatch(identity, isUnmatched),
    identity =>
      listFingerprints(identity)
        .flatMap(fingerprint => friendsByFingerprint.get(fingerprint) ?? [])
        .find(isUnmatched),
  ];
  const identities = candidates.map(getCandidateIdentity);
  for (const findFriend of strategies) {
    candidates.forEach((candidate, index) => {
      const friend = matches.has(candidate.id)
        ? undefined
        : findFriend(identities[index]);
      if (friend && isUnmatched(friend)) {
        matches.set(candidate.id, friend);
        matchedFriends.add(friend);
      }
    });
  }
  return matches;
}
