import {
  createDateFormSchema,
  createFriendFormSchema,
  createNudgeFormSchema,
  noteFormSchema,
} from '../../src/rules/schemas/forms';

const listMessages = (schema, values) =>
  schema.safeParse(values).error?.issues.map(issue => issue.message) ?? [];

const listFriendMessages = fields =>
  listMessages(createFriendFormSchema('2027-03-01'), {
    name: 'Mirel',
    relationship: 'friend',
    paletteId: 'peach',
    rhythm: 'none',
    avatarPath: null,
    birthday: { day: '', month: null, year: '' },
    ...fields,
  });

describe('form schemas', () => {
  it.each([
    ['   ', 'Name is required'],
    ['a'.repeat(81), 'Name is too long: 81 characters, and the limit is 80'],
    ['Mi\0rel', "Name has a character that can't be saved"],
    ['Mirel \ud83c', "Name has a character that can't be saved"],
  ])('refuses the name %j', (name, expectedMessage) => {
    expect(listFriendMessages({ name })).toEqual([expectedMessage]);
  });

  it('counts an emoji as one character', () => {
    expect(
      listMessages(noteFormSchema, { body: '🌻'.repeat(2000), color: 'lemon' }),
    ).toEqual([]);
  });

  it.each([
    [{ day: '31', month: 4, year: '' }, 'April has days 1 to 30'],
    [{ day: '29', month: 2, year: '1997' }, '1997 has no 29 February'],
    [
      { day: '1', month: 1, year: '2028' },
      "A birth year can't be in the future",
    ],
    [{ day: '1', month: 1, year: '91' }, 'The year needs four digits'],
    [{ day: '1', month: null, year: '' }, 'Add both a day and a month'],
    [{ day: '1.5', month: 1, year: '' }, 'Use digits for the day and the year'],
  ])('refuses the birthday %j', (birthday, expectedMessage) => {
    expect(listFriendMessages({ birthday })).toEqual([expectedMessage]);
  });

  it('accepts 29 February without a year', () => {
    expect(
      listFriendMessages({ birthday: { day: '29', month: 2, year: '' } }),
    ).toEqual([]);
  });

  it('accepts a milestone in a future year', () => {
    const values = {
      kind: 'milestone',
      label: 'Graduation',
      date: { day: '1', month: 6, year: '2030' },
    };
    expect(listMessages(createDateFormSchema('2027-03-01'), values)).toEqual(
      [],
    );
  });

  it.each([
    ['one minute from now', '2027-03-01T08:01', true],
    ['the current minute', '2027-03-01T08:00', false],
    ['an unchanged overdue time', '2027-02-01T09:00', true],
  ])('validates a nudge due at %s', (_title, dueAt, isValid) => {
    const schema = createNudgeFormSchema(
      '2027-03-01T08:00',
      '2027-02-01T09:00',
    );
    expect(schema.safeParse({ title: 'Ask', dueAt }).success).toBe(isValid);
  });
});
