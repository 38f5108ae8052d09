import { describeDate } from '../../src/rules/dateLabels';

function getTitle(fields, status = 'active') {
  const date = {
    label: '',
    petName: null,
    month: 3,
    day: 6,
    year: null,
    ...fields,
  };
  return describeDate(date, { name: 'Fenn', status }, '2027-03-06').title;
}

describe('date labels', () => {
  it.each([
    [{ kind: 'birthday', year: 1997 }, 'Fenn turns 30'],
    [{ kind: 'birthday' }, "Fenn's birthday"],
    [{ kind: 'birthday', year: 2027 }, "Fenn's birthday"],
    [{ kind: 'anniversary', year: 2017 }, "Fenn's 10th anniversary"],
    [{ kind: 'anniversary', year: 2027 }, "Fenn's anniversary"],
    [{ kind: 'gotcha', petName: 'Biscuit' }, "Biscuit's gotcha day"],
    [{ kind: 'gotcha', year: 2021 }, "Fenn's pet's 6th gotcha day"],
    [
      { kind: 'petBirthday', petName: 'Biscuit', year: 2023 },
      'Biscuit turns 4',
    ],
    [{ kind: 'petBirthday', petName: 'Biscuit' }, "Biscuit's birthday"],
    [
      { kind: 'family', label: "Mum's birthday", year: 1967 },
      "Mum's birthday · 60 years",
    ],
    [{ kind: 'family' }, 'Family date'],
    [
      { kind: 'milestone', label: 'Moved to Porto', year: 2026 },
      'Moved to Porto · 1 year',
    ],
    [{ kind: 'milestone', label: 'Moved to Porto' }, 'Moved to Porto'],
  ])('titles %j as "%s"', (fields, expectedTitle) => {
    expect(getTitle(fields)).toBe(expectedTitle);
  });

  it.each([
    [2026, '1st'],
    [2025, '2nd'],
    [2024, '3rd'],
    [2016, '11th'],
    [2014, '13th'],
    [2006, '21st'],
    [1915, '112th'],
  ])('counts a gotcha day from %i as the %s', (year, expectedOrdinal) => {
    expect(getTitle({ kind: 'gotcha', petName: 'Biscuit', year })).toBe(
      `Biscuit's ${expectedOrdinal} gotcha day`,
    );
  });

  it('shows no age for a remembered friend', () => {
    expect(getTitle({ kind: 'birthday', year: 1940 }, 'remembered')).toBe(
      "Fenn's birthday",
    );
  });
});
