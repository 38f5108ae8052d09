import { useMemo } from 'react';

import AlarmClock from 'lucide-react-native/icons/alarm-clock';

import { useOverlay } from '../context/overlayContext';
import { useRuntime } from '../context/runtimeContext';
import { formatLongDay } from '../rules/dateFormat';
import { getSnoozeDay } from '../rules/reminders/reminderList';
import {
  completeReminder,
  snoozeReminder,
} from '../services/reminders/reminderActions';
import type { CompletableReminder, Reminder } from '../types/reminders';
import { useActions } from './useActions';
import { useDialogs } from './useDialogs';

const SNOOZE_OPTIONS = [
  { value: 1, title: '1 day' },
  { value: 3, title: '3 days' },
  { value: 7, title: '1 week' },
];

export function useReminderActions() {
  const runtime = useRuntime();
  const { runUndoableAction } = useActions();
  const { chooseOption } = useDialogs();
  const overlay = useOverlay();

  return useMemo(() => {
    function markDone(reminder: CompletableReminder): void {
      const { kind, friend } = reminder;
      if (
        kind === 'checkIn' &&
        friend.lastContactAt === runtime.clock.getToday()
      ) {
        overlay.showToast({
          text: `You've already caught up with ${friend.name} today`,
        });
        return;
      }
      runtime.platform.haptics.playSuccessFeedback();
      runUndoableAction(
        () => completeReminder(runtime, reminder),
        kind === 'checkIn' ? `Caught up with ${friend.name}` : 'Marked done',
      );
    }

    async function chooseSnooze(reminder: Reminder): Promise<void> {
      const today = runtime.clock.getToday();
      const formatSnoozeDay = (dayCount: number): string =>
        formatLongDay(getSnoozeDay(reminder, today, dayCount), today);
      const dayCount = await chooseOption(
        'Snooze for',
        SNOOZE_OPTIONS.map(option => ({
          ...option,
          Icon: AlarmClock,
          hint: `Until ${formatSnoozeDay(option.value)}`,
        })),
      );
      if (dayCount) {
        await runUndoableAction(
          () => snoozeReminder(runtime, reminder, dayCount),
          `Snoozed until ${formatSnoozeDay(dayCount)}`,
        );
      }
    }

    return { markDone, chooseSnooze };
  }, [chooseOption, overlay, runUndoableAction, runtime]);
}
