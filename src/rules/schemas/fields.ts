import { z } from 'zod/v3';

import { MONTH_NAMES } from '../../constants/time';
import type { YearlyDate } from '../../types/time';
import { getDay, getMonthLength, isValidDay } from '../calendar';
import { countCharacters } from '../text';

// SQLite bindings truncate at NUL and corrupt unpaired surrogates.
const SUSPECT_CHARACTER = /[\0\uD800-\uDFFF]/;
const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const WALL_CLOCK_PATTERN = /^.{10}T([01]\d|2[0-3]):[0-5]\d$/;
const YEAR_MESSAGE = 'The year needs four digits';
const FOUR_DIGIT_YEAR = /^[1-9]/;

function findTextProblem(
  text: string,
  maxLength: number,
  isRequired: boolean,
): string | null {
  if (isRequired && text.trim() === '') {
    return 'is required';
  }
  if (text.length > maxLength && countCharacters(text) > maxLength) {
    return `is too long: ${countCharacters(
      text,
    )} characters, and the limit is ${maxLength}`;
  }
  if (
    SUSPECT_CHARACTER.test(text) &&
    SUSPECT_CHARACTER.test(text.replace(SURROGATE_PAIRS, ''))
  ) {
    return "has a character that can't be saved";
  }
  return null;
}

/** Returns a zod transform that reports any problem of a text and passes the text on. */
function createTextCheck(
  label: string,
  maxLength: number,
  isRequired: boolean,
) {
  return (text: string, context: z.RefinementCtx): string => {
    const problem = findTextProblem(text, maxLength, isRequired);
    if (problem !== null) {
      context.addIssue({ code: 'custom', message: `${label} ${problem}` });
    }
    return text;
  };
}

/** Reads an absent or null value as `defaultValue`. */
export function applyDefault<
  Schema extends z.ZodTypeAny,
  const Default extends z.output<Schema> | null,
>(schema: Schema, defaultValue: Default) {
  return schema
    .nullish()
    .transform((value): z.output<Schema> | Default => value ?? defaultValue);
}

/** Reads an absent value as null. */
export function allowNull<Schema extends z.ZodTypeAny>(schema: Schema) {
  return schema.nullable().default(null);
}

export function defineRequiredText(label: string, maxLength: number) {
  return z.string().transform(createTextCheck(label, maxLength, true));
}

/** Reads an absent or empty value as null. */
export function defineNullableText(label: string, maxLength: number) {
  const checkText = createTextCheck(label, maxLength, false);
  return z
    .string()
    .nullish()
    .transform((text, context) => (text ? checkText(text, context) : null));
}

/** Reads an absent or null value as the empty string. */
export function defineBlankableText(label: string, maxLength: number) {
  const checkText = createTextCheck(label, maxLength, false);
  return z
    .string()
    .nullish()
    .transform((text, context) => checkText(text ?? '', context));
}

/** The app generates UUIDs. Any id of this shape is safe inside a notification id. */
export const idSchema = z
  .string()
  .max(64)
  .regex(/^[\w-]+$/, 'Not a valid id');

export const daySchema = z
  .string()
  .date('Not a real day in the form YYYY-MM-DD')
  .regex(FOUR_DIGIT_YEAR, YEAR_MESSAGE);

export const wallClockTimeSchema = z
  .string()
  .refine(
    text => WALL_CLOCK_PATTERN.test(text) && isValidDay(getDay(text)),
    'Not a real time in the form YYYY-MM-DDTHH:mm',
  );

// `datetime()` would compile its pattern again for every value.
export const instantSchema = z
  .string()
  .regex(
    z.datetimeRegex({}),
    'Not a real time in the form YYYY-MM-DDTHH:mm:ssZ',
  )
  .regex(FOUR_DIGIT_YEAR, YEAR_MESSAGE);

export const fileNameSchema = z
  .string()
  .refine(
    name =>
      /^[^./\\:][^/\\:]*$/.test(name) &&
      findTextProblem(name, 200, true) === null,
    'A photo name must be a plain file name, not a path',
  );

export const integerSchema = z.number().int();

export function findYearlyDateProblem({
  month,
  day,
  year,
}: YearlyDate): string | null {
  if (month < 1 || month > 12) {
    return 'The month must be from 1 to 12';
  }
  if (year !== null && (year < 1000 || year > 9999)) {
    return YEAR_MESSAGE;
  }
  if (day < 1 || day > getMonthLength(month, null)) {
    return `${MONTH_NAMES[month - 1]} has days 1 to ${getMonthLength(
      month,
      null,
    )}`;
  }
  return day > getMonthLength(month, year)
    ? `${year} has no 29 February`
    : null;
}

/** Adds `message`, if there is one, as a validation issue of `fieldName`. */
export function reportProblem(
  context: z.RefinementCtx,
  fieldName: string,
  message: string | null | false,
): void {
  if (message) {
    context.addIssue({ code: 'custom', path: [fieldName], message });
  }
}
