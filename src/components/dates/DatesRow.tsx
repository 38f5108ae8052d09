import { useNavigation } from '@react-navigation/native';

import { useFriend } from '../../context/friendContext';
import { useToday } from '../../context/TodayProvider';
import { DATE_KIND_INFO } from '../../data/dateKinds';
import { formatDayDistance, formatYearlyDate } from '../../rules/dateFormat';
import { describeDate } from '../../rules/dateLabels';
import { capitalizeText, joinDetails } from '../../rules/text';
import { getNextOccurrence } from '../../rules/yearlyDates';
import type { SpecialDate } from '../../types/records';
import GlyphDisc from '../GlyphDisc';
import ListRow from '../ListRow';

const DatesRow = ({ date }: { date: SpecialDate }) => {
  const navigation = useNavigation();
  const friend = useFriend();
  const today = useToday();
  const occurrence = getNextOccurrence(date, today);
  const { title, extraLabel } = describeDate(date, friend, occurrence);
  return (
    <ListRow
      leading={<GlyphDisc Icon={DATE_KIND_INFO[date.kind].Icon} />}
      title={title}
      subtitle={joinDetails([
        extraLabel,
        formatYearlyDate(date),
        friend.status !== 'remembered' &&
          capitalizeText(formatDayDistance(occurrence, today)),
      ])}
      onPress={() =>
        navigation.navigate('DateForm', {
          friendId: friend.id,
          record: date,
          hasBirthday: friend.birthdayDay !== null,
        })
      }
    />
  );
};

export default DatesRow;
