import type { z } from 'zod/v3';

import type * as schemas from '../rules/schemas/records';
import type { Day, Instant } from './time';

export type Friend = z.output<typeof schemas.friendSchema>;
export type Note = z.output<typeof schemas.noteSchema>;
export type Photo = z.output<typeof schemas.photoSchema>;
export type DossierEntry = z.output<typeof schemas.dossierEntrySchema>;
export type GiftIdea = z.output<typeof schemas.giftIdeaSchema>;
export type SpecialDate = z.output<typeof schemas.specialDateSchema>;
export type Nudge = z.output<typeof schemas.nudgeSchema>;
export type CatchUp = z.output<typeof schemas.catchUpSchema>;
export type Settings = z.output<typeof schemas.settingsSchema>;

export type Relationship = Friend['relationship'];
export type Rhythm = Friend['rhythm'];
export type FriendStatus = Friend['status'];
export type PaletteId = Friend['paletteId'];
export type NoteColorId = Note['color'];
export type DossierSection = DossierEntry['section'];
export type GiftStatus = GiftIdea['status'];
export type DateKind = SpecialDate['kind'];
export type ThemeId = Settings['themeId'];

/** The fields that lists and the reminder plan read for every friend. */
export type FriendSummary = Pick<
  Friend,
  | 'id'
  | 'name'
  | 'relationship'
  | 'avatarUri'
  | 'paletteId'
  | 'rhythm'
  | 'status'
  | 'lastContactAt'
  | 'nextCheckInAt'
  | 'snoozedUntil'
>;

/** State of this installation, which a backup does not carry. */
export interface DeviceState {
  notificationsAsked: boolean;
  /** Day of the first change that no export contains. */
  changedSince: Day | null;
  backupCardDismissedOn: Day | null;
  /** Quick-capture text that could not be saved as a note when the app left the foreground. */
  captureDraft: string;
}

export interface CircleRecords {
  friends: Friend[];
  notes: Note[];
  photos: Photo[];
  dossierEntries: DossierEntry[];
  giftIdeas: GiftIdea[];
  specialDates: SpecialDate[];
  nudges: Nudge[];
  catchUps: CatchUp[];
}

export type RecordTableName = keyof CircleRecords;

/** The content of a backup's `data.json`. */
export interface Snapshot extends CircleRecords {
  schemaVersion: number;
  exportedAt: Instant | null;
  settings: Settings;
}
