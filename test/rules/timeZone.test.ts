import fc from 'fast-check';

import { toEpochMs, toWallClockTime } from '../../src/rules/timeZone';
import {
  dayArbitrary,
  PROPERTY_OPTIONS,
  timeZoneArbitrary,
} from '../support/arbitraries';

describe('time zone conversion', () => {
  it.each([
    [
      'the day before the spring change',
      '2027-03-27T09:00',
      '2027-03-27T08:00Z',
    ],
    ['the day of the spring change', '2027-03-28T09:00', '2027-03-28T07:00Z'],
    ['a skipped time', '2027-03-28T02:30', '2027-03-28T01:30Z'],
    ['a repeated time', '2027-10-31T02:30', '2027-10-31T00:30Z'],
  ])('converts %s in Berlin', (_title, localTime, expectedInstant) => {
    expect(toEpochMs(localTime, 'Europe/Berlin')).toBe(
      Date.parse(expectedInstant),
    );
  });

  it('formats midnight as hour 00 of the new day', () => {
    expect(
      toWallClockTime(Date.parse('2027-03-01T13:00Z'), 'Australia/Sydney'),
    ).toBe('2027-03-02T00:00');
  });

  it('uses the system zone if the engine rejects its name', () => {
    expect(toEpochMs('2027-03-01T09:00', 'Asia/Renamed')).toBe(
      new Date(2027, 2, 1, 9).getTime(),
    );
  });

  it('finds 09:00 on any day in any zone', () => {
    fc.assert(
      fc.property(dayArbitrary, timeZoneArbitrary, (day, timeZone) => {
        const instant = new Date(toEpochMs(`${day}T09:00`, timeZone));
        expect(instant.toLocaleString('sv-SE', { timeZone })).toBe(
          `${day} 09:00:00`,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
