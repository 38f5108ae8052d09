import { z } from 'zod/v3';

import { MAX_NOTE_LENGTH } from '../../constants/limits';
import {
  DATE_KINDS,
  DOSSIER_SECTIONS,
  FRIEND_STATUSES,
  GIFT_STATUSES,
  HEADS_UP_DAYS,
  NOTE_COLOR_IDS,
  NUDGE_STATES,
  PALETTE_IDS,
  RELATIONSHIPS,
  RHYTHMS,
  THEME_IDS,
} from '../../constants/recordOptions';
import {
  allowNull,
  applyDefault,
  daySchema,
  defineBlankableText,
  defineNullableText,
  defineRequiredText,
  fileNameSchema,
  findYearlyDateProblem,
  idSchema,
  instantSchema,
  integerSchema,
  reportProblem,
  wallClockTimeSchema,
} from './fields';

// These schemas never consult the clock, so a backup stays valid however old it is.

// `friendId` needs no pattern, since it must equal the id of a friend.
const CHILD_KEYS = { id: idSchema, friendId: z.string() };

export const friendFieldsSchema = z.object({
  id: idSchema,
  name: defineRequiredText('Name', 80),
  nickname: defineNullableText('Nickname', 80),
  relationship: z.enum(RELATIONSHIPS),
  avatarUri: allowNull(fileNameSchema),
  paletteId: z.enum(PALETTE_IDS),
  birthdayMonth: allowNull(integerSchema),
  birthdayDay: allowNull(integerSchema),
  birthdayYear: allowNull(integerSchema),
  rhythm: z.enum(RHYTHMS),
  lastContactAt: allowNull(daySchema),
  nextCheckInAt: allowNull(daySchema),
  originStory: defineNullableText('The story', 10_000),
  metOn: allowNull(daySchema),
  status: applyDefault(z.enum(FRIEND_STATUSES), 'active'),
  snoozedUntil: allowNull(daySchema),
  phone: defineNullableText('Phone', 60),
  email: defineNullableText('E-mail', 254),
  importFingerprint: allowNull(idSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const friendSchema = friendFieldsSchema.superRefine(
  (friend, context) => {
    const {
      birthdayMonth: month,
      birthdayDay: day,
      birthdayYear: year,
    } = friend;
    if (month !== null && day !== null) {
      reportProblem(
        context,
        'birthdayDay',
        findYearlyDateProblem({ month, day, year }),
      );
    } else if (month !== null || day !== null || year !== null) {
      reportProblem(
        context,
        'birthdayDay',
        'A birthday needs a day and a month',
      );
    }
  },
);

export const noteSchema = z.object({
  ...CHILD_KEYS,
  body: defineRequiredText('Note', MAX_NOTE_LENGTH),
  color: z.enum(NOTE_COLOR_IDS),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const photoSchema = z.object({
  ...CHILD_KEYS,
  fileUri: fileNameSchema,
  takenOn: daySchema,
  caption: defineBlankableText('Caption', 200),
  createdAt: instantSchema,
});

export const dossierEntrySchema = z.object({
  ...CHILD_KEYS,
  section: z.enum(DOSSIER_SECTIONS),
  key: defineBlankableText('Label', 40),
  value: defineBlankableText('Detail', 200),
  sortOrder: integerSchema.safe(),
});

export const giftIdeaSchema = z.object({
  ...CHILD_KEYS,
  title: defineRequiredText('Title', 120),
  note: defineNullableText('Note', MAX_NOTE_LENGTH),
  priceHint: defineNullableText('Price hint', 80),
  status: z.enum(GIFT_STATUSES),
  createdAt: instantSchema,
});

export const specialDateFieldsSchema = z.object({
  ...CHILD_KEYS,
  kind: z.enum(DATE_KINDS),
  label: defineBlankableText('Label', 120),
  petName: defineNullableText('Pet name', 80),
  month: integerSchema,
  day: integerSchema,
  year: allowNull(integerSchema),
  doneFor: allowNull(daySchema),
  snoozedUntil: allowNull(daySchema),
});

export const specialDateSchema = specialDateFieldsSchema.superRefine(
  (date, context) => reportProblem(context, 'day', findYearlyDateProblem(date)),
);

export const nudgeSchema = z.object({
  ...CHILD_KEYS,
  title: defineRequiredText('Title', 120),
  dueAt: wallClockTimeSchema,
  note: defineNullableText('Note', MAX_NOTE_LENGTH),
  state: z.enum(NUDGE_STATES),
  eventOn: allowNull(daySchema),
});

export const catchUpSchema = z.object({
  ...CHILD_KEYS,
  day: daySchema,
  note: defineNullableText('Note', 200),
});

const headsUpDaysSchema = z
  .number()
  .refine(
    dayCount => HEADS_UP_DAYS.some(option => option === dayCount),
    `Must be one of ${HEADS_UP_DAYS.join(', ')}`,
  );

export const settingsSchema = z.object({
  themeId: applyDefault(z.enum(THEME_IDS), 'scrapbook'),
  lockEnabled: applyDefault(z.boolean(), false),
  lastBackupAt: allowNull(instantSchema),
  hideNames: applyDefault(z.boolean(), false),
  headsUpDays: applyDefault(headsUpDaysSchema, 0),
});

export const DEFAULT_SETTINGS = settingsSchema.parse({});
