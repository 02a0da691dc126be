import {isUpcoming} from '@foyer/core/catalogue/titleCard';

test.each([
  [{year: 2027, releaseDate: '2027-03-15'}, true],
  [{year: 2027, releaseDate: '2027-03-14'}, false],
  [{year: 2027, releaseDate: '2027-04'}, true],
  [{year: 2027, releaseDate: '2027-02'}, false],
  [{year: 2028, releaseDate: null}, true],
  [{year: 1999, releaseDate: null}, false],
  [{year: null, releaseDate: null}, true],
])('on 2027-03-14, isUpcoming(%j) is %s', (title, expected) => {
  expect(isUpcoming(title, '2027-03-14')).toBe(expected);
});
