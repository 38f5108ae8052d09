import type { DateKind } from './records';
import type { YearlyDate } from './time';

/** Why a whole contact, or one of its fields, is not imported. */
export type OmissionReason =
  | 'unnamed'
  | 'notAPerson'
  | 'incompleteCard'
  | 'unreadableName'
  | 'nameTooLong'
  | 'unreadableDate'
  | 'unreadableDetail'
  | 'unreadablePhoto'
  | 'photoTooLarge'
  | 'photoLink';

export interface CandidateDate extends YearlyDate {
  kind: DateKind;
  label: string;
}

export type CandidatePhoto =
  | { source: 'embedded'; base64: string }
  | { source: 'contacts'; reference: string };

/** A person from the address book or a vCard file whom the user can add. */
export interface ImportCandidate {
  /** Unique within one list of candidates. */
  id: string;
  name: string;
  nickname: string | null;
  isDeceased: boolean;
  birthday: YearlyDate | null;
  dates: CandidateDate[];
  /** Most preferred first. */
  phones: string[];
  /** Most preferred first. */
  emails: string[];
  photo: CandidatePhoto | null;
  omissions: OmissionReason[];
}

export interface CandidateList {
  candidates: ImportCandidate[];
  /** One entry for each contact that is not among `candidates`, duplicates aside. */
  omissions: OmissionReason[];
}
