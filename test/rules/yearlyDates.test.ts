import fc from 'fast-check';

import { addDays, splitDay } from '../../src/rules/calendar';
import {
  getNextOccurrence,
  getNextOpenOccurrence,
  getSnoozedOccurrence,
} from '../../src/rules/yearlyDates';
import {
  dayArbitrary,
  PROPERTY_OPTIONS,
  yearlyDateArbitrary,
} from '../support/arbitraries';

function scanForOccurrence(date, fromDay) {
  for (let candidate = fromDay; ; candidate = addDays(candidate, 1)) {
    const { month, day } = splitDay(candidate);
    if (
      month === date.month &&
      (day === date.day ||
        (day < date.day && addDays(candidate, 1).endsWith('-01')))
    ) {
      return candidate;
    }
  }
}

describe('yearly dates', () => {
  it.each([
    ['2027-02-10', '2027-02-28'],
    ['2027-03-01', '2028-02-29'],
    ['2100-01-01', '2100-02-28'],
  ])('from %s, 29 February next falls on %s', (fromDay, expectedDay) => {
    expect(getNextOccurrence({ month: 2, day: 29, year: 1996 }, fromDay)).toBe(
      expectedDay,
    );
  });

  it('agrees with a day-by-day scan', () => {
    fc.assert(
      fc.property(yearlyDateArbitrary, dayArbitrary, (date, fromDay) => {
        expect(getNextOccurrence({ ...date, year: null }, fromDay)).toBe(
          scanForOccurrence(date, fromDay),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('first occurs in its own year if that is in the future', () => {
    expect(
      getNextOccurrence({ month: 6, day: 1, year: 2030 }, '2027-03-01'),
    ).toBe('2030-06-01');
  });

  it('skips the occurrence that is marked done', () => {
    expect(
      getNextOpenOccurrence(
        { month: 3, day: 6, year: null, doneFor: '2027-03-06' },
        '2027-03-01',
      ),
    ).toBe('2028-03-06');
  });

  it('attributes a snooze into January to the December before', () => {
    expect(
      getSnoozedOccurrence({
        month: 12,
        day: 30,
        year: null,
        doneFor: null,
        snoozedUntil: '2028-01-02',
      }),
    ).toBe('2027-12-30');
  });
});
