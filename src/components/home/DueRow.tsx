import Check from 'lucide-react-native/icons/check';

import { useToday } from '../../context/TodayProvider';
import { useReminderActions } from '../../hooks/useReminderActions';
import type { TapCooldown } from '../../hooks/useTapCooldown';
import { getDay } from '../../rules/calendar';
import { formatDueStatus } from '../../rules/dateFormat';
import type { CheckInReminder, NudgeReminder } from '../../types/reminders';
import AppText from '../AppText';
import GlyphDisc from '../GlyphDisc';
import Touchable from '../Touchable';
import FriendCard from './FriendCard';

interface DueRowProps {
  reminder: CheckInReminder | NudgeReminder;
  /** Shared by all rows, or a double tap would also mark the row that moves up. */
  cooldown: TapCooldown;
}

const DueRow = ({ reminder, cooldown }: DueRowProps) => {
  const today = useToday();
  const { markDone } = useReminderActions();
  const { friend } = reminder;
  const { title, detail, buttonLabel } =
    reminder.kind === 'nudge'
      ? {
          title: reminder.nudge.title,
          detail: friend.name,
          buttonLabel: `Mark done: ${reminder.nudge.title}`,
        }
      : {
          title: friend.name,
          detail: friend.rhythm,
          buttonLabel: `Mark caught up with ${friend.name}`,
        };

  const handleDonePress = (): void => {
    cooldown.startCooldown();
    markDone(reminder);
  };

  return (
    <FriendCard
      friend={friend}
      needsAttention
      title={title}
      subtitle={
        <>
          <AppText size={14} font="bold" tone="attention">
            {formatDueStatus(getDay(reminder.time), today)}
          </AppText>
          {` · ${detail}`}
        </>
      }
      action={
        <Touchable
          aria-label={buttonLabel}
          disabled={cooldown.isCoolingDown}
          onPress={handleDonePress}
        >
          <GlyphDisc Icon={Check} isAccented />
        </Touchable>
      }
    />
  );
};

export default DueRow;
