import type {Locator, Page} from '@playwright/test';
import {addToWatchlist, editLibrary, followSeries, markWatched} from '../support/library';
import {storeTestTitles} from '../support/titles';
import {
  auditScreen,
  disconnectServer,
  getButton,
  getCheckbox,
  getVisibleText,
  longPress,
  openAsMember,
  openTab,
  reconnectServer,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {completeSignIn} from './support/signIn';

const ET_ID = 'tt0083866';
const MATRIX_ID = 'tt0133093';
const SERIES_ID = 'tt9900000004';

const getRatingInput = (scope: Page | Locator) => scope.getByRole('slider', {name: 'Your rating'});
const exportData = async member => (await member.api.get('/export')).data;

async function pickRating(scope: Page | Locator, rating: number) {
  const input = getRatingInput(scope);
  const {width, height} = await input.boundingBox();
  await input.click({position: {x: ((rating - 0.25) / 5) * width, y: height / 2}});
}

test(
  'a guest’s watchlist moves to the account on sign-in',
  {tag: '@acceptance'},
  async ({page, server}) => {
    const member = await server.createMember();
    await page.goto(`/title/${ET_ID}`);
    await getCheckbox(page, 'Watchlist').click();
    await openTab(page, 'Library');
    await expect(getButton(page, 'Watchlist, 1 title')).toBeVisible();
    await auditScreen(page, 'library-guest');

    await getButton(page, 'Sign in').click();
    await completeSignIn(page, server, member.email);
    await expect
      .poll(() => exportData(member))
      .toMatchObject({trackStates: [{titleId: ET_ID, onWatchlist: true}]});
    await getButton(page, 'Watchlist, 1 title').click();
    await expect(getButton(page, /^E\.T\./)).toBeVisible();
    await auditScreen(page, 'watchlist');
  },
);

test('a guest’s rating is saved after sign-in', async ({page, server}) => {
  const member = await server.createMember();
  await page.goto(`/title/${ET_ID}`);
  await pickRating(page, 4.5);
  await completeSignIn(page, server, member.email);
  await expect.poll(() => exportData(member)).toMatchObject({trackStates: [{rating: 4.5}]});
});

test(
  'two viewings are two diary entries and count twice in the year',
  {tag: '@acceptance'},
  async ({page, server}) => {
    await page.clock.setSystemTime('2026-09-01T20:00:00Z');
    await openAsMember(page, await server.createMember(), `/title/${ET_ID}`);
    await pickRating(page, 4.5);
    await getButton(page, 'Mark watched').click();
    await getButton(page, /^Edit viewing/).click();
    await page.getByLabel('Watched on', {exact: true}).fill('2026-03-01');
    await page.getByLabel('Note').fill('The bicycle scene still works.');
    await auditScreen(page, 'viewing-editor');
    await getButton(page.getByRole('dialog'), 'Save').click();
    await getButton(page, 'Watched once').click();
    await expect(getButton(page, 'Watched 2 times')).toBeVisible();
    await auditScreen(page, 'title-tracked');

    await openTab(page, 'Library');
    await getButton(page, 'Diary').click();
    await expect(page.getByRole('button', {name: /^E\.T\./})).toHaveText([
      /1 September 2026/,
      /1 March 2026/,
    ]);
    await auditScreen(page, 'diary');
    await page.getByRole('tab', {name: 'Calendar'}).click();
    await getButton(page, 'Earlier month').click();
    await expect(getCheckbox(page, '1 March 2026, 1 viewing')).toBeVisible();
    await auditScreen(page, 'diary-calendar');

    await getButton(page, 'Back').click();
    await getButton(page, 'Year in review').click();
    await expect(page.getByLabel('Viewings: 2', {exact: true})).toBeVisible();
    await expect(page.getByLabel('Hours watched: 3.8')).toBeVisible();
    await auditScreen(page, 'year-in-review');
  },
);

test(
  'a rating from the long-press menu shows on the title page',
  {tag: '@acceptance'},
  async ({page, server}) => {
    const member = await server.createMember();
    await addToWatchlist(member, MATRIX_ID);
    await openAsMember(page, member, '/library/watchlist');
    await longPress(getButton(page, 'The Matrix'));
    await pickRating(page.getByRole('dialog'), 3.5);
    await auditScreen(page, 'poster-menu');
    await getButton(page, 'Close').click();

    await getButton(page, 'The Matrix').click();
    await expect(getRatingInput(page)).toHaveAttribute('aria-valuetext', '3.5 stars');
    await expect(getButton(page, 'Clear rating')).toContainText('3.5');
  },
);

test(
  'Up next shows the fourth episode at 30% after three of ten',
  {tag: '@acceptance'},
  async ({page, server}) => {
    await openAsMember(page, await server.createMember(), `/title/${SERIES_ID}`);
    await getCheckbox(page, 'Follow').click();
    for (const number of [1, 2, 3]) {
      await getCheckbox(page, `Watched S1E${number} of Night Line Nine`).click();
    }
    await auditScreen(page, 'episodes-tracked');
    await openTab(page, 'Home');
    await expect(getButton(page, /^Night Line Nine.*S1E4/)).toHaveText(/S1E4 · Request Stop30%/);
    await auditScreen(page, 'up-next');
  },
);

test('an Up next card opens the title at its episode, also late in a long season', async ({
  page,
  server,
}) => {
  const titleId = 'tt7000001';
  const episodes = Array.from({length: 24}, (_, index) => ({
    season: 1,
    number: index + 1,
    airDate: '2001-01-01',
  }));
  await storeTestTitles(server, [{id: titleId, name: 'Long', kind: 'series', episodes}]);
  const member = await server.createMember();
  await followSeries(member, titleId);
  await editLibrary(
    member,
    episodes.slice(0, 14).map(({season, number}) => ({
      type: 'episode',
      titleId,
      season,
      number,
      fields: {watched: true},
    })),
  );
  await openAsMember(page, member, '/');
  await getButton(page, /^Long.*S1E15/).click();
  await expect(getCheckbox(page, 'Watched S1E14 of Long')).toBeInViewport();
  await expect(getCheckbox(page, 'Watched S1E15 of Long')).toBeInViewport();
});

test('a poster’s label includes its watched or watchlist mark', async ({page, server}) => {
  const member = await server.createMember();
  await markWatched(member, MATRIX_ID);
  await addToWatchlist(member, 'tt0234215');
  await openAsMember(page, member, '/person/Lkeanureeves');
  await expect(getButton(page, 'The Matrix (1999), Watched')).toBeVisible();
  await expect(getButton(page, 'The Matrix Reloaded (2003), On your watchlist')).toBeVisible();
});

test('a whole season is marked and unmarked at once', async ({page, server}) => {
  const member = await server.createMember();
  const countWatches = async () => (await exportData(member)).episodeWatches.length;
  await openAsMember(page, member, `/title/${SERIES_ID}`);
  await getButton(page, 'Mark season').click();
  await expect.poll(countWatches).toBe(10);
  await getButton(page, 'Unmark season').click();
  await expect.poll(countWatches).toBe(0);
});

test('the editor asks before it discards a note or deletes a viewing', async ({page, server}) => {
  const member = await server.createMember();
  await markWatched(member, ET_ID);
  await openAsMember(page, member, '/diary');
  await getButton(page, /^Edit viewing/).click();
  await page.getByLabel('Note').fill('Unsaved');
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByLabel('Note')).toHaveValue('Unsaved');

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete viewing').click();
  await expect(getVisibleText(page, 'Your diary is empty')).toBeVisible();
  await auditScreen(page, 'diary-empty');
  await expect.poll(() => exportData(member)).toMatchObject({diary: []});
});

