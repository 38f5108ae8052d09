import type { DeviceState } from '../../types/records';
import type { Day } from '../../types/time';
import { countDaysBetween, getLaterDay } from '../calendar';

const EXPORT_REMINDER_DAYS = 30;

/** True once changes have gone 30 days without an export. A dismissal restarts the count. */
export function isExportOverdue(
  state: Pick<DeviceState, 'changedSince' | 'backupCardDismissedOn'>,
  today: Day,
): boolean {
  if (state.changedSince === null) {
    return false;
  }
  return (
    countDaysBetween(
      getLaterDay(state.changedSince, state.backupCardDismissedOn),
      today,
    ) >= EXPORT_REMINDER_DAYS
  );
}
