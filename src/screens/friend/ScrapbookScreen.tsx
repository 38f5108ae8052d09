import FriendRecordList from '../../components/friend/FriendRecordList';
import ScrapbookPhoto from '../../components/scrapbook/ScrapbookPhoto';
import { FRIEND_TAB_ICONS } from '../../data/friendTabs';
import { createPhotosQuery } from '../../services/queries/friendQueries';

const EMPTY_STATE = {
  Icon: FRIEND_TAB_ICONS.Scrapbook,
  title: 'A blank page',
  message: 'Tape in a photo from a day you want to keep.',
};

const ScrapbookScreen = () => (
  <FriendRecordList
    layout="grid"
    emptyState={EMPTY_STATE}
    createQuery={createPhotosQuery}
    renderRecord={(photo, index) => (
      <ScrapbookPhoto photo={photo} index={index} />
    )}
  />
);

export default ScrapbookScreen;
