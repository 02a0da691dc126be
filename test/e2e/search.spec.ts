import {FAMILY_AGE_RATINGS} from '@foyer/core/catalogue/filters';
import type {Page} from '@playwright/test';
import {addTitles} from '../support/search';
import {
  auditScreen,
  disconnectServer,
  getButton,
  getVisibleText,
  openAsMember,
  openTab,
} from './support/actions';
import {expect, test} from './support/fixtures';

const getField = (page: Page) => page.getByRole('searchbox', {name: 'Search'});
const getTitleRows = (page: Page) => page.getByRole('button', {name: /\(\d{4}\)$/});

async function applyFilters(page: Page) {
  const [response] = await Promise.all([
    page.waitForResponse(/\/search\?/),
    getButton(page, 'Apply filters').click(),
  ]);
  const {titles} = await response.json();
  await expect(getTitleRows(page).first()).toContainText(titles[0].name);
  return titles;
}

test(
  'describing a story finds the film in the top five',
  {tag: '@acceptance'},
  async ({page, server}) => {
    await openAsMember(page, await server.createMember(), '/search');
    await page.getByRole('checkbox', {name: 'Describe the story'}).click();
    await getField(page).fill('boy befriends alien');

    await expect(getButton(page, 'E.T. the Extra-Terrestrial (1982)')).toBeVisible();
    const topRows = (await getTitleRows(page).allInnerTexts()).slice(0, 5);
    expect(topRows).toContainEqual(expect.stringContaining('E.T.'));
    await auditScreen(page, 'search-story');
  },
);

test('Ends by keeps only titles that finish in time', {tag: '@acceptance'}, async ({page}) => {
  await page.clock.setFixedTime(await page.evaluate(() => new Date().setHours(23, 45)));
  await page.goto('/search');
  await getButton(page, 'Filters').click();
  await page.getByRole('switch', {name: 'Ends by'}).click();
  await page.getByLabel('Finish time').fill('00:15');
  await expect(getVisibleText(page, 'Tomorrow, 30 min from now')).toBeVisible();
  await auditScreen(page, 'filter-sheet');

  for (const title of await applyFilters(page)) {
    expect(title.runtimeMin).toBeLessThanOrEqual(30);
  }
});

