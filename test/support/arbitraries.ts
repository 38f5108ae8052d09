import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };

export const TIME_ZONES = [
  'UTC',
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Australia/Sydney',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

export const timeZoneArbitrary = fc.constantFrom(...TIME_ZONES);

export const instantArbitrary = fc
  .date({
    min: new Date('2000-01-01'),
    max: new Date('2104-12-31'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());

export const dayArbitrary = instantArbitrary.map(instant =>
  instant.slice(0, 10),
);

export const yearlyDateArbitrary = fc
  .tuple(fc.oneof(dayArbitrary, fc.constant('2000-02-29')), fc.boolean())
  .map(([text, hasYear]) => {
    const [year, month, day] = text.split('-').map(Number);
    return { month, day, year: hasYear ? year : null };
  });
