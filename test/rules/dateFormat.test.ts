import {
  formatDayDistance,
  formatLongDay,
  formatRelativeDay,
  formatTimeOfDay,
} from '../../src/rules/dateFormat';

const TODAY = '2027-03-01';

describe('date formatting', () => {
  it.each([
    ['2027-03-08', '8 March'],
    ['2026-12-14', '14 December 2026'],
  ])('writes %s in full as %s', (day, expectedText) => {
    expect(formatLongDay(day, TODAY)).toBe(expectedText);
  });

  it.each([
    ['2027-03-01', 'Today'],
    ['2027-02-28', 'Yesterday'],
    ['2027-03-06', 'Sat 6 Mar'],
    ['2027-03-14', '14 Mar'],
  ])('writes %s relative to today as %s', (day, expectedText) => {
    expect(formatRelativeDay(day, TODAY)).toBe(expectedText);
  });

  it('counts days across the new year', () => {
    expect(formatDayDistance('2028-01-05', '2027-12-20')).toBe('in 16 days');
  });

  it.each([
    ['00:05', '12:05 AM'],
    ['09:00', '9:00 AM'],
    ['12:00', '12:00 PM'],
    ['18:30', '6:30 PM'],
  ])('writes %s as %s', (time, expectedText) => {
    expect(formatTimeOfDay(time)).toBe(expectedText);
  });
});
