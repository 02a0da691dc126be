import {TZDate} from '@date-fns/tz';
import {addToWatchlist, markWatched} from '../support/library';
import {storeTestTitles} from '../support/titles';
import {
  auditScreen,
  disconnectServer,
  getButton,
  getVisibleText,
  openAsMember,
  reconnectServer,
} from './support/actions';
import {expect, test} from './support/fixtures';

const FULL_FILM = '/title/tt9900000001';
const AIRING_SERIES = '/title/tt9900000004';
const MATRIX = '/title/tt0133093';

/** Replaces window.open, so that no external site is contacted, and returns the opened URLs. */
async function recordOpenedUrls(page) {
  const urls: string[] = [];
  await page.exposeFunction('recordOpenedUrl', url => urls.push(url));
  await page.addInitScript('window.open = url => recordOpenedUrl(url)');
  return urls;
}

test.describe('a film', () => {
  test('shows every section from one API request', async ({page}) => {
    const titleRequests = [];
    page.on('request', request => {
      if (/\/api\/v1\/(titles|people|studios)/.test(request.url())) {
        titleRequests.push(new URL(request.url()).pathname);
      }
    });
    await page.goto(FULL_FILM);
    const sections = [
      'Story',
      'Where to watch',
      'Cast',
      'The franchise in order',
      'Made by',
      'Awards',
      'Details',
      'More like this',
    ];
    for (const name of sections) {
      await expect(page.getByRole('heading', {name, exact: true})).toBeVisible();
    }
    await auditScreen(page, 'title-film');
    expect(titleRequests).toEqual(['/api/v1/titles/tt9900000001']);
  });

  test('leads to an actor, another of their films and its studio', async ({page}) => {
    await page.goto(MATRIX);
    await getButton(page, /^Keanu Reeves/).click();
    await getButton(page, /^The Matrix Reloaded/).click();
    await getButton(page, /^Warner Bros/).click();
    await expect(page.getByRole('heading', {name: 'Warner Bros.'})).toBeVisible();
  });

  test('opens its trailer and its scores outside the app', async ({page}) => {
    const urls = await recordOpenedUrls(page);
    await page.goto(MATRIX);
    await page.getByRole('link', {name: 'Search YouTube for a trailer'}).click();
    await page.getByRole('link', {name: /^IMDb/}).click();
    await expect
      .poll(() => urls)
      .toEqual([
        'https://www.youtube.com/results?search_query=The%20Matrix%20(1999)%20trailer',
        'https://www.imdb.com/title/tt0133093/',
      ]);
  });

  test('expands the short plot to the full one', async ({page, server}) => {
    const {fullPlot} = (await server.guest.get('/titles/tt9900000001')).data;
    await page.goto(FULL_FILM);
    await getButton(page, 'Read the full plot').click();
    await expect(getVisibleText(page, fullPlot)).toBeVisible();
  });

  test('says when it would end', async ({page}) => {
    await page.clock.setFixedTime('2027-01-08T20:31:00Z');
    await page.goto(MATRIX);
    await expect(getVisibleText(page, 'Ends at 10:47 PM if you start now')).toBeVisible();
  });

  test('counts down to its release', async ({page, server}) => {
    await storeTestTitles(server, [{id: 'tt7000001', name: 'Soon', releaseDate: '2040-03-14'}]);
    await page.clock.setFixedTime('2040-03-02T23:30:00Z');
    await page.goto('/title/tt7000001');
    await expect(getVisibleText(page, '12 days to go')).toBeVisible();
  });

  test('names the watched titles in which the user saw a cast member', async ({page, server}) => {
    const member = await server.createMember();
    await markWatched(member, 'tt0234215');
    await addToWatchlist(member, 'tt0242653');
    await openAsMember(page, member, MATRIX);
    await expect(getButton(page, /^Keanu Reeves.*Seen in The Matrix Reloaded$/)).toBeVisible();
  });

  test('suggests no R-rated title in Family mode', async ({page, server}) => {
    const member = await server.createMember();
    await member.api.patch('/me', {familyMode: true});
    await openAsMember(page, member, MATRIX);
    await expect(getButton(page, 'Double bill')).toBeVisible();
    await expect(getButton(page, /^The Matrix Reloaded/)).toBeHidden();
  });
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({timezoneId});
    test('a release date is the same calendar day', async ({page}) => {
      await page.goto('/title/tt0083866');
      await expect(getVisibleText(page, 'Released 11 June 1982')).toBeVisible();
    });

    test('an episode airs today for the whole of its local air date', async ({page, server}) => {
      const episodes = [{season: 1, number: 1, airDate: '2026-01-15'}];
      await storeTestTitles(server, [{id: 'tt7777777', kind: 'series', episodes}]);
      for (const [hour, minute] of [
        [0, 5],
        [23, 55],
      ]) {
        const instant = new Date(new TZDate(2026, 0, 15, hour, minute, timezoneId).getTime());
        server.clock.setTime(instant.toISOString());
        await page.clock.setSystemTime(instant);
        await page.goto('/title/tt7777777');
        await expect(getVisibleText(page, /Next: S1E1.*today/i)).toBeVisible();
      }
    });
  });
}

