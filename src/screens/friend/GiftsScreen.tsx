import FriendRecordList from '../../components/friend/FriendRecordList';
import GiftRow from '../../components/gifts/GiftRow';
import { FRIEND_TAB_ICONS } from '../../data/friendTabs';
import { createGiftsQuery } from '../../services/queries/friendQueries';

const EMPTY_STATE = {
  Icon: FRIEND_TAB_ICONS.Gifts,
  title: 'No gift ideas yet',
  message: "When they mention something they'd love, keep it here for later.",
};

const GiftsScreen = () => (
  <FriendRecordList
    layout="rows"
    emptyState={EMPTY_STATE}
    createQuery={createGiftsQuery}
    renderRecord={gift => <GiftRow gift={gift} />}
  />
);

export default GiftsScreen;