test('the library and a queued write survive an offline restart, then sync', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await markWatched(member, MATRIX_ID, {watchedOn: '2026-03-01'});
  await openAsMember(page, member, `/title/${MATRIX_ID}`);
  await expect(getButton(page, 'Watched once')).toBeVisible();
  await disconnectServer(page);
  await pickRating(page, 4);
  await openTab(page, 'Library');
  await expect(getVisibleText(page, /^1 change is saved on this device/)).toBeVisible();

  await page.reload();
  await expect(getButton(page, 'Ratings, 1 title')).toBeVisible();
  await auditScreen(page, 'library-offline');
  await getButton(page, 'Diary').click();
  await expect(getButton(page, 'The Matrix (1999), 1 March 2026')).toBeVisible();
  await reconnectServer(page);
  await expect.poll(() => exportData(member)).toMatchObject({trackStates: [{rating: 4}]});
});

test('a write that the server rejects is announced and listed in Library', async ({
  page,
  server,
}) => {
  const title = {id: 'tt7777777', name: 'Withdrawn'};
  await storeTestTitles(server, [title]);
  await openAsMember(page, await server.createMember(), `/title/${title.id}`);
  await expect(getCheckbox(page, 'Favorite')).toBeVisible();
  await storeTestTitles(server, [{...title, year: 1979}]);
  await getCheckbox(page, 'Favorite').click();

  await expect(getVisibleText(page, 'Your change to Withdrawn couldn’t be saved.')).toBeVisible();
  await openTab(page, 'Library');
  await expect(getVisibleText(page, 'Withdrawn is no longer in the catalogue.')).toBeVisible();
  await auditScreen(page, 'library-rejected');
});

test.describe('in Tokyo', () => {
  test.use({timezoneId: 'Asia/Tokyo'});

  test('a viewing is dated by the device’s day at the tap', async ({page, server}) => {
    server.clock.setTime('2025-12-31T14:50:00Z');
    await page.clock.setSystemTime('2025-12-31T23:50:00+09:00');
    const member = await server.createMember();
    await openAsMember(page, member, `/title/${ET_ID}`);
    await expect(getButton(page, 'Mark watched')).toBeVisible();
    await page.clock.setSystemTime('2026-01-01T00:10:00+09:00');
    await getButton(page, 'Mark watched').click();

    await expect.poll(() => exportData(member)).toMatchObject({diary: [{watchedOn: '2026-01-01'}]});
  });

  test('an episode is up next for the whole of its local air date', async ({page, server}) => {
    const episodes = [{season: 1, number: 1, airDate: '2026-01-15'}];
    await storeTestTitles(server, [{id: 'tt7777777', kind: 'series', name: 'Premiere', episodes}]);
    const member = await server.createMember();
    await followSeries(member, 'tt7777777');
    await followSeries(member, 'tt0944947');
    const upNextCard = getButton(page, /^Premiere.*S1E1/);

    await page.clock.setSystemTime('2026-01-14T23:55:00+09:00');
    await openAsMember(page, member, '/');
    await expect(getButton(page, /^Game of Thrones.*S1E1/)).toBeVisible();
    await expect(upNextCard).toBeHidden();
    for (const time of ['00:05', '23:55']) {
      await page.clock.setSystemTime(`2026-01-15T${time}:00+09:00`);
      await page.reload();
      await expect(upNextCard).toBeVisible();
    }
  });
});
