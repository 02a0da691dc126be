import type {Page} from '@playwright/test';
import {followSeries} from '../support/library';
import {storeTestTitles} from '../support/titles';
import {
  auditScreen,
  disconnectServer,
  getButton,
  getCheckbox,
  getVisibleText,
  openAsMember,
  openTab,
} from './support/actions';
import {expect, test} from './support/fixtures';

const ROW_TITLES = [/^Best known of/, 'Hidden gems', 'On this day', 'Award winners', 'Underrated'];

function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', {name, exact: true});
}

test('Home opens in one request, with the pick and five rows', async ({page}) => {
  const requestedPaths = [];
  page.on('request', request => {
    if (request.resourceType() === 'xhr') {
      requestedPaths.push(new URL(request.url()).pathname);
    }
  });
  await page.goto('/');
  await expect(getButton(page, /Tonight’s pick/)).toBeVisible();
  for (const title of ROW_TITLES) {
    await expect(getHeading(page, title)).toBeVisible();
  }
  expect(requestedPaths).toEqual(['/api/v1/home']);
  await auditScreen(page, 'home');
});

test('a tap on the current tab scrolls Home to the top', async ({page}) => {
  await page.goto('/');
  await getHeading(page, 'Underrated').scrollIntoViewIfNeeded();
  await expect(getButton(page, /Tonight’s pick/)).not.toBeInViewport();
  await openTab(page, 'Home');
  await expect(getButton(page, /Tonight’s pick/)).toBeInViewport({ratio: 1});
});

test("Home opens offline with the previous day's rows", async ({page}) => {
  await page.clock.install();
  await page.goto('/');
  await getButton(page, /Tonight’s pick/).click();
  await expect(getHeading(page, 'Story')).toBeVisible();
  await disconnectServer(page);
  await page.clock.fastForward('24:00:00');
  await page.goto('/');
  await expect(getVisibleText(page, 'Offline – showing saved data')).toBeVisible();
  await expect(getHeading(page, 'Hidden gems')).toBeVisible();
  await auditScreen(page, 'home-offline');
});

test('preferred genres filter Coming Soon, and a genre chosen in Spin overrides them', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await member.api.patch('/me', {prefGenres: ['News']});
  await storeTestTitles(server, [
    {id: 'tt0000001', name: 'Morning Edition', genres: ['News'], releaseDate: '2099-01-01'},
    {id: 'tt0000002', name: 'Quiz Night', genres: ['Game Show']},
  ]);
  await openAsMember(page, member, '/coming-soon');
  await expect(getButton(page, /^Morning Edition/)).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(1);

  await page.goto('/spin');
  await expect(getHeading(page, 'Nothing fits – lower the score')).toBeVisible();
  await auditScreen(page, 'spin-empty');
  await page.getByRole('combobox', {name: 'Genre'}).selectOption({label: 'Game Show'});
  await expect(getButton(page, /^Quiz Night.*Your spin/)).toBeVisible();
});

test('Spin again draws another title', async ({page}) => {
  await page.goto('/');
  await getButton(page, /^Spin$/).click();
  const result = getButton(page, /Your spin/);
  const firstLabel = await result.getAttribute('aria-label');
  await auditScreen(page, 'spin');
  await getButton(page, 'Spin again').click();
  await expect(result).not.toHaveAttribute('aria-label', firstLabel);
});

test('Browse moves by decade, year and kind', async ({page}) => {
  await page.goto('/browse');
  await page.getByRole('radio', {name: '2000s'}).click();
  await getButton(page, 'Previous year').click();
  await expect(getButton(page, 'The Matrix (1999)')).toBeVisible();
  await auditScreen(page, 'browse');

  await getButton(page, '1999. Choose a year').click();
  await auditScreen(page, 'browse-years');
  await page.getByRole('radio', {name: '2011'}).click();
  await openTab(page, 'Series');
  await expect(getButton(page, 'Game of Thrones (2011)')).toBeVisible();
});

test('the poster wall loads further pages as it scrolls', async ({page, server}) => {
  const titles = Array.from({length: 90}, (_, index) => ({
    id: `tt00001${index + 10}`,
    name: `Wall ${index + 1}`,
    year: 1980,
    votes: 100 - index,
  }));
  await storeTestTitles(server, titles);
  await page.goto('/browse');
  await page.getByRole('radio', {name: '1980s'}).click();
  await getButton(page, 'Wall 1 (1980)').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getButton(page, 'Wall 90 (1980)')).toBeVisible({timeout: 500});
  }).toPass();
});

test("For you lists an unreleased title from a guest's watchlist", async ({page}) => {
  await page.goto('/coming-soon');
  await expect(getHeading(page, 'Tomorrow')).toBeVisible();
  await auditScreen(page, 'coming-soon');
  await getButton(page, /^Saltlight: True North/).click();
  await getCheckbox(page, 'Watchlist').click();
  await openTab(page, 'Coming Soon');
  await openTab(page, 'For you');
  await expect(page.getByRole('switch')).toHaveAccessibleName('Remind me of Saltlight: True North');
});

for (const [timezoneId, instant] of [
  ['Pacific/Auckland', '2026-01-15T00:05:00+13:00'],
  ['America/Los_Angeles', '2026-01-15T23:55:00-08:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({timezoneId});

    test("an episode of the device's day is listed under Today", async ({page, server}) => {
      const episodes = [{season: 2, number: 4, airDate: '2026-01-15'}];
      server.clock.setTime(instant);
      await page.clock.install({time: instant});
      await storeTestTitles(server, [{id: 'tt0000001', kind: 'series', episodes}]);
      const member = await server.createMember();
      await followSeries(member, 'tt0000001');
      await openAsMember(page, member, '/coming-soon');
      await openTab(page, 'For you');
      await expect(getButton(page, /Season 2, episode 4/)).toBeVisible();
      await expect(getHeading(page, 'Today')).toBeVisible();
    });
  });
}

test('Double bill suggests the sequel with its reason, then another title', async ({page}) => {
  await page.goto('/title/tt9900000001');
  await getButton(page, 'Double bill').click();
  const suggestion = getButton(page, /Second feature/);
  await expect(suggestion).toHaveAccessibleName(/^Saltlight.*Also part of/);
  await auditScreen(page, 'double-bill');
  await getButton(page, 'Suggest another').click();
  await expect(suggestion).not.toHaveAccessibleName(/^Saltlight/);
});

test('Compare shows two titles side by side', async ({page}) => {
  await page.goto('/compare/tt0133093');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await auditScreen(page, 'compare-picker');
  await page.getByRole('searchbox').fill('extra terrestrial');
  await getButton(page, /^E\.T\./).click();
  await expect(page.getByRole('group', {name: 'Age rating'})).toHaveText('Age ratingRPG');
  await expect(page.getByRole('group', {name: 'IMDb'}).getByLabel('Higher')).toHaveCount(1);
  await auditScreen(page, 'compare');
});
