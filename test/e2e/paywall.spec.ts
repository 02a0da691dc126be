import {readFile} from 'node:fs/promises';
import {markWatched} from '../support/library';
import {DAY_MS} from '../support/testServer';
import {auditScreen, getButton, getVisibleText, openAsMember, openTab} from './support/actions';
import {expect, test} from './support/fixtures';

const TITLE_ID = 'tt9900000001';

async function openPaywallAsLapsedMember(page, server) {
  const member = await server.createMember();
  server.clock.advanceBy(3 * DAY_MS);
  await openAsMember(page, member, '/profile');
  await getButton(page, 'Your free trial has ended').click();
  return member;
}

test(
  'after the trial, Watchlist opens the paywall and export still works',
  {tag: '@acceptance'},
  async ({page, secondPage, server}) => {
    const member = await server.createMember();
    await markWatched(member, TITLE_ID);
    await openAsMember(page, member, `/title/${TITLE_ID}`);
    await expect(page.getByRole('checkbox', {name: 'Watchlist'})).toBeVisible();
    await secondPage.goto('/dev');
    await getButton(secondPage, 'Advance 3 days').click();

    await page.getByRole('checkbox', {name: 'Watchlist'}).click();
    await expect(getVisibleText(page, 'Your free trial has ended')).toBeVisible();
    await auditScreen(page, 'paywall');

    await getButton(page, 'Back').click();
    await openTab(page, 'Profile');
    const download = page.waitForEvent('download');
    await getButton(page, 'Export as JSON').click();
    const exportedData = JSON.parse(await readFile(await (await download).path(), 'utf8'));
    expect(exportedData.diary).toMatchObject([{titleId: TITLE_ID}]);
  },
);

test('a purchase of the selected plan subscribes the account', async ({page, server}) => {
  const member = await openPaywallAsLapsedMember(page, server);
  await page.getByRole('radio', {name: 'Monthly'}).click();
  await getButton(page, 'Subscribe').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Plan, Subscribed until')).toBeVisible();
  const {paidUntil} = (await member.api.get('/me')).data;
  expect(Date.parse(paidUntil) - server.clock.now().getTime()).toBeLessThan(32 * DAY_MS);
});

test('a store error shows a message and keeps the paywall open', async ({page, server}) => {
  await page.request.post('/dev/store?purchaseOutcome=fail');
  await openPaywallAsLapsedMember(page, server);
  await getButton(page, 'Subscribe').click();
  await expect(page.getByRole('alert')).toHaveText('The store couldn’t complete that. Try again.');
  await auditScreen(page, 'paywall-error');
});

test('Restore purchases applies a purchase whose receipt was lost', async ({page, server}) => {
  await openPaywallAsLapsedMember(page, server);
  await page.route('**/purchases', route => route.fulfill({status: 500}), {times: 1});
  await getButton(page, 'Subscribe').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await getButton(page, 'Restore purchases').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Plan, Subscribed until')).toBeVisible();
});
