import { StyleSheet, View } from 'react-native';

import { useFriend } from '../../context/friendContext';
import { useToday } from '../../context/TodayProvider';
import { getCheckInDueDay } from '../../rules/checkIns';
import { formatLongDay } from '../../rules/dateFormat';
import { joinDetails } from '../../rules/text';
import AppText from '../AppText';
import Card from '../Card';

const OverviewCheckIn = () => {
  const friend = useFriend();
  const today = useToday();
  const dueDay = getCheckInDueDay(friend);
  const noCheckInText = friend.status === 'paused' ? 'Paused' : 'No rhythm set';

  return (
    <Card style={styles.card}>
      <View style={styles.column}>
        <AppText size={13} tone="muted">
          Last contact
        </AppText>
        <AppText font="bold">
          {friend.lastContactAt
            ? formatLongDay(friend.lastContactAt, today)
            : 'Not logged'}
        </AppText>
      </View>
      {friend.status !== 'remembered' && (
        <View style={styles.column}>
          <AppText size={13} tone="muted">
            {joinDetails(['Next check-in', dueDay && friend.rhythm])}
          </AppText>
          <AppText
            font="bold"
            tone={dueDay !== null && dueDay <= today ? 'attention' : 'text'}
          >
            {dueDay
              ? joinDetails([
                  formatLongDay(dueDay, today),
                  dueDay < today && 'overdue',
                  dueDay === today && 'today',
                ])
              : noCheckInText}
          </AppText>
        </View>
      )}
    </Card>
  );
};

export default OverviewCheckIn;

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },

  column: { flexGrow: 1, maxWidth: '100%' },
});
