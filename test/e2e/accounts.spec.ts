import {addToWatchlist} from '../support/library';
import {readSignInCode} from '../support/signIn';
import {
  auditScreen,
  disconnectServer,
  getButton,
  getVisibleText,
  openAsMember,
  openTab,
  reconnectServer,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {completeSignIn, signOut} from './support/signIn';

const TITLE_ID = 'tt9900000001';

const getFamilyModeSwitch = page => page.getByRole('switch', {name: 'Family mode'});

test("a guest's preferences survive a restart and carry to a new account", async ({
  page,
  server,
}) => {
  await page.goto('/profile');
  await auditScreen(page, 'profile-guest');
  await getFamilyModeSwitch(page).click();
  await getButton(page, 'Genres').click();
  await page.getByRole('checkbox', {name: 'Comedy'}).click();
  await auditScreen(page, 'profile-genres');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await getButton(page, 'Sign in').click();
  await auditScreen(page, 'sign-in');
  await completeSignIn(page, server, 'member@example.com');

  await expect(getButton(page, '3 days left in your free trial')).toBeVisible();
  await expect(getButton(page, 'Genres, Comedy')).toBeVisible();
  await expect(getFamilyModeSwitch(page)).toBeChecked();
  await auditScreen(page, 'profile-member');
});

test('sign-in by SMS recovers from a mistyped number and a wrong code', async ({page, server}) => {
  await page.goto('/profile');
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Use a text message instead').click();
  await page.getByLabel('Phone number').fill('202 555 0123');
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('country code');
  await page.getByLabel('Phone number').fill('+1 202 555 0123');
  await getButton(page, 'Send code').click();

  await expect(getVisibleText(page, 'Check your messages')).toBeVisible();
  const code = readSignInCode(server, '+12025550123');
  await page.getByLabel('6-digit code').fill(code === '000000' ? '000001' : '000000');
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await auditScreen(page, 'sign-in-code');
  await page.getByLabel('6-digit code').fill(code);
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Edit name')).toBeVisible();
});

test('a new display name shows after a restart with no server', async ({page, server}) => {
  await openAsMember(page, await server.createMember(), '/profile');
  await getButton(page, 'Edit name').click();
  await page.getByLabel('Display name').fill('Film Club');
  await auditScreen(page, 'profile-name');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await disconnectServer(page);
  await page.reload();
  await expect(getVisibleText(page, 'Film Club')).toBeVisible();
  await auditScreen(page, 'profile-offline');
});

test('a revoked token opens sign-in', async ({page, server}) => {
  const member = await server.createMember();
  await openAsMember(page, member, '/profile');
  await expect(getButton(page, 'Edit name')).toBeVisible();
  // The app is closed first, or a request in flight could receive the 401 before the restart.
  await page.goto('about:blank');
  await member.api.delete('/auth/session');
  await page.goto('/profile');
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'Sign in again')).toBeVisible();
  await auditScreen(page, 'profile-expired');
});

test('an offline sign-out revokes the token after reconnection', async ({page, server}) => {
  const member = await server.createMember();
  await openAsMember(page, member, '/profile');
  await expect(getButton(page, 'Edit name')).toBeVisible();
  await disconnectServer(page);
  await signOut(page);
  await expect(getButton(page, 'Sign in')).toBeInViewport();
  await reconnectServer(page);
  await expect.poll(async () => (await member.api.get('/me')).status).toBe(401);
});

test('sign-out warns of unsent changes', async ({page, server}) => {
  await openAsMember(page, await server.createMember(), `/title/${TITLE_ID}`);
  await expect(page.getByRole('checkbox', {name: 'Watchlist'})).toBeVisible();
  await disconnectServer(page);
  await page.getByRole('checkbox', {name: 'Watchlist'}).click();
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change has not reached your account');
  await auditScreen(page, 'profile-sign-out');
});

test(
  'after deletion, signing in again starts an empty library',
  {tag: '@acceptance'},
  async ({page, server}) => {
    const member = await server.createMember();
    await addToWatchlist(member, TITLE_ID);
    await openAsMember(page, member, '/library');
    await expect(getButton(page, 'Watchlist, 1 title')).toBeVisible();

    await openTab(page, 'Profile');
    await getButton(page, 'Delete account').click();
    await expect(getButton(page, 'Delete forever')).toBeDisabled();
    await page.getByLabel('Type DELETE to confirm').fill('DELETE');
    await auditScreen(page, 'profile-delete');
    await getButton(page, 'Delete forever').click();
    await getButton(page, 'Sign in').click();
    await completeSignIn(page, server, member.email);

    await openTab(page, 'Library');
    await expect(getButton(page, 'Watchlist, 0 titles')).toBeVisible();
    expect(await server.db.selectFrom('trackStates').selectAll().execute()).toEqual([]);
  },
);

test.describe('on a device in Tokyo', () => {
  test.use({timezoneId: 'Asia/Tokyo'});

  test("the account takes the device's time zone", async ({page, server}) => {
    const member = await server.createMember();
    await openAsMember(page, member, '/profile');
    await expect.poll(async () => (await member.api.get('/me')).data.timeZone).toBe('Asia/Tokyo');
  });
});
