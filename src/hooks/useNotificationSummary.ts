import { useRuntime } from '../context/runtimeContext';
import { useToday } from '../context/TodayProvider';
import { formatLongDay } from '../rules/dateFormat';
import { useObservable } from './useObservable';

/** Returns one line with the notification permission and how far ahead dates are scheduled. */
export function useNotificationSummary(): string {
  const today = useToday();
  const { permission, coveredUntil, hasFailed } = useObservable(
    useRuntime().reminderQueue.status,
  );
  if (permission !== 'granted') {
    return 'Off · reminders only show inside the app';
  }
  if (hasFailed) {
    return "On · some reminders couldn't be scheduled";
  }
  return `On · dates are covered ${
    coveredUntil
      ? `until ${formatLongDay(coveredUntil, today)}`
      : 'for the year ahead'
  }`;
}
