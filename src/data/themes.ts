import type { LucideIcon } from 'lucide-react-native';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Cloud from 'lucide-react-native/icons/cloud';
import Coffee from 'lucide-react-native/icons/coffee';
import Flame from 'lucide-react-native/icons/flame';
import Ghost from 'lucide-react-native/icons/ghost';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sprout from 'lucide-react-native/icons/sprout';

import type { ThemeId } from '../types/records';

/** Every text colour has a contrast of 4.5:1 on `page`, `pageEnd`, `surface` and `control`. */
export type TextTone = 'text' | 'muted' | 'accent' | 'attention' | 'danger';

type ColorToken =
  | TextTone
  | 'page'
  | 'pageEnd'
  | 'surface'
  | 'control'
  | 'outline'
  | 'onAccent';

export interface Theme extends Record<ColorToken, string> {
  name: string;
  isDark: boolean;
  Motif: LucideIcon;
}

export const THEMES: Record<ThemeId, Theme> = {
  scrapbook: {
    name: 'Scrapbook',
    isDark: false,
    Motif: BookHeart,
    page: '#FBF6EC',
    pageEnd: '#F5EBD9',
    surface: '#FFFDF8',
    control: '#EFE4D0',
    outline: '#94826A',
    text: '#33281E',
    muted: '#66574A',
    accent: '#A8412B',
    onAccent: '#FFFFFF',
    attention: '#9A4A00',
    danger: '#B3261E',
  },
  warmMocha: {
    name: 'Warm Mocha',
    isDark: false,
    Motif: Coffee,
    page: '#F0E3D6',
    pageEnd: '#E5D2BF',
    surface: '#FAF2E9',
    control: '#E1CDB9',
    outline: '#876C57',
    text: '#2F1E14',
    muted: '#5E4636',
    accent: '#6B3F23',
    onAccent: '#FFF7EE',
    attention: '#85380A',
    danger: '#9C1C16',
  },
  softCloud: {
    name: 'Soft Cloud',
    isDark: false,
    Motif: Cloud,
    page: '#F6F9FE',
    pageEnd: '#EBEEFB',
    surface: '#FFFFFF',
    control: '#E2E8F5',
    outline: '#7885A0',
    text: '#1F2A3D',
    muted: '#4F5B72',
    accent: '#3B5BB5',
    onAccent: '#FFFFFF',
    attention: '#9C3D72',
    danger: '#B3261E',
  },
  moss: {
    name: 'Moss',
    isDark: false,
    Motif: Sprout,
    page: '#F1F4E8',
    pageEnd: '#E2EAD3',
    surface: '#FBFCF5',
    control: '#DAE3C8',
    outline: '#71805E',
    text: '#202B1A',
    muted: '#4C5A41',
    accent: '#3C6430',
    onAccent: '#FFFFFF',
    attention: '#85490C',
    danger: '#A8231B',
  },
  midnightVelvet: {
    name: 'Midnight Velvet',
    isDark: true,
    Motif: MoonStar,
    page: '#171228',
    pageEnd: '#23163A',
    surface: '#271F40',
    control: '#332950',
    outline: '#8678AB',
    text: '#F4EEFF',
    muted: '#C2B7DD',
    accent: '#E8C477',
    onAccent: '#251A05',
    attention: '#FFA3C2',
    danger: '#FF9C94',
  },
  halloween: {
    name: 'Halloween',
    isDark: true,
    Motif: Ghost,
    page: '#0F0D12',
    pageEnd: '#1B1022',
    surface: '#1F1A26',
    control: '#2C2436',
    outline: '#82748F',
    text: '#F8F3EA',
    muted: '#BFB4C9',
    accent: '#FF8F2E',
    onAccent: '#1F0E00',
    attention: '#B3E85C',
    danger: '#FF9188',
  },
  pumpkinCandlelight: {
    name: 'Pumpkin & Candlelight',
    isDark: true,
    Motif: Flame,
    page: '#26150C',
    pageEnd: '#381C0C',
    surface: '#3A2214',
    control: '#4A2C19',
    outline: '#A67F60',
    text: '#FFF1DE',
    muted: '#E0C2A0',
    accent: '#FFB054',
    onAccent: '#2B1400',
    attention: '#FFD97A',
    danger: '#FFA498',
  },
};
