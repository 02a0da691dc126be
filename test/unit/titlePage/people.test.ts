import {
  calculateAge,
  calculateAgeAtRelease,
  listCast,
  listCrew,
} from '@foyer/core/catalogue/people';
import {toUtcDay} from '@foyer/core/dates';
import fc from 'fast-check';

const dayArbitrary = fc
  .date({min: new Date('1900-01-01'), max: new Date('2030-01-01'), noInvalidDate: true})
  .map(toUtcDay);
const precisionArbitrary = fc.constantFrom('YYYY'.length, 'YYYY-MM'.length, 'YYYY-MM-DD'.length);

describe('calculateAge', () => {
  test.each([
    ['1964-09-02', '1999-03-31', 34],
    ['1964-09-02', '1999-09-01', 34],
    ['1964-09-02', '1999-09-02', 35],
    ['1964-09', '1999-10-15', 35],
    ['1964-09', '1999-09-15', null],
    ['1964', '1999-03-31', null],
    ['2001-01-01', '1999-03-31', null],
  ])('born %s, on %s: %s', (birthDate, date, expectedAge) => {
    expect(calculateAge(birthDate, date)).toBe(expectedAge);
  });

  test('less precise dates give the exact age or none', () => {
    fc.assert(
      fc.property(
        dayArbitrary,
        dayArbitrary,
        precisionArbitrary,
        precisionArbitrary,
        (birthDate, date, birthLength, dateLength) => {
          const age = calculateAge(birthDate.slice(0, birthLength), date.slice(0, dateLength));
          expect([calculateAge(birthDate, date), null]).toContain(age);
        },
      ),
    );
  });

  test('a posthumous release has no age', () => {
    expect(
      calculateAgeAtRelease({birthDate: '1979-04-04', deathDate: '2008-01-22'}, '2008-07-18'),
    ).toBeNull();
  });
});

describe('a person who acts, directs and produces', () => {
  const credits = [
    {personId: 'Q43203', name: 'Clint Eastwood', role: 'director', character: null},
    {personId: 'Q43203', name: 'Clint Eastwood', role: 'actor', character: 'Bill Munny'},
    {personId: 'Q43203', name: 'Clint Eastwood', role: 'producer', character: null},
  ];

  test('is in the cast once, with the character', () => {
    expect(listCast(credits)).toMatchObject([{personId: 'Q43203', character: 'Bill Munny'}]);
  });

  test('is in the crew once, with both jobs', () => {
    expect(listCrew(credits)).toMatchObject([
      {personId: 'Q43203', roles: ['director', 'producer']},
    ]);
  });
});

test('two people with the same name stay separate', () => {
  const credits = ['Q1', 'Q2'].map(personId => ({personId, name: 'Steve McQueen', role: 'actor'}));
  expect(listCast(credits)).toHaveLength(2);
});
