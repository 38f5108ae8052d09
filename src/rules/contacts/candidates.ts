import type { z } from 'zod/v3';

import type {
  CandidateDate,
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
import { getCandidateIdentity, IdentityIndex } from './identity';
import { REPLACEMENT_CHARACTER } from './vcardProperties';

/** Years that address books write when the year is unknown. */
const PLACEHOLDER_YEARS = [0, 1, 1604];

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
  if (candidate.name === '') {
    return 'unnamed';
  }
  if (
    candidate.name.includes(REPLACEMENT_CHARACTER) ||
    candidate.name.includes('\0')
  ) {
    return 'unreadableName';
  }
  if (!shape.name.safeParse(candidate.name).success) {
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

export function isSameMonthAndDay(
  left: YearlyDate,
  right: YearlyDate,
): boolean {
  return left.month === right.month && left.day === right.day;
}

/** Fills a missing birthday, or the missing year of the same birthday. */
export function completeBirthday(
  existing: YearlyDate | null,
  incoming: YearlyDate | null,
): YearlyDate | null {
  const addsYear =
    existing?.year === null &&
    incoming !== null &&
    isSameMonthAndDay(existing, incoming);
  return addsYear ? incoming : existing ?? incoming;
}

/** A date counts as known if its day matches, or if its label does and the user moved it. */
export function listNewDates(
  existingDates: CandidateDate[],
  incomingDates: CandidateDate[],
): CandidateDate[] {
  const movedDates = existingDates.filter(
    existing =>
      !incomingDates.some(incoming => isSameMonthAndDay(existing, incoming)),
  );
  return incomingDates.filter(
    (incoming, index) =>
      index ===
        incomingDates.findIndex(
          other =>
            other.label === incoming.label &&
            isSameMonthAndDay(other, incoming),
        ) &&
      !existingDates.some(existing => isSameMonthAndDay(existing, incoming)) &&
      !movedDates.some(
        moved => moved.kind === incoming.kind && moved.label === incoming.label,
      ),
  );
}

function mergeCandidates(
  first: ImportCandidate,
  second: ImportCandidate,
): ImportCandidate {
  return {
    ...first,
    nickname: first.nickname ?? second.nickname,
    birthday: completeBirthday(first.birthday, second.birthday),
    dates: [...first.dates, ...listNewDates(first.dates, second.dates)],
    phones: [...new Set([...first.phones, ...second.phones])],
    emails: [...new Set([...first.emails, ...second.emails])],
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
