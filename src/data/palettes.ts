import type { NoteColorId, PaletteId } from '../types/records';
import type { Theme } from './themes';

export const PALETTE_COLORS: Record<PaletteId, string> = {
  peach: '#F4A585',
  butter: '#F0CD6B',
  sage: '#A3C293',
  lagoon: '#7FC8C2',
  sky: '#93B9EE',
  lilac: '#BEA6EA',
  rose: '#F0A1BC',
  cocoa: '#C9A488',
};

export const NOTE_COLORS: Record<NoteColorId, string> = {
  lemon: '#FCEBA0',
  blush: '#FBD5DC',
  mint: '#CFEBD3',
  sky: '#D2E5FA',
  lilac: '#E4D9F7',
};

/** Colours that are the same in every theme. */
export const FIXED_COLORS = {
  paper: '#FFFEFB',
  ink: '#2E2620',
  inkMuted: '#5C5046',
  tape: '#F0CD6BB3',
  photoPlaceholder: '#EFE4D0',
  scrim: '#0000008C',
  shadow: '#00000026',
};

/** Returns the palette colour at 22% opacity, or 14% in a dark theme. `accent` text is too faint on it. */
export function getPaletteTint(paletteId: PaletteId, theme: Theme): string {
  return PALETTE_COLORS[paletteId] + (theme.isDark ? '24' : '38');
}

export const PAPER_SHADOW = `0 2px 5px ${FIXED_COLORS.shadow}`;
