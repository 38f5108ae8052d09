import { getFirstName, getInitials, sortByName } from '../../src/rules/names';

describe('names', () => {
  it('sorts by collation rather than by code point', () => {
    const people = ['Zeb', 'Łucja', 'Émeric', 'Mabel', 'Ada'].map(name => ({
      id: name,
      name,
    }));
    expect(sortByName(people).map(({ name }) => name)).toEqual([
      'Ada',
      'Émeric',
      'Łucja',
      'Mabel',
      'Zeb',
    ]);
  });

  it.each([
    ['🌻 Mirel Oss', 'MO'],
    ['Ada Brin Cole', 'AC'],
    ['🌻', '🌻'],
    ['👩🏽‍🚀', '👩🏽‍🚀'],
    ['🇵🇹', '🇵🇹'],
    ['林小雨', '林'],
    ['(bo) "k"', 'BK'],
    ['e\u0301mile', 'E\u0301'],
  ])('gives %s the initials %s', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });

  it.each([
    ['Dr. Ada Cole', 'Ada'],
    ['🌻 Mirel Oss', 'Mirel'],
    ['Auntie', 'Auntie'],
  ])('shortens %s to %s', (name, expectedName) => {
    expect(getFirstName(name)).toBe(expectedName);
  });
});
