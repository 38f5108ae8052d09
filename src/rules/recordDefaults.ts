import { NOTE_COLOR_IDS, PALETTE_IDS } from '../constants/recordOptions';
import type { Friend, NoteColorId } from '../types/records';
import type { Day, Instant, WallClockTime } from '../types/time';
import { addDays, buildWallClockTime } from './calendar';
import { hashText } from './text';

/** Picks one of `options` from a record's id: varied between records, and stable for each. */
export function pickOptionById<Option>(
  options: readonly Option[],
  id: string,
): Option {
  return options[hashText(id) % options.length];
}

export function getDefaultNoteColor(noteId: string): NoteColorId {
  return pickOptionById(NOTE_COLOR_IDS, noteId);
}

/** The result is not valid until it is given a name. */
export function createBlankFriend(id: string, createdAt: Instant): Friend {
  return {
    id,
    name: '',
    nickname: null,
    relationship: 'friend',
    avatarUri: null,
    paletteId: pickOptionById(PALETTE_IDS, id),
    birthdayMonth: null,
    birthdayDay: null,
    birthdayYear: null,
    rhythm: 'none',
    lastContactAt: null,
    nextCheckInAt: null,
    originStory: null,
    metOn: null,
    status: 'active',
    snoozedUntil: null,
    phone: null,
    email: null,
    importFingerprint: null,
    createdAt,
    updatedAt: createdAt,
  };
}

/** A nudge is due at 9:00 AM on the day after its event. */
export function getDefaultNudgeTime(eventDay: Day): WallClockTime {
  return buildWallClockTime(addDays(eventDay, 1));
}