test('Family mode hides adult and unrated horror', {tag: '@acceptance'}, async ({page, server}) => {
  await addTitles(server, [
    {name: 'Horror', ageRating: 'R', votes: 9000},
    {name: 'Horror', year: 2001, votes: 9000},
  ]);
  await page.goto('/search');
  await getField(page).fill('horror');
  const hiddenRows = page.getByRole('button', {name: /^Horror \(/});
  await expect(hiddenRows).toHaveCount(2);
  await getButton(page, 'Filters').click();
  await page.getByRole('switch', {name: 'Family mode'}).click();

  for (const title of await applyFilters(page)) {
    expect(FAMILY_AGE_RATINGS).toContain(title.ageRating);
  }
  await expect(hiddenRows).toHaveCount(0);
  await auditScreen(page, 'search-family');
});

test('filters that exclude everything can be cleared from the empty state', async ({page}) => {
  await page.goto('/search');
  await getField(page).fill('matrix');
  await getButton(page, 'Filters').click();
  await page.getByRole('slider', {name: 'Longest length'}).click({position: {x: 30, y: 22}});
  await auditScreen(page, 'filter-sliders');
  await getButton(page, 'Apply filters').click();
  await expect(getVisibleText(page, 'No matches – loosen filters')).toBeVisible();
  await auditScreen(page, 'search-empty');

  await getButton(page, 'Clear filters').click();
  await expect(getButton(page, 'The Matrix (1999)')).toBeVisible();
});

test("a person's name selects the People tab and opens their page", async ({page}) => {
  await page.goto('/search');
  await getField(page).fill('keanu reeves');
  await expect(page.getByRole('tab', {name: 'People', selected: true})).toBeVisible();
  await getButton(page, /^Keanu Reeves/).click();
  await expect(page).toHaveURL(/\/person\/Lkeanureeves/);
  await auditScreen(page, 'search-person');
});

test('the Studios tab opens a studio', async ({page}) => {
  await page.goto('/search');
  await getField(page).fill('pictures');
  await page.getByRole('tab', {name: 'Studios'}).click();
  await expect(getButton(page, /^Universal Pictures/)).toBeVisible();
  await auditScreen(page, 'search-studios');
  await getButton(page, /^Universal Pictures/).click();
  await expect(page).toHaveURL(/\/studio\/Luniversalpictures/);
});

test('a pasted link opens its title, or says why it cannot', async ({page}) => {
  await page.goto('/search');
  await getField(page).fill('https://www.imdb.com/title/tt0068646/');
  await expect(getVisibleText(page, 'Outside the library')).toBeVisible();
  await auditScreen(page, 'search-link');

  await getField(page).fill('https://www.imdb.com/de/title/tt0133093/?ref_=ext_shr');
  await expect(page).toHaveURL(/\/title\/tt0133093/);
});

test('a recent search shows its results offline after a restart', async ({page, server}) => {
  await addTitles(server, [{name: "Salt & Pepper's Day"}]);
  await page.goto('/search');
  await getField(page).fill('Salt & pepper’s');
  await getButton(page, "Salt & Pepper's Day").click();
  await expect(page).toHaveURL(/\/title\//);
  await disconnectServer(page);
  await page.goto('/search');
  await expect(getVisibleText(page, 'Recent searches')).toBeVisible();
  await auditScreen(page, 'search-recent');

  await getButton(page, 'Salt & pepper’s').click();
  await expect(getVisibleText(page, 'Offline – showing recent results')).toBeVisible();
  await expect(getButton(page, "Salt & Pepper's Day")).toBeVisible();
  await auditScreen(page, 'search-offline');
});

test('the Franchise chip lists the parts in order', async ({page}) => {
  await page.goto('/search');
  await getButton(page, 'Franchise').click();
  await expect(getButton(page, 'Saltlight')).toBeVisible();
  await auditScreen(page, 'fact-picker');
  await getButton(page, 'Saltlight').click();
  await expect(getTitleRows(page)).toHaveText([/Saltlight/, /Saltlight/, /True North/]);
  await auditScreen(page, 'fact-results');
});

test('a saved search shows a badge for a new match until it is opened', async ({page, server}) => {
  await openAsMember(page, await server.createMember(), '/search');
  await getField(page).fill('saltlight');
  await expect(getTitleRows(page).first()).toBeVisible();
  await getButton(page, 'Save search').click();
  await expect(getVisibleText(page, 'Search saved')).toBeVisible();
  await addTitles(server, [{name: 'Saltlight: Low Tide'}]);
  await server.runJob('rerunSavedSearches');

  await page.goto('/saved-searches');
  await expect(getVisibleText(page, '1 new')).toBeVisible();
  await auditScreen(page, 'saved-searches');
  await getButton(page, /^saltlight/).click();
  await expect(getButton(page, 'Saltlight: Low Tide')).toContainText('New');
  await auditScreen(page, 'saved-search');
  await getButton(page, 'Back').click();
  await expect(page.getByText('1 new')).toHaveCount(0);
});

test('Family mode hides the new matches of a saved search that is open', async ({page, server}) => {
  const member = await server.createMember();
  await member.api.post('/saved-searches', {mode: 'name', query: 'saltlight', filters: {}});
  await addTitles(server, [{name: 'Saltlight: Low Tide', ageRating: 'R'}]);
  await server.runJob('rerunSavedSearches');
  await openAsMember(page, member, '/saved-searches');
  await getButton(page, 'saltlight').click();
  await expect(getButton(page, /Low Tide.*, New$/)).toBeVisible();

  await openTab(page, 'Profile');
  await page.getByRole('switch', {name: 'Family mode'}).click();
  await openTab(page, 'Library');
  await expect(getButton(page, 'Low Tide')).toBeHidden();
  await expect(getButton(page, 'True North')).toBeVisible();
});
