/** The values of each enumerated record field. They are stored in the database and in backups. */
export const RELATIONSHIPS = ['friend', 'family', 'partner', 'other'] as const;
export const RHYTHMS = [
  'none',
  'weekly',
  'biweekly',
  'monthly',
  'quarterly',
] as const;
export const FRIEND_STATUSES = ['active', 'paused', 'remembered'] as const;
export const DOSSIER_SECTIONS = [
  'orders',
  'food',
  'sizes',
  'favourites',
] as const;
export const GIFT_STATUSES = ['idea', 'bought', 'given'] as const;
export const DATE_KINDS = [
  'birthday',
  'anniversary',
  'family',
  'gotcha',
  'petBirthday',
  'milestone',
] as const;
export const NUDGE_STATES = ['scheduled', 'done', 'cancelled'] as const;
export const HEADS_UP_DAYS = [0, 1, 3, 7] as const;
export const NOTE_COLOR_IDS = [
  'lemon',
  'blush',
  'mint',
  'sky',
  'lilac',
] as const;
export const PALETTE_IDS = [
  'peach',
  'butter',
  'sage',
  'lagoon',
  'sky',
  'lilac',
  'rose',
  'cocoa',
] as const;
export const THEME_IDS = [
  'scrapbook',
  'warmMocha',
  'softCloud',
  'moss',
  'midnightVelvet',
  'halloween',
  'pumpkinCandlelight',
] as const;
