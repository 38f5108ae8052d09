import { useMemo } from 'react';

import { useToday } from '../context/TodayProvider';
import { listDueReminders } from '../rules/reminders/reminderList';
import {
  circleQuery,
  scheduledNudgesQuery,
} from '../services/queries/circleQueries';
import { useLiveQuery } from './useLiveQuery';

export function useDueReminders() {
  const today = useToday();
  const friends = useLiveQuery(circleQuery);
  const nudges = useLiveQuery(scheduledNudgesQuery);
  return useMemo(
    () =>
      listDueReminders({ friends: friends ?? [], nudges: nudges ?? [] }, today),
    [friends, nudges, today],
  );
}
