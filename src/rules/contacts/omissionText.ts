import type { OmissionReason } from '../../types/contactImport';
import { groupByKey } from '../collections';
import { formatCount } from '../text';

const OMISSION_PHRASES: Record<
  OmissionReason,
  { noun: string; cause: string }
> = {
  unnamed: { noun: 'contact', cause: 'with no name' },
  notAPerson: { noun: 'card', cause: 'for a company or group' },
  incompleteCard: { noun: 'card', cause: 'cut off before the end' },
  unreadableName: { noun: 'contact', cause: "whose name couldn't be read" },
  nameTooLong: { noun: 'contact', cause: 'with a name over 80 characters' },
  unreadableDate: { noun: 'date', cause: "that couldn't be read" },
  unreadableDetail: { noun: 'detail', cause: 'too long or unreadable' },
  unreadablePhoto: { noun: 'photo', cause: "that couldn't be read" },
  photoTooLarge: { noun: 'photo', cause: 'over 2048 pixels' },
  photoLink: { noun: 'photo', cause: 'given only as a web link' },
};

/** Returns one line for each distinct reason, such as "2 contacts with no name". */
export function describeOmissions(omissions: OmissionReason[]): string[] {
  return [...groupByKey(omissions, reason => reason)].map(
    ([reason, occurrences]) => {
      const { noun, cause } = OMISSION_PHRASES[reason];
      return `${formatCount(occurrences.length, noun)} ${cause}`;
    },
  );
}
