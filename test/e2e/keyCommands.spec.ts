import {getCheckbox, openTab} from './support/actions';
import {expect, test} from './support/fixtures';
import {VIEWPORTS} from './support/viewports';

test.use({viewport: VIEWPORTS.tablet});

const getWatchlistToggle = page => getCheckbox(page, 'Watchlist');

test('⌘1 to ⌘5 open the tabs in order', async ({page}) => {
  await page.goto('/');
  await openTab(page, 'Profile');
  await expect(page).toHaveURL('/profile');
  const paths = ['/', '/search', '/coming-soon', '/library', '/profile'];
  for (const [index, path] of paths.entries()) {
    await page.keyboard.press(`Meta+${index + 1}`);
    await expect(page).toHaveURL(path);
  }
});

test('⌘F focuses the search field, whether or not Search was opened before', async ({page}) => {
  await page.goto('/title/tt0133093');
  await expect(getWatchlistToggle(page)).toBeVisible();
  await page.keyboard.press('Meta+f');
  await expect(page.getByRole('searchbox')).toBeFocused();

  await page.keyboard.press('Meta+5');
  await expect(page).toHaveURL('/profile');
  await page.keyboard.press('Meta+f');
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('W toggles the watchlist for the open title', async ({page}) => {
  await page.goto('/title/tt0133093');
  await expect(getWatchlistToggle(page)).not.toBeChecked();
  await page.keyboard.press('w');
  await expect(getWatchlistToggle(page)).toBeChecked();
  await page.keyboard.press('w');
  await expect(getWatchlistToggle(page)).not.toBeChecked();
});

test('W ignores a title in another tab', async ({page}) => {
  await page.goto('/title/tt0133093');
  await expect(getWatchlistToggle(page)).toBeVisible();
  await page.keyboard.press('Meta+5');
  await expect(page).toHaveURL('/profile');
  await page.keyboard.press('w');
  await page.keyboard.press('Meta+1');
  await expect(getWatchlistToggle(page)).not.toBeChecked();
});

test('W only types while the search field beside a title is focused', async ({page}) => {
  await page.goto('/search');
  const searchField = page.getByRole('searchbox');
  await searchField.fill('matrix');
  await page
    .getByLabel(/^The Matrix/)
    .first()
    .click();
  await expect(getWatchlistToggle(page)).toBeVisible();

  await searchField.press('w');
  await expect(searchField).toHaveValue(/w/);
  await expect(getWatchlistToggle(page)).not.toBeChecked();
});
