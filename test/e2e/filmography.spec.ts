import {markWatched} from '../support/library';
import {storeTestTitles} from '../support/titles';
import {auditScreen, getButton, getCheckbox, getVisibleText, openAsMember} from './support/actions';
import {expect, test} from './support/fixtures';

// A tall window lets the virtualized list render every row that the tests look for.
test.use({viewport: {width: 390, height: 2600}});

test('a career has a score chart and flags upcoming work', async ({page}) => {
  await page.goto('/person/Lmaritvellacourt');
  await expect(page.getByRole('img', {name: /^Average scores from/})).toBeVisible();
  await expect(getButton(page, /^Saltlight: True North.*Director/)).toContainText('Upcoming');
  await auditScreen(page, 'person');
});

test('work before 1980 is listed as outside the library', async ({page}) => {
  await page.goto('/person/Lanselthornquist');
  await expect(getVisibleText(page, 'Outside the library')).toBeVisible();
});

test('a collaborator opens the titles that the two share', async ({page}) => {
  await page.goto('/person/Lkeanureeves');
  await getButton(page, /^Carrie-Anne Moss/).click();
  await expect(
    page.getByRole('heading', {name: 'Keanu Reeves and Carrie-Anne Moss'}),
  ).toBeVisible();
  await expect(getButton(page, /^The Matrix \(1999\)/)).toBeVisible();
  await auditScreen(page, 'shared-titles');
});

test('a career counts and filters the titles that the user has seen', async ({page, server}) => {
  const member = await server.createMember();
  await markWatched(member, 'tt0133093');
  await openAsMember(page, member, '/person/Lkeanureeves');
  await expect(getVisibleText(page, /^Seen 1 of \d+$/)).toBeVisible();
  await getCheckbox(page, 'Seen').click();
  await expect(page.getByRole('button', {name: /, as /})).toHaveText([/The Matrix1999/]);
});

test('a studio shows its founding year and regular directors', async ({page}) => {
  await page.goto('/studio/Lterntidepictures');
  await expect(getVisibleText(page, /^Founded \d{4}$/)).toBeVisible();
  await expect(getButton(page, /^Marit Vellacourt, \d+ titles/)).toBeVisible();
  await auditScreen(page, 'studio');
});

test.describe('a large studio', () => {
  test.beforeEach(async ({page, server}) => {
    const studios = [{id: 'Q1', name: 'Large Studio', role: 'studio'}];
    const recentTitles = Array.from({length: 260}, (_, index) => ({
      id: `tt${7_000_000 + index}`,
      name: `Recent ${index}`,
      year: 2000 + (index % 20),
      votes: 100,
      studios,
    }));
    await storeTestTitles(server, [
      ...recentTitles,
      {id: 'tt8000000', name: 'Oldest', year: 1981, studios},
    ]);
    await page.goto('/studio/Q1');
  });

  test('jumps to a decade', async ({page}) => {
    await page.getByRole('checkbox', {name: '1980s'}).click();
    await expect(getButton(page, 'Oldest (1981)')).toBeVisible();
  });

  test('pages through to its oldest title', async ({page}) => {
    await getVisibleText(page, 'All titles').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 30_000);
      await expect(getButton(page, 'Oldest (1981)')).toBeVisible({timeout: 500});
    }).toPass();
  });
});