test.describe('where to watch', () => {
  test("follows a guest's country across a restart", async ({page}) => {
    await page.goto(FULL_FILM);
    await getButton(page, 'United States').click();
    await page.getByLabel('Country', {exact: true}).selectOption('Canada');
    await auditScreen(page, 'title-watch-settings');
    await page.reload();
    await expect(getButton(page, 'Canada')).toBeVisible();
    await expect(page.getByRole('link', {name: 'Open on Tubi'})).toBeVisible();
    await expect(page.getByRole('link', {name: 'Open on Hulu'})).toBeHidden();
  });

  test("offers a search on the user's services when nothing is listed", async ({page}) => {
    await page.goto('/title/tt0083866');
    await expect(getVisibleText(page, 'No known listing in your country')).toBeVisible();
    await getButton(page, 'My services').click();
    await page.getByRole('checkbox', {name: 'MUBI'}).click();
    await getButton(page, 'Done').click();
    await expect(page.getByRole('link', {name: 'Search MUBI'})).toBeVisible();
  });
});

test.describe('a series', () => {
  test('shows its next episode and its score grid', async ({page}) => {
    await page.goto(AIRING_SERIES);
    await expect(getVisibleText(page, /Still airing · Next: S5E2/)).toBeVisible();
    await expect(page.getByRole('img', {name: 'Season 2, episode 10: 9.7'})).toBeVisible();
    await auditScreen(page, 'title-series');
  });

  test("hides an episode's plot until it is tapped", async ({page, server}) => {
    const [special] = (await server.guest.get('/titles/tt9900000004/seasons/0')).data.episodes;
    await page.goto(AIRING_SERIES);
    await page.getByRole('radio', {name: 'Specials'}).click();
    await expect(getButton(page, special.name)).toBeVisible();
    await expect(page.getByText(special.plot)).toBeHidden();
    await getButton(page, special.name).click();
    await expect(page.getByText(special.plot)).toBeVisible();
  });

  test('scrolls the season picker to the season that it opens on', async ({page}) => {
    await page.goto(`${AIRING_SERIES}/season/5`);
    await expect(page.getByRole('radio', {name: 'Season 5'})).toBeInViewport({ratio: 0.9});
  });

  test('opens a long season in a virtualized list', async ({page, server}) => {
    const episodes = Array.from({length: 600}, (_, index) => ({
      season: 1,
      number: index + 1,
      airDate: '2001-01-01',
      score: 7,
    }));
    await storeTestTitles(server, [{id: 'tt7000001', name: 'Long', kind: 'series', episodes}]);
    await page.goto('/title/tt7000001');
    await getButton(page, 'All 600 episodes').click();
    await expect(getVisibleText(page, 'Episode 10')).toBeVisible();
    expect(await page.getByText(/^Episode \d+$/).count()).toBeLessThan(60);
    await auditScreen(page, 'episodes');
  });
});

test("the credits screen filters by job and merges a person's jobs", async ({page}) => {
  await page.goto(FULL_FILM);
  await getButton(page, 'Cast and crew').click();
  await auditScreen(page, 'credits');
  await page.getByRole('searchbox').fill('director');
  await expect(page.getByRole('button', {name: /^Marit Vellacourt, Director, Writer/})).toHaveCount(
    1,
  );
  await expect(getButton(page, /^Isaura Penhallow/)).toBeHidden();
});

test.describe('incomplete data', () => {
  test('a title with only a name and year has no empty section', async ({page}) => {
    await page.goto('/title/tt9900000013');
    await expect(getButton(page, 'Compare')).toBeVisible();
    await expect(page.getByRole('heading')).toHaveText([/\w/, 'Where to watch']);
    await auditScreen(page, 'title-sparse');
  });

  test('a broken poster is replaced by one that shows the name', async ({page}) => {
    await page.route('**/artwork/**', route => route.fulfill({status: 404}));
    await page.goto(FULL_FILM);
    const sequel = getButton(page, /^Saltlight: The Drowned Bell/);
    await expect(sequel).toContainText('Saltlight: The Drowned Bell');
    await expect(sequel.locator('img')).toHaveCount(0);
  });

  for (const [id, message] of [
    ['tt0068646', 'Outside the library'],
    ['tt0000000', 'Not found'],
    ['matrix', 'A title ID looks like tt0133093'],
  ]) {
    test(`the id ${id} shows "${message}"`, async ({page}) => {
      await page.goto(`/title/${id}`);
      await expect(getVisibleText(page, message)).toBeVisible();
      await auditScreen(page, `title-error-${id}`);
    });
  }
});

test.describe('without a reply', () => {
  test("the tapped poster's name paints at once", async ({page}) => {
    await page.goto(FULL_FILM);
    await page.route('**/titles/tt9900000002', () => {});
    await getButton(page, /^Saltlight: The Drowned Bell/).click();
    await expect(page.getByRole('heading', {name: 'Saltlight: The Drowned Bell'})).toBeVisible();
    await auditScreen(page, 'title-loading');
  });

  test('a page seen before opens from the device after a restart', async ({page}) => {
    await page.goto(MATRIX);
    await expect(getButton(page, /^Keanu Reeves/)).toBeVisible();
    await page.waitForLoadState('networkidle');
    await disconnectServer(page);
    await page.reload();
    await expect(getVisibleText(page, 'Offline – showing saved data')).toBeVisible();
    await expect(getButton(page, /^Keanu Reeves/)).toBeVisible();
    await auditScreen(page, 'title-offline');
  });

  test('a new page offers a retry', async ({page}) => {
    await page.route('**/api/**', route => route.fulfill({status: 500}));
    await page.goto(MATRIX);
    await expect(getVisibleText(page, 'That didn’t load')).toBeVisible();
    await reconnectServer(page);
    await getButton(page, 'Try again').click();
    await expect(page.getByRole('heading', {name: 'The Matrix'})).toBeVisible();
  });
});
