import type {Page} from '@playwright/test';
import {storeTestTitles} from '../support/titles';
import {auditScreen, getButton, getVisibleText, openAsMember} from './support/actions';
import {expect, test} from './support/fixtures';
import {completeSignIn} from './support/signIn';

/** Clocks in Los Angeles go forward on the release date, so 08:00 there is 15:00 UTC. */
const TITLE = {id: 'tt0000001', name: 'Spring Tide', releaseDate: '2027-03-14'};
const DAY_BEFORE_RELEASE = '2027-03-13T20:00:00Z';
const REMINDER_TIME = '2027-03-14T15:00:00Z';

test.use({timezoneId: 'America/Los_Angeles'});

test.beforeEach(async ({page, server}) => {
  server.clock.setTime(DAY_BEFORE_RELEASE);
  await page.clock.install({time: DAY_BEFORE_RELEASE});
  await storeTestTitles(server, [TITLE]);
});

function getBell(page: Page) {
  return page.getByRole('switch', {name: 'Remind me of Spring Tide'});
}

test(
  'a reminder arrives once, at 08:00 on release day',
  {tag: '@acceptance'},
  async ({page, context, server}) => {
    await context.grantPermissions(['notifications']);
    const scheduleReport = page.waitForResponse('**/reminders/device-schedule');
    await openAsMember(page, await server.createMember(), `/title/${TITLE.id}`);
    await getButton(page, 'Remind me').click();
    await expect(getButton(page, 'Reminder set')).toBeVisible();
    await scheduleReport;
    const notification = getVisibleText(page, 'Spring Tide is out today');

    await page.clock.pauseAt('2027-03-14T14:59:59Z');
    await expect(notification).toBeHidden();
    await page.clock.runFor(2000);
    await expect(notification).toBeVisible();

    server.clock.setTime(REMINDER_TIME);
    await server.runJob('deliverDueReminders');
    expect(server.mailbox.listMail()).toEqual([]);
  },
);

test('a denied permission is explained, and no reminder is set', async ({page, server}) => {
  const member = await server.createMember();
  await openAsMember(page, member, '/coming-soon');
  await getBell(page).click();
  await expect(getVisibleText(page, 'Notifications are blocked')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await auditScreen(page, 'reminder-denied');
  expect((await member.api.get('/reminders')).data.reminders).toEqual([]);
});

test("a guest's reminder from Coming Soon is set after sign-in", async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions(['notifications']);
  await page.goto('/coming-soon');
  await getBell(page).click();
  await completeSignIn(page, server, 'guest@example.com');
  await expect(getBell(page)).toBeChecked();
});
