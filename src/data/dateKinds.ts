import type { LucideIcon } from 'lucide-react-native';
import Bone from 'lucide-react-native/icons/bone';
import Cake from 'lucide-react-native/icons/cake';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Users from 'lucide-react-native/icons/users';

import type { DateKind } from '../types/records';

export const DATE_KIND_INFO: Record<
  DateKind,
  { title: string; Icon: LucideIcon }
> = {
  birthday: { title: 'Birthday', Icon: Cake },
  anniversary: { title: 'Anniversary', Icon: Heart },
  family: { title: 'Family date', Icon: Users },
  gotcha: { title: 'Gotcha day', Icon: PawPrint },
  petBirthday: { title: 'Pet birthday', Icon: Bone },
  milestone: { title: 'Milestone', Icon: Flag },
};
