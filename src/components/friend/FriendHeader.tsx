import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';

import { GUTTER } from '../../constants/layout';
import { useFriend } from '../../context/friendContext';
import { FRIEND_STATUS_INFO } from '../../data/friendStatuses';
import { getPaletteTint } from '../../data/palettes';
import type { FriendCounts } from '../../database/tables/friends';
import { useTheme } from '../../hooks/useTheme';
import { getBirthday } from '../../rules/birthdays';
import { formatYearlyDate } from '../../rules/dateFormat';
import { capitalizeText, joinDetails } from '../../rules/text';
import type { FriendTabName } from '../../types/navigation';
import IconButton from '../IconButton';
import ScreenHeader from '../ScreenHeader';
import FriendContactButtons from './FriendContactButtons';
import FriendMainButton from './FriendMainButton';
import FriendStats from './FriendStats';

interface FriendHeaderProps {
  counts: FriendCounts;
  activeTab: FriendTabName;
  onSelectTab(tab: FriendTabName): void;
}

// With very large text, the stats would leave no room for the tab's content.
const MAX_STATS_FONT_SCALE = 1.5;

const FriendHeader = ({
  counts,
  activeTab,
  onSelectTab,
}: FriendHeaderProps) => {
  const navigation = useNavigation();
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const friend = useFriend();
  const birthday = getBirthday(friend);
  const subtitle = joinDetails([
    friend.status !== 'active' && FRIEND_STATUS_INFO[friend.status].title,
    friend.nickname && `“${friend.nickname}”`,
    capitalizeText(friend.relationship),
    birthday && `Birthday ${formatYearlyDate({ ...birthday, year: null })}`,
  ]);

  return (
    <View style={{ backgroundColor: getPaletteTint(friend.paletteId, theme) }}>
      <ScreenHeader
        title={friend.name}
        subtitle={subtitle}
        action={
          <IconButton
            label="Edit"
            Icon={Pencil}
            size={23}
            onPress={() =>
              navigation.navigate('FriendForm', { record: friend })
            }
          />
        }
      />
      <View style={styles.body}>
        {fontScale <= MAX_STATS_FONT_SCALE && (
          <FriendStats counts={counts} onSelectTab={onSelectTab} />
        )}
        <View style={styles.buttons}>
          <FriendMainButton activeTab={activeTab} />
          <FriendContactButtons />
        </View>
      </View>
    </View>
  );
};

export default FriendHeader;

const styles = StyleSheet.create({
  body: { gap: 10, paddingHorizontal: GUTTER, paddingBottom: 12 },

  buttons: { flexDirection: 'row', gap: 5 },
});
