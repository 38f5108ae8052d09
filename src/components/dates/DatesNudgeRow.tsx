import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';

import { useToday } from '../../context/TodayProvider';
import { getDay, getTimeOfDay } from '../../rules/calendar';
import { formatRelativeDay, formatTimeOfDay } from '../../rules/dateFormat';
import { joinDetails } from '../../rules/text';
import type { Nudge } from '../../types/records';
import GlyphDisc from '../GlyphDisc';
import ListRow from '../ListRow';

const DatesNudgeRow = ({ nudge }: { nudge: Nudge }) => {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <ListRow
      leading={<GlyphDisc Icon={Bell} />}
      title={nudge.title}
      subtitle={joinDetails([
        formatRelativeDay(getDay(nudge.dueAt), today),
        formatTimeOfDay(getTimeOfDay(nudge.dueAt)),
        nudge.note,
      ])}
      onPress={() =>
        navigation.navigate('NudgeForm', {
          friendId: nudge.friendId,
          record: nudge,
        })
      }
    />
  );
};

export default DatesNudgeRow;
