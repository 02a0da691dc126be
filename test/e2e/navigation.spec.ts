import {auditScreen, getButton, getVisibleText, openTab} from './support/actions';
import {expect, test} from './support/fixtures';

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
