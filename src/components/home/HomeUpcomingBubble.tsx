import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import PawPrint from 'lucide-react-native/icons/paw-print';

import { useToday } from '../../context/TodayProvider';
import { FIXED_COLORS } from '../../data/palettes';
import { createStylesHook } from '../../hooks/createStylesHook';
import {
  formatDayDistance,
  formatRelativeDay,
  formatLongDay,
} from '../../rules/dateFormat';
import { describeDate, isPetDate } from '../../rules/dateLabels';
import { getFirstName } from '../../rules/names';
import { joinDetails } from '../../rules/text';
import type { DateReminder } from '../../types/reminders';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Touchable from '../Touchable';

const BUBBLE_WIDTH = 84;

const HomeUpcomingBubble = ({
  friend,
  date,
  occurrence,
}: Pick<DateReminder, 'friend' | 'date' | 'occurrence'>) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const { title, shortLabel, ownerName } = describeDate(
    date,
    friend,
    occurrence,
  );
  const isToday = occurrence === today;
  const isPet = isPetDate(date);

  return (
    <Touchable
      aria-label={joinDetails([
        title,
        ownerName,
        formatLongDay(occurrence, today),
        formatDayDistance(occurrence, today),
      ])}
      style={[styles.item, { width: BUBBLE_WIDTH * Math.max(1, fontScale) }]}
      onPress={() => navigation.navigate('Friend', { friendId: friend.id })}
    >
      <View style={styles.bubble}>
        <AppText size={12} font="bold" isCentered numberOfLines={2}>
          {shortLabel}
        </AppText>
      </View>
      <Avatar
        friend={friend}
        size={60}
        Icon={isPet ? PawPrint : undefined}
        imagePath={isPet ? null : undefined}
      />
      <AppText size={13} font="bold" numberOfLines={1} style={styles.name}>
        {(isPet && date.petName) || getFirstName(friend.name)}
      </AppText>
      <AppText
        size={12}
        font={isToday ? 'bold' : 'regular'}
        tone={isToday ? 'attention' : 'muted'}
        isCentered
      >
        {formatRelativeDay(occurrence, today)}
      </AppText>
    </Touchable>
  );
};

export default memo(HomeUpcomingBubble);

const useStyles = createStylesHook(theme => ({
  item: { alignItems: 'center', marginHorizontal: 3 },

  bubble: {
    zIndex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: 43,
    marginBottom: -6,
    padding: 4,
    borderRadius: 18,
    backgroundColor: theme.surface,
    boxShadow: `0 1px 3px ${FIXED_COLORS.shadow}`,
  },

  name: { marginTop: 3 },
}));
