/**
 * A notification id is `kind|friendId|recordId|occurrence`. It is derived from the data, so it
 * cannot go stale, and a notification action needs no other payload.
 */
const NOTIFICATION_KINDS = [
  'checkIn',
  'date',
  'dateSnooze',
  'headsUp',
  'nudge',
  'roundUp',
  'digest',
] as const;
const SEPARATOR = '|';

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export interface NotificationKey {
  kind: NotificationKind;
  /** Empty for a notification about several people. */
  friendId: string;
  /** Id of the special date or nudge; empty for the other kinds. */
  recordId: string;
  /** Day or wall-clock time that distinguishes this occurrence from the record's others. */
  occurrence: string;
}

export function formatNotificationId(key: NotificationKey): string {
  return [key.kind, key.friendId, key.recordId, key.occurrence].join(SEPARATOR);
}

export function parseNotificationId(
  notificationId: string,
): NotificationKey | null {
  const [kindText, friendId, recordId, occurrence] =
    notificationId.split(SEPARATOR);
  const kind = NOTIFICATION_KINDS.find(candidate => candidate === kindText);
  return kind && occurrence ? { kind, friendId, recordId, occurrence } : null;
}

export function hasDoneAction(notificationId: string): boolean {
  const kind = parseNotificationId(notificationId)?.kind;
  return kind === 'checkIn' || kind === 'nudge';
}
