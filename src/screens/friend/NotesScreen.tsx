import FriendRecordList from '../../components/friend/FriendRecordList';
import StickyNote from '../../components/notes/StickyNote';
import { FRIEND_TAB_ICONS } from '../../data/friendTabs';
import { createNotesQuery } from '../../services/queries/friendQueries';

const EMPTY_STATE = {
  Icon: FRIEND_TAB_ICONS.Notes,
  title: 'No notes yet',
  message: 'Jot down what they told you, or what you want to ask next time.',
};

const NotesScreen = () => (
  <FriendRecordList
    layout="grid"
    emptyState={EMPTY_STATE}
    createQuery={createNotesQuery}
    renderRecord={note => <StickyNote note={note} />}
  />
);

export default NotesScreen;
