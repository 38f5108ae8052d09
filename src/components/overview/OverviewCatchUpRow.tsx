import { StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { useToday } from '../../context/TodayProvider';
import { formatShortDay } from '../../rules/dateFormat';
import type { CatchUp } from '../../types/records';
import AppText from '../AppText';
import IconLine from '../IconLine';
import Touchable from '../Touchable';

const OverviewCatchUpRow = ({ catchUp }: { catchUp: CatchUp }) => {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <Touchable
      style={styles.row}
      onPress={() =>
        navigation.navigate('CatchUpForm', {
          friendId: catchUp.friendId,
          record: catchUp,
        })
      }
    >
      <IconLine Icon={CircleCheck} tone="muted">
        <AppText font="bold">{formatShortDay(catchUp.day, today)}</AppText>
        {catchUp.note !== null && `   ${catchUp.note}`}
      </IconLine>
    </Touchable>
  );
};

export default OverviewCatchUpRow;

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingVertical: 6 },
});
