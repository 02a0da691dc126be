import {randomUUID} from 'node:crypto';
import {listCollection} from '@foyer/core/library/collections';
import {listCalendarWeeks, listDiary} from '@foyer/core/library/diary';
import {
  createDeletionEdit,
  createEntryEdits,
  createRatingEdits,
  createViewingEdits,
} from '@foyer/core/library/edits';
import {buildLibraryTitle} from '@foyer/core/library/libraryTitle';
import {buildYearReview} from '@foyer/core/library/yearReview';
import {createCard, createDeviceLibrary} from '../../support/libraryDevice';

const ET = createCard('tt0083866', {year: 1982, runtimeMin: 115});
const MATRIX = createCard('tt0133093', {year: 1999, runtimeMin: 136});

let device;
beforeEach(() => {
  device = createDeviceLibrary();
});

const getTitle = card => device.library.view.titles.get(card.id) ?? buildLibraryTitle(card, []);
const logViewing = (card, day) =>
  device.library.editTitle(card, createViewingEdits(getTitle(card), randomUUID(), day));
const rateTitle = (card, rating, today = '2026-12-31') =>
  device.library.editTitle(card, createRatingEdits(getTitle(card), rating, today));
const listCards = name => listCollection(device.listTitles(), name).map(title => title.card);
const getReview = () => buildYearReview(device.listTitles(), '2026');

test('the diary lists each viewing separately, newest first and undated last', () => {
  ['2026-03-01', null, '2026-09-01', '2026-03-01'].forEach(day => logViewing(ET, day));
  const days = listDiary(device.listTitles()).map(({entry}) => entry.fields.watchedOn);
  expect(days).toEqual(['2026-09-01', '2026-03-01', '2026-03-01', null]);
});

test('a viewing takes the title off the watchlist', () => {
  device.trackTitle(ET.id, {onWatchlist: true});
  logViewing(ET, '2026-03-01');
  expect(listCards('watchlist')).toEqual([]);
});

test('an undated viewing is in Watched but in no year', () => {
  logViewing(ET, null);
  expect(listCards('watched')).toEqual([ET]);
  expect(getReview().viewingCount).toBe(0);
});

test('deleting the only viewing takes the title out of Watched', () => {
  logViewing(ET, '2026-03-01');
  device.queueEdit(createDeletionEdit(getTitle(ET).viewings[0]));
  expect(listCards('watched')).toEqual([]);
});

test('a new rating applies to today’s viewing and not to earlier ones', () => {
  rateTitle(ET, 3);
  logViewing(ET, '2026-03-01');
  logViewing(ET, '2026-09-01');
  rateTitle(ET, 5, '2026-09-01');
  expect(getTitle(ET).viewings.map(entry => entry.fields.rating)).toEqual([5, 3]);
});

test('editing an entry writes only the changed fields', () => {
  logViewing(ET, '2026-03-01');
  const viewing = {watchedOn: '2026-03-01', rating: null, note: 'With popcorn'};
  const edits = createEntryEdits(getTitle(ET).viewings[0], viewing);
  expect(edits.map(edit => edit.fields)).toEqual([{note: 'With popcorn'}]);
});

test('Ratings lists the highest rating first', () => {
  rateTitle(ET, 2);
  rateTitle(MATRIX, 4.5);
  expect(listCards('ratings')).toEqual([MATRIX, ET]);
});

test('the calendar starts its weeks on Monday and covers a leap day', () => {
  const weeks = listCalendarWeeks('2024-02');
  expect(weeks[0][0]).toBe('2024-01-29');
  expect(weeks.at(-1)).toContain('2024-02-29');
});

describe('Year in review', () => {
  beforeEach(() => {
    logViewing(ET, '2026-03-01');
    logViewing(ET, '2026-09-01');
    logViewing(MATRIX, '2025-12-31');
  });

  test('counts a rewatch and its minutes', () => {
    expect(getReview()).toMatchObject({viewingCount: 2, totalMinutes: 230});
  });

  test('names the release decade with the most viewings', () => {
    logViewing(MATRIX, '2026-01-01');
    expect(getReview().favoriteDecade).toEqual({decade: 1980, viewingCount: 2});
  });

  test('counts an unrated viewing under its title’s rating', () => {
    rateTitle(ET, 3.5);
    const filledBins = getReview().histogram.filter(bin => bin.viewingCount > 0);
    expect(filledBins).toEqual([{rating: 3.5, viewingCount: 2}]);
  });
});
