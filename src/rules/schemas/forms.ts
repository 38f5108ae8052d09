import { z } from 'zod/v3';

import type { Day, WallClockTime, YearlyDate } from '../../types/time';
import { isTitledByLabel } from '../dateLabels';
import { hasFutureYear } from '../yearlyDates';
import { reportProblem } from './fields';
import {
  catchUpSchema,
  dossierEntrySchema,
  friendFieldsSchema,
  giftIdeaSchema,
  noteSchema,
  nudgeSchema,
  photoSchema,
  specialDateFieldsSchema,
} from './records';
import { yearlyDateInputSchema } from './yearlyDateInput';

// Each form schema is the editable part of a record schema, plus the checks against the clock.

function findBirthYearProblem(
  birthday: YearlyDate | null,
  today: Day,
): string | null {
  return hasFutureYear(birthday, today)
    ? "A birth year can't be in the future"
    : null;
}

function findPastTimeProblem(
  time: WallClockTime,
  now: WallClockTime,
): string | null {
  return time <= now
    ? 'That time is in the past. Choose one in the future'
    : null;
}

export function createFriendFormSchema(today: Day) {
  return friendFieldsSchema
    .pick({
      name: true,
      nickname: true,
      relationship: true,
      paletteId: true,
      rhythm: true,
      originStory: true,
      metOn: true,
      status: true,
      phone: true,
      email: true,
    })
    .extend({
      birthday: yearlyDateInputSchema,
      avatarPath: z.string().nullable(),
    })
    .superRefine((friend, context) =>
      reportProblem(
        context,
        'birthday',
        findBirthYearProblem(friend.birthday, today),
      ),
    );
}

export function createDateFormSchema(today: Day) {
  return specialDateFieldsSchema
    .pick({ kind: true, label: true, petName: true })
    .extend({
      date: yearlyDateInputSchema.refine(
        (date): date is YearlyDate => date !== null,
        'Add both a day and a month',
      ),
    })
    .superRefine((values, context) => {
      const isBirthDate =
        values.kind === 'birthday' || values.kind === 'petBirthday';
      reportProblem(
        context,
        'date',
        isBirthDate && findBirthYearProblem(values.date, today),
      );
      reportProblem(
        context,
        'label',
        isTitledByLabel(values) && values.label === '' && 'Label is required',
      );
    });
}

/** `savedDueAt` stays valid after it has passed, so that an overdue nudge can still be edited. */
export function createNudgeFormSchema(
  now: WallClockTime,
  savedDueAt: WallClockTime | null,
) {
  return nudgeSchema
    .pick({ title: true, dueAt: true, note: true, eventOn: true })
    .superRefine(({ dueAt }, context) =>
      reportProblem(
        context,
        'dueAt',
        dueAt !== savedDueAt && findPastTimeProblem(dueAt, now),
      ),
    );
}

export function createCatchUpFormSchema(today: Day) {
  return catchUpSchema
    .pick({ day: true, note: true })
    .superRefine(({ day }, context) =>
      reportProblem(context, 'day', day > today && "That day hasn't come yet"),
    );
}

export const noteFormSchema = noteSchema.pick({ body: true, color: true });

export const photoFormSchema = photoSchema.pick({
  takenOn: true,
  caption: true,
});

export const giftFormSchema = giftIdeaSchema.pick({
  title: true,
  note: true,
  priceHint: true,
  status: true,
});

export const dossierFormSchema = dossierEntrySchema
  .pick({ section: true, key: true, value: true })
  .superRefine((entry, context) => {
    reportProblem(context, 'key', entry.key === '' && 'Label is required');
    reportProblem(context, 'value', entry.value === '' && 'Detail is required');
  });

export const CAPTURE_KINDS = ['note', 'gift', 'nudge'] as const;

const CAPTURE_TEXT_SCHEMAS = {
  note: noteSchema.shape.body,
  gift: giftIdeaSchema.shape.title,
  nudge: nudgeSchema.shape.title,
};

/** `dueAt` applies only to a nudge. */
export function createCaptureFormSchema(now: WallClockTime) {
  return z
    .object({
      kind: z.enum(CAPTURE_KINDS),
      text: z.string(),
      friendId: z.string().min(1, 'Choose who it is about'),
      dueAt: nudgeSchema.shape.dueAt,
    })
    .superRefine(({ kind, text, dueAt }, context) => {
      reportProblem(
        context,
        'text',
        CAPTURE_TEXT_SCHEMAS[kind].safeParse(text).error?.issues[0].message ??
          null,
      );
      reportProblem(
        context,
        'dueAt',
        kind === 'nudge' && findPastTimeProblem(dueAt, now),
      );
    });
}

/** The passwords are nested because forms trim their top-level text, and a password is kept as typed. */
export const exportFormSchema = z
  .object({
    isProtected: z.boolean(),
    secret: z.object({ password: z.string(), confirmation: z.string() }),
  })
  .superRefine(({ isProtected, secret }, context) => {
    reportProblem(
      context,
      'secret.password',
      isProtected && secret.password === '' && 'Password is required',
    );
    reportProblem(
      context,
      'secret.confirmation',
      isProtected &&
        secret.confirmation !== secret.password &&
        "The passwords don't match",
    );
  })
  .transform(({ isProtected, secret }) => ({
    password: isProtected ? secret.password : null,
  }));
