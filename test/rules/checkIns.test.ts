import fc from 'fast-check';

import { countDaysBetween, splitDay } from '../../src/rules/calendar';
import { addRhythmInterval, getCheckInDueDay } from '../../src/rules/checkIns';
import { dayArbitrary, PROPERTY_OPTIONS } from '../support/arbitraries';

describe('check-in rules', () => {
  it.each([
    ['2027-03-01', 'weekly', '2027-03-08'],
    ['2027-06-06', 'biweekly', '2027-06-20'],
    ['2027-01-31', 'monthly', '2027-02-28'],
    ['2028-01-31', 'monthly', '2028-02-29'],
    ['2027-11-30', 'quarterly', '2028-02-29'],
    ['2027-03-01', 'none', null],
  ])('%s plus the %s interval is %s', (startDay, rhythm, expectedDay) => {
    expect(addRhythmInterval(startDay, rhythm)).toBe(expectedDay);
  });

  it('adds exactly 7 days to any day for a weekly rhythm', () => {
    fc.assert(
      fc.property(dayArbitrary, day => {
        expect(countDaysBetween(day, addRhythmInterval(day, 'weekly'))).toBe(7);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['monthly', 1],
    ['quarterly', 3],
  ])('clamps a %s interval to the target month', (rhythm, monthCount) => {
    fc.assert(
      fc.property(dayArbitrary, startDay => {
        const { year, month, day } = splitDay(startDay);
        const sameDayMs = Date.UTC(year, month - 1 + monthCount, day);
        const monthEndMs = Date.UTC(year, month + monthCount, 0);
        expect(Date.parse(addRhythmInterval(startDay, rhythm))).toBe(
          Math.min(sameDayMs, monthEndMs),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['active', null, '2027-03-08'],
    ['active', '2027-03-10', '2027-03-10'],
    ['active', '2027-03-02', '2027-03-08'],
    ['paused', null, null],
    ['remembered', null, null],
  ])(
    'a friend who is %s and snoozed until %s is due on %s',
    (status, snoozedUntil, expectedDay) => {
      expect(
        getCheckInDueDay({ status, snoozedUntil, nextCheckInAt: '2027-03-08' }),
      ).toBe(expectedDay);
    },
  );
});
