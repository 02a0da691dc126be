import type {Page} from '@playwright/test';
import {
  auditScreen,
  disconnectServer,
  getButton,
  getVisibleText,
  reconnectServer,
} from './support/actions';
import {expect, test} from './support/fixtures';

const HOUR_MS = 60 * 60 * 1000;

function expectPosition(page: Page, position: number) {
  return expect(getVisibleText(page, new RegExp(`^${position} of 30$`))).toBeVisible();
}

/** Starts a round and returns its code. */
async function startRound(page: Page) {
  await page.goto('/pick-for-us');
  await getButton(page, 'Start a round').click();
  await expectPosition(page, 1);
  return getVisibleText(page, /^[A-Z2-9]{6}$/).innerText();
}

async function rejectTitles(page: Page, titleCount: number) {
  for (let position = 1; position <= titleCount; position++) {
    await expectPosition(page, position);
    await getButton(page, /^No$/).click();
  }
}

/** Drags the card, which lies between the two vote buttons, to the right. */
async function swipeRight(page: Page) {
  const {x, y} = await getButton(page, /^Yes$/).boundingBox();
  await page.mouse.move(x - 160, y);
  await page.mouse.down();
  await page.mouse.move(x, y, {steps: 8});
  await page.mouse.up();
}

test(
  'two devices that say yes to the fourth title both see it win',
  {tag: '@acceptance'},
  async ({page, secondPage, server}) => {
    const code = await startRound(page);
    await secondPage.goto('/pick-for-us');
    await secondPage.getByLabel('Round code').fill(code.toLowerCase());
    await auditScreen(secondPage, 'group-pick');
    await getButton(secondPage, 'Join round').click();

    await Promise.all([rejectTitles(page, 3), rejectTitles(secondPage, 3)]);
    await auditScreen(page, 'round');
    await swipeRight(page);
    await getButton(secondPage, /^Yes$/).click();

    const {stack} = await server.db.selectFrom('rounds').select('stack').executeTakeFirst();
    const {name} = (await server.guest.get(`/titles/${stack[3]}`)).data;
    for (const device of [page, secondPage]) {
      await expect(getVisibleText(device, 'Everyone said yes')).toBeVisible();
      await expect(device.getByRole('heading', {name, exact: true})).toBeVisible();
    }
    await auditScreen(page, 'round-won');
  },
);

test('a reload resumes at the same title', async ({page}) => {
  await startRound(page);
  await rejectTitles(page, 2);
  await expect(getVisibleText(page, 'Voted on 2 of 30')).toBeVisible();
  await page.reload();
  await expectPosition(page, 3);
});

test('a vote that fails offline can be cast again', async ({page}) => {
  await startRound(page);
  await getButton(page, /^No$/).hover();
  await disconnectServer(page);
  await swipeRight(page);
  await expect(getButton(page, /^No$/)).toBeDisabled();
  await reconnectServer(page);
  await rejectTitles(page, 1);
  await expect(getVisibleText(page, 'Voted on 1 of 30')).toBeVisible();
});

test('a stack without agreement can be replaced', async ({page}) => {
  await startRound(page);
  await rejectTitles(page, 30);
  await expect(getVisibleText(page, 'No agreement')).toBeVisible();
  await auditScreen(page, 'round-exhausted');
  await getButton(page, 'Start a new stack').click();
  await expectPosition(page, 1);
});

test('the host sees a guest join by link and leave', async ({page, secondPage}) => {
  await secondPage.goto(`/round/${await startRound(page)}`);
  await getButton(secondPage, 'Join round').click();
  await expect(getVisibleText(page, 'Guest 2')).toBeVisible();
  await getButton(secondPage, 'Leave round').click();
  await getButton(secondPage.getByRole('dialog'), 'Leave round').click();
  await expect(secondPage).toHaveURL('/pick-for-us');
  await expect(getVisibleText(page, 'Guest 2')).toBeHidden();
});

test('a round ends after 3 hours', async ({page, server}) => {
  await startRound(page);
  server.clock.advanceBy(3 * HOUR_MS);
  await expect(getVisibleText(page, 'This round has ended')).toBeVisible();
});
