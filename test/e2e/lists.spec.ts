import {
  auditScreen,
  disconnectServer,
  getButton,
  getVisibleText,
  openAsMember,
  openTab,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {completeSignIn, signOut} from './support/signIn';

const TITLE_ID = 'tt9900000001';

async function createList(server) {
  const owner = await server.createMember('Owner');
  const {data: list} = await owner.api.post('/lists', {name: 'Movie night'});
  return {owner, list};
}

test(
  'a title that an invited member adds shows their name',
  {tag: '@acceptance'},
  async ({page, secondPage, server, context}) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await openAsMember(page, await server.createMember('Owner'), '/lists');
    await getButton(page, 'New list').click();
    await page.getByLabel('List name').fill('Movie night');
    await getButton(page, 'Create list').click();
    await getButton(page, 'Invite').click();
    const invitation = await page.evaluate(() => navigator.clipboard.readText());

    await openAsMember(
      secondPage,
      await server.createMember('Friend'),
      invitation.split('foyer:/')[1],
    );
    await expect(getVisibleText(secondPage, 'Owner invited you')).toBeVisible();
    await auditScreen(secondPage, 'list-invite');
    await getButton(secondPage, 'Join list').click();
    await expect(getVisibleText(secondPage, 'Nothing here yet')).toBeVisible();
    await secondPage.goto(`/title/${TITLE_ID}`);
    await getButton(secondPage, 'Add to list').click();
    await secondPage.getByRole('checkbox', {name: 'Movie night'}).click();
    await expect(
      secondPage.getByRole('checkbox', {name: 'Movie night', checked: true}),
    ).toBeEnabled();
    await auditScreen(secondPage, 'add-to-list');

    await page.reload();
    await expect(getButton(page, /^Saltlight/)).toContainText('Added by Friend');
    await auditScreen(page, 'list');
  },
);

test('a list created from a title page holds that title', async ({page, server}) => {
  await openAsMember(page, await server.createMember(), `/title/${TITLE_ID}`);
  await getButton(page, 'Add to list').click();
  await page.getByLabel('New list').fill('Sea stories');
  await getButton(page, 'Create and add').click();
  await expect(page.getByRole('checkbox', {name: 'Sea stories'})).toBeChecked();
  await page.goto('/lists');
  await expect(getButton(page, 'Sea stories, 1 title')).toBeVisible();
  await auditScreen(page, 'lists');
});

test('an invited guest joins the list after signing in', async ({page, server}) => {
  const {list} = await createList(server);
  await page.goto(`/list/${list.inviteCode}`);
  await getButton(page, 'Join list').click();
  await completeSignIn(page, server, 'friend@example.com');
  await expect(page).toHaveURL(`/lists/${list.id}`);
});

test('a removed member no longer sees their cached copy of the list', async ({
  page,
  secondPage,
  server,
}) => {
  const {owner, list} = await createList(server);
  const friend = await server.createMember('Friend');
  await friend.api.post(`/list-invites/${list.inviteCode}/accept`, {});
  await openAsMember(secondPage, friend, `/lists/${list.id}`);
  await expect(getVisibleText(secondPage, '2 members')).toBeVisible();

  await openAsMember(page, owner, `/lists/${list.id}/settings`);
  await expect(getButton(page, 'Remove Friend')).toBeVisible();
  await auditScreen(page, 'list-settings');
  await getButton(page, 'Remove Friend').click();
  await getButton(page, 'Remove member').click();
  await expect(getVisibleText(page, 'Editor')).toBeHidden();

  await secondPage.reload();
  await expect(getVisibleText(secondPage, 'List unavailable')).toBeVisible();
});

test('a deleted list leaves the overview', async ({page, server}) => {
  const {owner} = await createList(server);
  await openAsMember(page, owner, '/lists');
  await getButton(page, 'Movie night').click();
  await getButton(page, 'Members and settings').click();
  await getButton(page, 'Delete list').click();
  await getButton(page.getByRole('dialog'), 'Delete list').click();
  await expect(page).toHaveURL('/lists');
  await expect(getVisibleText(page, 'No lists yet')).toBeVisible();
});

test('a list opens offline, read-only', async ({page, server}) => {
  const {owner, list} = await createList(server);
  await owner.api.put(`/lists/${list.id}/items/${TITLE_ID}`, {});
  await openAsMember(page, owner, `/lists/${list.id}`);
  await expect(getButton(page, 'Remove Saltlight')).toBeEnabled();
  await disconnectServer(page);
  await page.reload();
  await expect(getVisibleText(page, 'Offline – lists are read-only')).toBeVisible();
  await expect(getButton(page, 'Remove Saltlight')).toBeDisabled();
});

test('a list left open at sign-out becomes a sign-in prompt', async ({page, server}) => {
  const {owner, list} = await createList(server);
  await openAsMember(page, owner, `/lists/${list.id}`);
  await openTab(page, 'Profile');
  await signOut(page);
  await openTab(page, 'Library');
  await expect(getVisibleText(page, 'Sign in to create a list or join one.')).toBeVisible();
});
