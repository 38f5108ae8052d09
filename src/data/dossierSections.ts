import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Ruler from 'lucide-react-native/icons/ruler';
import Utensils from 'lucide-react-native/icons/utensils';

import type { DossierSection } from '../types/records';

interface DossierSectionInfo {
  title: string;
  Icon: LucideIcon;
  presetKeys: string[];
}

export const DOSSIER_SECTION_INFO: Record<DossierSection, DossierSectionInfo> =
  {
    orders: {
      title: 'Orders',
      Icon: Coffee,
      presetKeys: ['Coffee', 'Drink', 'Food order'],
    },
    food: {
      title: 'Food and allergies',
      Icon: Utensils,
      presetKeys: ['Allergies', 'Restaurant', 'Snack', 'Diet'],
    },
    sizes: {
      title: 'Sizes',
      Icon: Ruler,
      presetKeys: ['Ring', 'Clothing', 'Shoe'],
    },
    favourites: {
      title: 'Favourites',
      Icon: Flower2,
      presetKeys: ['Flowers', 'Scent', 'Book', 'Colour'],
    },
  };
