import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';

import { GUTTER } from '../../constants/layout';
import { useToday } from '../../context/TodayProvider';
import { DATE_KIND_INFO } from '../../data/dateKinds';
import { useDialogs } from '../../hooks/useDialogs';
import { useReminderActions } from '../../hooks/useReminderActions';
import { getReminderKey } from '../../rules/reminders/reminderList';
import { describeReminder } from '../../rules/reminders/reminderText';
import type { Reminder } from '../../types/reminders';
import AppText from '../AppText';
import GlyphDisc from '../GlyphDisc';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import SwipeableRow from './SwipeableRow';

interface ReminderRowProps {
  reminder: Reminder;
  waitingGiftCount: number;
}

function getReminderIcon(reminder: Reminder): LucideIcon {
  if (reminder.kind === 'checkIn') {
    return HeartHandshake;
  }
  return reminder.kind === 'nudge'
    ? Bell
    : DATE_KIND_INFO[reminder.date.kind].Icon;
}

const ReminderRow = ({ reminder, waitingGiftCount }: ReminderRowProps) => {
  const navigation = useNavigation();
  const today = useToday();
  const { chooseOption } = useDialogs();
  const { markDone, chooseSnooze } = useReminderActions();
  const { title, detail } = describeReminder(reminder, today, waitingGiftCount);

  const handleOpen = () =>
    navigation.navigate('Friend', {
      friendId: reminder.friend.id,
      initialTab: reminder.kind === 'checkIn' ? 'Overview' : 'Dates',
    });
  const handleDone = () => markDone(reminder);
  const handleSnooze = () => chooseSnooze(reminder);
  const handleMorePress = async (): Promise<void> => {
    const runChoice = await chooseOption(title, [
      { title: 'Done', Icon: Check, value: handleDone },
      { title: 'Snooze', Icon: AlarmClock, value: handleSnooze },
    ]);
    runChoice?.();
  };

  return (
    <SwipeableRow
      rowKey={getReminderKey(reminder)}
      onDone={handleDone}
      onSnooze={handleSnooze}
    >
      {isRevealed => (
        <ListRow
          leading={<GlyphDisc Icon={getReminderIcon(reminder)} />}
          title={title}
          subtitle={
            reminder.time < today ? (
              <AppText size={14} font="bold" tone="attention">
                {detail}
              </AppText>
            ) : (
              detail
            )
          }
          action={
            <IconButton
              label={`More actions for ${title}`}
              Icon={Ellipsis}
              size={22}
              tone="muted"
              onPress={handleMorePress}
            />
          }
          style={styles.row}
          // The end of a swipe must not also count as a press.
          onPress={() => !isRevealed && handleOpen()}
        />
      )}
    </SwipeableRow>
  );
};

export default memo(ReminderRow);

const styles = StyleSheet.create({
  row: { paddingLeft: GUTTER, paddingRight: 6 },
});
