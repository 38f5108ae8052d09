import type { Reminder } from '../../types/reminders';
import type { Day } from '../../types/time';
import { addDays } from '../calendar';
import { groupByKey } from '../collections';

export interface ReminderSectionTitle {
  kind: 'sectionTitle';
  title: string;
  count: number;
}

/** Inserts a title before each section of `reminders`, which must be sorted by time. */
export function insertSectionTitles(
  reminders: Reminder[],
  today: Day,
): (Reminder | ReminderSectionTitle)[] {
  const tomorrow = addDays(today, 1);
  const nextWeek = addDays(today, 7);
  const getSectionTitle = ({ time }: Reminder): string => {
    if (time >= tomorrow) {
      return time >= nextWeek ? 'Later' : 'This week';
    }
    return time >= today ? 'Today' : 'Overdue';
  };
  return [...groupByKey(reminders, getSectionTitle)].flatMap(
    ([title, sectionReminders]) => [
      { kind: 'sectionTitle' as const, title, count: sectionReminders.length },
      ...sectionReminders,
    ],
  );
}
