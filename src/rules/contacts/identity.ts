import type { ImportCandidate } from '../../types/contactImport';
import type { Friend } from '../../types/records';
import type { YearlyDate } from '../../types/time';
import { getBirthday } from '../birthdays';
import { getDialString } from '../contactLinks';
import { foldText } from '../search/folding';
import { hashText } from '../text';

// The end of a number is the same with or without a country code or trunk prefix.
const COMPARED_DIGIT_COUNT = 7;

/** The normalised facts that decide whether two contacts are the same person. */
interface Identity {
  /** The name's words in sorted order, so that "Vorn, Ansel" equals "Ansel Vorn". */
  nameKey: string;
  birthday: YearlyDate | null;
  phones: string[];
  emails: string[];
}

export function getCandidateIdentity(
  person: Pick<ImportCandidate, 'name' | 'birthday' | 'phones' | 'emails'>,
): Identity {
  return {
    nameKey: foldText(person.name)
      .split(/[\s,.]+/)
      .filter(Boolean)
      .sort()
      .join(' '),
    birthday: person.birthday,
    phones: person.phones
      .map(phone => getDialString(phone).slice(-COMPARED_DIGIT_COUNT))
      .filter(Boolean),
    emails: person.emails.map(email => email.toLowerCase()),
  };
}

/** Tells namesakes apart by birthday or, failing that, by phone and e-mail. */
function isSamePerson(left: Identity, right: Identity): boolean {
  if (left.birthday && right.birthday) {
    const { month, day, year } = left.birthday;
    const isSameYear =
      year === null ||
      right.birthday.year === null ||
      year === right.birthday.year;
    return (
      month === right.birthday.month && day === right.birthday.day && isSameYear
    );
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
    this.namesakesByNameKey.set(
      identity.nameKey,
      namesakes.set(value, identity),
    );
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

function hashIdentity({ nameKey, birthday, phones, emails }: Identity): string {
  const detail = birthday
    ? [birthday.year, birthday.month, birthday.day].join('-')
    : phones[0] ?? emails[0] ?? '';
  return hashText(`${nameKey}|${detail}`).toString(36);
}

/** Stored on an imported friend, so that the contact is recognised after the friend is edited. */
export function getImportFingerprint(candidate: ImportCandidate): string {
  return hashIdentity(getCandidateIdentity(candidate));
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
    identity => friendsByFingerprint.get(hashIdentity(identity)),
    identity =>
      friendIndex.findMatch(
        identity,
        friend =>
          identity.birthday !== null &&
          friend.birthdayDay !== null &&
          isUnmatched(friend),
      ),
    identity => friendIndex.findMatch(identity, isUnmatched),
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
