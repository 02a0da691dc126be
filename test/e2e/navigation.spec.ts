import {auditScreen, getButton, getVisibleText, openTab} from './support/actions';
import {expect, test} from './support/fixtures';
import {VIEWPORTS} from './support/viewports';

test('each tab has its own address', async ({page}) => {
  await page.goto('/');
  const pathsByTab = {
    Search: '/search',
    'Coming Soon': '/coming-soon',
    Library: '/library',
    Profile: '/profile',
    Home: '/',
  };
  for (const [tab, path] of Object.entries(pathsByTab)) {
    await openTab(page, tab);
    await expect(page).toHaveURL(path);
  }
});

test('an unknown link offers a way home', async ({page}) => {
  await page.goto('/no/such/screen');
  await expect(getVisibleText(page, 'Nothing at this link')).toBeVisible();
  await auditScreen(page, 'not-found');
  await getButton(page, 'Back to Home').click();
  await expect(page).toHaveURL('/');
});

test('a tap on the current tab returns to its first screen', async ({page}) => {
  await page.goto('/title/tt0133093');
  await openTab(page, 'Home');
  await expect(page).toHaveURL('/');
});

test('in the split view, a tap on the current tab also scrolls its list to the top', async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  await page.goto('/title/tt0133093');
  await page.getByRole('heading', {name: 'Underrated'}).scrollIntoViewIfNeeded();
  await openTab(page, 'Home');
  await expect(getButton(page, 'Tonight’s pick')).toBeInViewport();
});

test('a comparison with a title before 1980 says why it cannot open', async ({page}) => {
  await page.goto('/compare/tt0068646');
  await expect(getVisibleText(page, 'Outside the library')).toBeVisible();
});

test.describe('on a tablet', () => {
  test.use({viewport: VIEWPORTS.tablet});

  test.beforeEach(async ({page}) => {
    await page.goto('/search');
    await page.getByRole('searchbox').fill('matrix');
    await getButton(page, 'The Matrix (1999)').click();
  });

  test('a title opens beside its list, in both orientations', async ({page}) => {
    for (const viewport of [VIEWPORTS.tabletPortrait, VIEWPORTS.tablet]) {
      await page.setViewportSize(viewport);
      await expect(page.getByRole('searchbox')).toBeInViewport();
      await expect(page.getByRole('heading', {name: 'The Matrix'})).toBeInViewport();
    }
  });

  test('a second choice from the list replaces the open title', async ({page}) => {
    await getButton(page, 'The Matrix Reloaded').click();
    await expect(page).toHaveURL('/title/tt0234215');
    await getButton(page, 'Back').click();
    await expect(page).toHaveURL('/search');
  });

  test('Compare opens beside the list', async ({page}) => {
    await getButton(page, 'Compare').click();
    await expect(page.getByRole('heading', {name: 'Compare'})).toBeInViewport();
    await expect(page.getByRole('heading', {name: 'Search'})).toBeInViewport();
  });

  test('narrowing the window keeps the title open and the list behind it', async ({page}) => {
    await page.setViewportSize(VIEWPORTS.phone);
    await expect(page.getByRole('searchbox')).toBeHidden();
    await getButton(page, 'Back').click();
    await expect(page.getByRole('searchbox')).toHaveValue('matrix');
  });
});
