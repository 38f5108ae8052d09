import Flower2 from 'lucide-react-native/icons/flower-2';
import Pause from 'lucide-react-native/icons/pause';
import Trash from 'lucide-react-native/icons/trash';

import type { SheetOption } from '../components/overlay/OptionSheet';
import { useRuntime } from '../context/runtimeContext';
import { FRIEND_STATUS_INFO } from '../data/friendStatuses';
import { deleteFriend, setFriendStatus } from '../services/friends';
import type { Friend } from '../types/records';
import { useActions } from './useActions';
import { useDialogs } from './useDialogs';

const DELETION_OPTIONS: SheetOption<'paused' | 'remembered' | 'delete'>[] = [
  {
    value: 'paused',
    title: 'Pause instead',
    hint: FRIEND_STATUS_INFO.paused.description,
    Icon: Pause,
  },
  {
    value: 'remembered',
    title: 'Keep in memory instead',
    hint: FRIEND_STATUS_INFO.remembered.description,
    Icon: Flower2,
  },
  {
    value: 'delete',
    title: 'Delete',
    hint: "Removes their notes, photos and dates too. This can't be undone.",
    Icon: Trash,
    isDestructive: true,
  },
];

/** Returns a function that asks whether to delete, pause or remember a friend, and does so. */
export function useFriendDeletion(): (
  friend: Friend,
  onDone: () => void,
) => Promise<void> {
  const runtime = useRuntime();
  const { chooseOption } = useDialogs();
  const { runAction } = useActions();

  return (friend, onDone) =>
    runAction(async () => {
      const choice = await chooseOption(
        `Delete ${friend.name}?`,
        DELETION_OPTIONS,
      );
      if (choice) {
        await (choice === 'delete'
          ? deleteFriend(runtime, friend.id)
          : setFriendStatus(runtime, friend.id, choice));
        onDone();
      }
    });
}
