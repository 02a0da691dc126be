import {mergeTitleIds} from '@foyer/server/catalogue/store';
import {MAX_ITEMS_PER_LIST} from '@foyer/server/lists/items';
import {DAY_MS, startTestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';

const TITLE_ID = 'tt0000001';

let server;
let owner;
let editor;
let list;
let listPath;

const acceptInvite = (member, code = list.inviteCode) =>
  member.api.post(`/list-invites/${code}/accept`, {});
const addItem = (member, titleId = TITLE_ID) => member.api.put(`${listPath}/items/${titleId}`, {});
const readList = async member => (await member.api.get(listPath)).data;
const deleteAccount = member => member.api.delete('/me');

beforeAll(async () => {
  server = await startTestServer();
  await storeTestTitles(server, [{id: TITLE_ID}, {id: 'tt0000002'}, {id: 'tt0000003'}]);
});
afterAll(() => server.stop());

beforeEach(async () => {
  owner = await server.createMember('Owner');
  editor = await server.createMember('Editor');
  list = (await owner.api.post('/lists', {name: 'Movie night'})).data;
  listPath = `/lists/${list.id}`;
  await acceptInvite(editor);
});

describe('items', () => {
  test('an item keeps the name of the first member who added it', async () => {
    await addItem(editor);
    await addItem(owner);
    expect((await readList(owner)).items).toMatchObject([
      {title: {id: TITLE_ID}, addedByName: 'Editor'},
    ]);
  });

  test('an editor can remove the owner’s item', async () => {
    await addItem(owner);
    await editor.api.delete(`${listPath}/items/${TITLE_ID}`);
    expect((await readList(owner)).items).toEqual([]);
  });

  test('the overview says which lists hold a title', async () => {
    await addItem(owner);
    await editor.api.post('/lists', {name: 'Later'});
    const {data} = await editor.api.get('/lists', {params: {titleId: TITLE_ID}});
    expect(data.lists).toMatchObject([
      {name: 'Later', itemCount: 0, memberCount: 1, hasTitle: false},
      {name: 'Movie night', itemCount: 1, memberCount: 2, hasTitle: true},
    ]);
  });

  test('the overview recognizes a title by its merged id', async () => {
    await addItem(owner);
    await mergeTitleIds(server.context, 'tt0000009', TITLE_ID);
    const {data} = await owner.api.get('/lists', {params: {titleId: 'tt0000009'}});
    expect(data.lists).toMatchObject([{hasTitle: true}]);
  });

  test('an unknown title is refused', async () => {
    expect((await addItem(owner, 'tt7777777')).status).toBe(404);
  });

  test('a full list refuses another title', async () => {
    const ids = Array.from({length: MAX_ITEMS_PER_LIST}, (_, index) => `tt${1_000_000 + index}`);
    await storeTestTitles(
      server,
      ids.map(id => ({id})),
    );
    const items = ids.map(titleId => ({listId: list.id, titleId, addedAt: new Date()}));
    await server.db.insertInto('listItems').values(items).execute();
    expect((await addItem(owner)).data.code).toBe('list_full');
  });

  test('two items whose ids are merged become one', async () => {
    await addItem(owner, 'tt0000002');
    await addItem(owner, 'tt0000003');
    await mergeTitleIds(server.context, 'tt0000002', 'tt0000003');
    expect((await readList(owner)).items).toMatchObject([{title: {id: 'tt0000003'}}]);
  });
});

describe('rights', () => {
  test('only the owner gets the invite code', async () => {
    expect((await readList(editor)).inviteCode).toBeNull();
  });

  test('the owner can rename the list', async () => {
    await owner.api.patch(listPath, {name: 'Sunday'});
    expect((await readList(editor)).name).toBe('Sunday');
  });

  test('the owner can delete the list', async () => {
    await owner.api.delete(listPath);
    expect((await editor.api.get('/lists')).data.lists).toEqual([]);
  });

  test.each([
    ['rename the list', () => editor.api.patch(listPath, {name: 'Mine'})],
    ['delete the list', () => editor.api.delete(listPath)],
    ['remove a member', () => editor.api.delete(`${listPath}/members/${owner.id}`)],
  ])('an editor cannot %s', async (_, sendRequest) => {
    expect((await sendRequest()).data.code).toBe('owner_only');
  });

  test('a non-member can neither read nor edit the list', async () => {
    const outsider = await server.createMember();
    const replies = [
      await outsider.api.get(listPath),
      await addItem(outsider),
      await outsider.api.delete(listPath),
    ];
    expect(replies.map(reply => reply.status)).toEqual([404, 404, 404]);
  });

  test('a lapsed member can read the list but not edit it', async () => {
    server.clock.advanceBy(3 * DAY_MS);
    expect((await readList(editor)).name).toBe('Movie night');
    expect((await addItem(editor)).data.code).toBe('lapsed');
  });
});

describe('membership', () => {
  test('a guest with the code sees who invites them', async () => {
    const {data} = await server.guest.get(`/list-invites/${list.inviteCode.toLowerCase()}`);
    expect(data).toMatchObject({name: 'Movie night', ownerName: 'Owner', isMember: false});
  });

  test('an owner who accepts their own invitation stays the owner', async () => {
    expect((await acceptInvite(owner)).data.role).toBe('owner');
  });

  test('a removed member cannot rejoin with the old code', async () => {
    await owner.api.delete(`${listPath}/members/${editor.id}`);
    expect((await acceptInvite(editor)).data.code).toBe('invite_not_found');
    expect((await readList(editor)).code).toBe('list_not_found');
  });

  test('an editor who leaves does not invalidate the code', async () => {
    await editor.api.delete(`${listPath}/members/${editor.id}`);
    expect(await readList(owner)).toMatchObject({
      inviteCode: list.inviteCode,
      members: [{role: 'owner'}],
    });
  });

  test('the owner cannot leave', async () => {
    await owner.api.delete(`${listPath}/members/${owner.id}`);
    expect((await readList(owner)).role).toBe('owner');
  });
});

describe('account data', () => {
  test('an editor’s export has the list, without its invite code', async () => {
    await addItem(editor);
    expect((await editor.api.get('/export')).data).toMatchObject({
      lists: [{id: list.id, ownerId: owner.id, name: 'Movie night', inviteCode: null}],
      listMembers: [
        {userId: owner.id, role: 'owner'},
        {userId: editor.id, role: 'editor'},
      ],
      listItems: [{listId: list.id, titleId: TITLE_ID, addedBy: editor.id}],
    });
  });

  test('a deleted owner’s list passes to the oldest editor', async () => {
    await acceptInvite(await server.createMember('Newcomer'));
    await deleteAccount(owner);
    expect((await readList(editor)).members).toMatchObject([
      {displayName: 'Editor', role: 'owner'},
      {displayName: 'Newcomer', role: 'editor'},
    ]);
  });

  test('a deleted member’s items stay, without their name', async () => {
    await addItem(editor);
    await deleteAccount(editor);
    expect((await readList(owner)).items).toMatchObject([{addedByName: null}]);
  });

  test('a list is deleted when all its members delete their accounts at once', async () => {
    await Promise.all([deleteAccount(owner), deleteAccount(editor)]);
    expect(
      await server.db.selectFrom('lists').select('id').where('id', '=', list.id).execute(),
    ).toEqual([]);
  });
});
