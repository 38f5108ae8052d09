import { z } from 'zod/v3';

import type { YearlyDate } from '../../types/time';
import { findYearlyDateProblem } from './fields';

/** The day, month and optional-year control, as typed. */
export interface YearlyDateInput {
  day: string;
  month: number | null;
  year: string;
}

export function toYearlyDateInput(date: YearlyDate | null): YearlyDateInput {
  return {
    day: String(date?.day ?? ''),
    month: date?.month ?? null,
    year: String(date?.year ?? ''),
  };
}

export function isEmptyDateInput({
  day,
  month,
  year,
}: YearlyDateInput): boolean {
  return month === null && (day + year).trim() === '';
}

/** Returns the date, null for an empty control, or the message for invalid input. */
function parseYearlyDateInput(
  input: YearlyDateInput,
): YearlyDate | null | string {
  const dayText = input.day.trim();
  const yearText = input.year.trim();
  if (isEmptyDateInput(input)) {
    return null;
  }
  if (dayText === '' || input.month === null) {
    return 'Add both a day and a month';
  }
  if (!/^\d+$/.test(dayText + yearText)) {
    return 'Use digits for the day and the year';
  }
  const date = {
    month: input.month,
    day: Number(dayText),
    year: yearText === '' ? null : Number(yearText),
  };
  return findYearlyDateProblem(date) ?? date;
}

export const yearlyDateInputSchema = z
  .custom<YearlyDateInput>()
  .transform((input, context) => {
    const result = parseYearlyDateInput(input);
    if (typeof result === 'string') {
      context.addIssue({ code: 'custom', message: result });
      return null;
    }
    return result;
  });
