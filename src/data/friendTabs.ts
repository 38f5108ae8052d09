import type { LucideIcon } from 'lucide-react-native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Coffee from 'lucide-react-native/icons/coffee';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import Gift from 'lucide-react-native/icons/gift';
import Images from 'lucide-react-native/icons/images';
import StickyNote from 'lucide-react-native/icons/sticky-note';

import type { FriendTabName } from '../types/navigation';

export const FRIEND_TAB_NAMES: FriendTabName[] = [
  'Overview',
  'Notes',
  'Scrapbook',
  'Dossier',
  'Gifts',
  'Dates',
];

export const FRIEND_TAB_ICONS: Record<FriendTabName, LucideIcon> = {
  Overview: FaceSlightlySmiling,
  Notes: StickyNote,
  Scrapbook: Images,
  Dossier: Coffee,
  Gifts: Gift,
  Dates: CalendarHeart,
};
