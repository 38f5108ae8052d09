import type { z } from 'zod/v3';

import type {
  CandidateList,
  ImportCandidate,
  OmissionReason,
} from '../../types/contactImport';
import type { YearlyDate } from '../../types/time';
import { findYearlyDateProblem } from '../schemas/fields';
import {
  friendFieldsSchema,
  specialDateFieldsSchema,
} from '../schemas/records';
import { listNewDates, mergeBirthday } from './dateMerge';
import { getCandidateIdentity, IdentityIndex } from './identity';
import { REPLACEMENT_CHARACTER } from './vcardProperties';

/** Years that address books write when the year is unknown. */
const PLACEHOLDER_YEARS = [0, 1, 1604];
// Only the first phone and e-mail are imported; the others serve to recognise the person.
const MAX_DETAIL_COUNT = 20;
// Zero-width spaces and direction marks, which come along when a name is pasted.
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const CONTROL_CHARACTER = /\p{Cc}/u;

/** Returns null for a date that does not exist. */
export function normalizeContactDate({
  month,
  day,
  year,
}: YearlyDate): YearlyDate | null {
  const date = {
    month,
    day,
    year: year !== null && PLACEHOLDER_YEARS.includes(year) ? null : year,
  };
  return findYearlyDateProblem(date) === null ? date : null;
}

function getDetailRank(label: string): number {
  if (/fax|pager/i.test(label)) {
    return -1;
  }
  return (
    (/cell|mobile|iphone/i.test(label) ? 2 : 0) + (/pref/i.test(label) ? 1 : 0)
  );
}

/** Orders phone numbers or e-mail addresses: mobile first, then preferred, and fax last. */
export function rankContactDetails(
  details: { label: string; value: string }[],
): string[] {
  return details
    .filter(({ value }) => value !== '')
    .map(({ label, value }, index) => ({
      value,
      index,
      rank: getDetailRank(label),
    }))
    .sort((left, right) => right.rank - left.rank || left.index - right.index)
    .map(({ value }) => value);
}

/** Drops each field that a friend record could not hold. Text is never cut. */
function validateCandidate(
  candidate: ImportCandidate,
): ImportCandidate | OmissionReason {
  const { shape } = friendFieldsSchema;
  const name = candidate.name.replace(INVISIBLE_CHARACTERS, '').trim();
  if (name === '') {
    return 'unnamed';
  }
  if (name.includes(REPLACEMENT_CHARACTER) || CONTROL_CHARACTER.test(name)) {
    return 'unreadableName';
  }
  if (!shape.name.safeParse(name).success) {
    return 'nameTooLong';
  }

  const omissions = [...candidate.omissions];
  const checkField = (schema: z.ZodTypeAny, text: string): boolean => {
    const isValid =
      !text.includes(REPLACEMENT_CHARACTER) && schema.safeParse(text).success;
    if (!isValid) {
      omissions.push('unreadableDetail');
    }
    return isValid;
  };
  return {
    ...candidate,
    name,
    nickname:
      candidate.nickname !== null &&
      checkField(shape.nickname, candidate.nickname)
        ? candidate.nickname
        : null,
    dates: candidate.dates.filter(({ label }) =>
      checkField(specialDateFieldsSchema.shape.label, label),
    ),
    phones: candidate.phones.filter(phone => checkField(shape.phone, phone)),
    emails: candidate.emails.filter(email => checkField(shape.email, email)),
    omissions,
  };
}

function mergeDetails(first: string[], second: string[]): string[] {
  return [...new Set([...first, ...second])].slice(0, MAX_DETAIL_COUNT);
}

function mergeCandidates(
  first: ImportCandidate,
  second: ImportCandidate,
): ImportCandidate {
  return {
    ...first,
    nickname: first.nickname ?? second.nickname,
    birthday: mergeBirthday(first.birthday, second.birthday),
    dates: [...first.dates, ...listNewDates(first.dates, second.dates)],
    phones: mergeDetails(first.phones, second.phones),
    emails: mergeDetails(first.emails, second.emails),
    photo: first.photo ?? second.photo,
    omissions: [...new Set([...first.omissions, ...second.omissions])],
  };
}

/** Validates the contacts of one source and merges those that describe the same person. */
export function buildCandidateList(
  contacts: (ImportCandidate | OmissionReason)[],
): CandidateList {
  const candidates: ImportCandidate[] = [];
  const omissions: OmissionReason[] = [];
  const candidateIndexes = new IdentityIndex<number>();

  for (const contact of contacts) {
    const candidate =
      typeof contact === 'string' ? contact : validateCandidate(contact);
    if (typeof candidate === 'string') {
      omissions.push(candidate);
      continue;
    }
    const identity = getCandidateIdentity(candidate);
    const index = candidateIndexes.findMatch(identity);
    if (index === undefined) {
      candidateIndexes.setIdentity(candidates.length, identity);
      candidates.push(candidate);
    } else {
      candidates[index] = mergeCandidates(candidates[index], candidate);
      candidateIndexes.setIdentity(
        index,
        getCandidateIdentity(candidates[index]),
      );
    }
  }
  return { candidates, omissions };
}
